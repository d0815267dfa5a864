import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import type { DialogProps } from './DialogFrame';

/** A title with Close beside it, for a dialog whose end can be far below. */
export function DialogHeader({ title, onClose }: Omit<DialogProps, 'children'>) {
  return (
    <View style={styles.header}>
      <Heading>{title}</Heading>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
