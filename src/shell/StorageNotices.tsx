import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { useStoredData } from '@/hooks/useStoredData';
import { layoutStyles, gap } from '@/theme/tokens';

type Props = { message: string; action: string; onPress: () => void };

function Notice({ message, action, onPress }: Props) {
  useAnnounce(message);
  return (
    <Card fill="warning">
      <AppText variant="strong">{message}</AppText>
      <Button onPress={onPress}>{action}</Button>
    </Card>
  );
}

export function StorageNotices() {
  const { unsaved, unreadable, save, dismissUnreadable } = useStoredData();
  if (!unsaved && unreadable.length === 0) return null;
  return (
    <ScrollView style={styles.notices} contentContainerStyle={[layoutStyles.column, styles.content]}>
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
