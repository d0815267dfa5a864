import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { useStoredData } from '@/hooks/useStoredData';
import { frame, gap } from '@/theme/tokens';

type Props = { message: string; action: string; onPress: () => void };

function Notice({ message, action, onPress }: Props) {
  useAnnounce(message);
  return (
    <Card fill="warning">
      <Words variant="strong">{message}</Words>
      <Pill onPress={onPress}>{action}</Pill>
    </Card>
  );
}

export function StorageNotices() {
  const { unsaved, unreadable, save, dismissUnreadable } = useStoredData();
  if (!unsaved && unreadable.length === 0) return null;
  return (
    <ScrollView style={styles.notices} contentContainerStyle={[frame.column, styles.content]}>
      {unsaved && (
        <Notice
          message="Your latest changes are not saved yet. The device may be full. Keep the app open and it will keep trying."
          action="Try saving again"
          onPress={save}
        />
      )}
      {unreadable.length > 0 && (
        <Notice
          message={`Could not be read: ${unreadable.join('; ')}. The damaged text is set aside on this device. Everything else is here.`}
          action="OK"
          onPress={dismissUnreadable}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { gap: gap.sm, paddingVertical: gap.sm },
});
