import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RestoreCopyButton } from '@/components/copies/RestoreCopyButton';
import { Column } from '@/components/layout/Column';
import { StartersButton } from '@/components/library/StartersButton';
import { AppText, SurfaceContext } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { APP_NAME } from '@/data/about';
import { useHeadingFocus } from '@/hooks/useAnnouncements';
import { useNavigate } from '@/hooks/useNavigate';
import { useChangeSettings } from '@/hooks/useSettings';
import { gap, layoutStyles, palette } from '@/theme/tokens';

export function WelcomePage() {
  const heading = useHeadingFocus('Welcome');
  const { bottom } = useSafeAreaInsets();
  const change = useChangeSettings();
  const navigate = useNavigate();

  const startWith = (open: () => void) => () => {
    change({ onboardingDone: true });
    open();
  };

  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[layoutStyles.column, styles.content, { paddingBottom: gap.xl + bottom }]}
    >
      <SurfaceContext value="light">
        <AppText ref={heading} role="heading" aria-level={1} variant="title" style={styles.centred}>
          {'Welcome to\n'}
          <AppText variant="title" color="accent">
            {APP_NAME}
          </AppText>
        </AppText>
        <Logo size={240} />
        <AppText style={styles.centred}>
          Say how you feel and get a short plan that suits you. Everything you add stays on this device.
        </AppText>
        <Column role="group" aria-label="Start" style={styles.actions}>
          <Button onPress={startWith(navigate.newActivity)}>Add my first activity</Button>
          <Button variant="outline" onPress={startWith(navigate.checkIn)}>
            Check in
          </Button>
          <StartersButton />
          <AppText variant="small" color="secondary" style={styles.centred}>
            The starters are 12 everyday activities that you can change or delete.
          </AppText>
        </Column>
        <RestoreCopyButton variant="text" />
      </SurfaceContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.welcome },
  content: { flexGrow: 1, justifyContent: 'center', gap: gap.xl },
  centred: { textAlign: 'center', flexShrink: 0 },
  actions: { gap: gap.md },
});
