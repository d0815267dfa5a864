import { ScrollView, StatusBar, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnounce } from '@/hooks/useAnnouncements';
import type { LoadError } from '@/hooks/useLoadSession';
import { layoutStyles, gap, palette } from '@/theme/tokens';

type Props = { loadError: LoadError | undefined; onTryAgain: () => void };

const MESSAGES: Record<LoadError, { title: string; detail: string; canRetry?: true }> = {
  slow: {
    title: 'Opening is taking a while',
    detail: 'Nothing is lost. You can wait, or try again.',
    canRetry: true,
  },
  failed: {
    title: 'Your data could not be opened',
    detail: 'Nothing has been changed. If this keeps happening, free some space on the device and restart it.',
    canRetry: true,
  },
  eraseFailed: {
    title: 'Your data is not fully cleared yet',
    detail: 'Try again to finish clearing it.',
    canRetry: true,
  },
  newer: {
    title: 'Please update the app',
    detail: 'Your data was saved by a newer version. It is safe, and will open once you update.',
  },
  elsewhere: {
    title: 'The planner is open in another tab',
    detail: 'Carry on there, or close that tab and this one will open.',
  },
  insecure: {
    title: 'This address is not secure',
    detail: 'In a browser, open the planner at an https address or at localhost.',
  },
};

export function LoadingScreen({ loadError, onTryAgain }: Props) {
  const message = loadError && MESSAGES[loadError];
  useAnnounce(message?.title);
  return (
    <ScrollView
      role="main"
      tabIndex={0}
      style={styles.screen}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    >
      <StatusBar barStyle="light-content" />
      {message && (
        <EmptyState illustrated title={message.title} detail={message.detail}>
          {message.canRetry && <Button onPress={onTryAgain}>Try again</Button>}
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.screen },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: gap.xxl * 2 },
});
