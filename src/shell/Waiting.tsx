import { ScrollView, StatusBar, StyleSheet } from 'react-native';

import { Invitation } from '@/components/common/Invitation';
import { Pill } from '@/components/common/Pill';
import { useAnnounce } from '@/hooks/useAnnouncements';
import type { Obstacle } from '@/hooks/useOpening';
import { frame, gap, palette } from '@/theme/tokens';

type Props = { obstacle: Obstacle | undefined; onTryAgain: () => void };

const MESSAGES: Record<Obstacle, { title: string; detail: string; canRetry?: true }> = {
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

export function Waiting({ obstacle, onTryAgain }: Props) {
  const message = obstacle && MESSAGES[obstacle];
  useAnnounce(message?.title);
  return (
    <ScrollView role="main" tabIndex={0} style={styles.screen} contentContainerStyle={[frame.column, styles.content]}>
      <StatusBar barStyle="light-content" />
      {message && (
        <Invitation illustrated title={message.title} detail={message.detail}>
          {message.canRetry && <Pill onPress={onTryAgain}>Try again</Pill>}
        </Invitation>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.screen },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: gap.xxl * 2 },
});
