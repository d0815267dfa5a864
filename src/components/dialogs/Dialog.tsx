import { ScrollView, StyleSheet } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { gap } from '@/theme/tokens';
import { DialogFrame, type DialogProps } from './DialogFrame';

export function Dialog({ title, onClose, children }: DialogProps) {
  // A menu turns into its question within one dialog, as iOS can fail to open one while another closes.
  useAnnounceChanges(title);
  return (
    <DialogFrame title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller} contentContainerStyle={styles.content}>
        <Heading>{title}</Heading>
        {children}
      </ScrollView>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { padding: gap.lg, gap: gap.md },
});
