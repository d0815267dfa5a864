import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pile } from '@/components/common/Flow';
import { Pill } from '@/components/common/Pill';
import { Sunrise } from '@/components/common/Sunrise';
import { GroundContext, Words } from '@/components/common/Words';
import { StartersButton } from '@/components/library/StartersButton';
import { APP_NAME } from '@/data/about';
import { useArrival } from '@/hooks/useAnnouncements';
import { useGo } from '@/hooks/useGo';
import { useChangeSettings } from '@/hooks/useSettings';
import { frame, gap, palette } from '@/theme/tokens';

export function WelcomePage() {
  const heading = useArrival('Welcome');
  const { bottom } = useSafeAreaInsets();
  const change = useChangeSettings();
  const go = useGo();

  const startWith = (open: () => void) => () => {
    change({ onboardingDone: true });
    open();
  };

  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[frame.column, styles.content, { paddingBottom: gap.xl + bottom }]}
    >
      <GroundContext value="light">
        <Words ref={heading} role="heading" aria-level={1} variant="title" style={styles.centred}>
          {'Welcome to\n'}
          <Words variant="title" tone="accent">
            {APP_NAME}
          </Words>
        </Words>
        <Sunrise size={240} />
        <Words style={styles.centred}>
          Say how you feel and get a short plan that suits you. Everything you add stays on this device.
        </Words>
        <Pile role="group" aria-label="Start" style={styles.actions}>
          <Pill onPress={startWith(go.newActivity)}>Add my first activity</Pill>
          <Pill kind="outline" onPress={startWith(go.checkIn)}>
            Check in
          </Pill>
          <StartersButton />
          <Words variant="small" tone="soft" style={styles.centred}>
            The starters are 12 everyday activities that you can change or delete.
          </Words>
        </Pile>
      </GroundContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.welcome },
  content: { flexGrow: 1, justifyContent: 'center', gap: gap.xl },
  centred: { textAlign: 'center', flexShrink: 0 },
  actions: { gap: gap.md },
});
