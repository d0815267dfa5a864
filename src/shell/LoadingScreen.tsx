import { useState } from 'react';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnounce } from '@/hooks/useAnnouncements';
import type { LoadStatus } from '@/hooks/useLoadSession';
import { gap, layoutStyles, palette } from '@/theme/tokens';

type Props = {
  status: LoadStatus | undefined;
  unreadTitles: string;
  onTryAgain: () => void;
  onOpenWithout: () => void;
};

const MESSAGES: Record<LoadStatus, { title: string; detail: string; canRetry?: true }> = {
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
  unread: {
    title: 'Part of your data could not be read',
    detail: 'Nothing has been changed. If trying again does not help, close the app fully and open it again.',
    canRetry: true,
  },
  restoring: { title: 'Restoring your copy', detail: 'This can take a moment.' },
  restoreFailed: {
    title: 'Your copy is not fully restored yet',
    detail: 'All of it is on this device. Try again to finish.',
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

export function LoadingScreen({ status, unreadTitles, onTryAgain, onOpenWithout }: Props) {
  const [asking, setAsking] = useState(false);
  const message = status && MESSAGES[status];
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
          {status === 'unread' && (
            <AppText variant="strong" style={styles.centred}>
              {unreadTitles}
            </AppText>
          )}
          {message.canRetry && <Button onPress={onTryAgain}>Try again</Button>}
          {status === 'unread' && (
            <Button variant="danger" onPress={() => setAsking(true)}>
              Open without it
            </Button>
          )}
        </EmptyState>
      )}
      {asking && status === 'unread' && (
        <ConfirmDialog
          title="Open without it?"
          emphasis={unreadTitles}
          detail="This part will be lost for good, unless you have a copy to restore."
          cancelLabel="Go back"
          confirmLabel="Lose it and open"
          onCancel={() => setAsking(false)}
          onConfirm={onOpenWithout}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  screen: { backgroundColor: palette.screen },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: gap.xxl * 2 },
});
