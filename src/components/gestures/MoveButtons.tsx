import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { gap, layoutStyles, sizes } from '@/theme/tokens';
import type { ReorderEntry } from './ReorderRow';

type Props = { group: readonly ReorderEntry[]; index: number; onMove: (to: number) => void };

/** The arrows stay in one place while the chosen row moves, so that they can be tapped again and again. */
export function MoveButtons({ group, index, onMove }: Props) {
  const name = group[index]?.name;
  const place = name ? `${name}: ${index + 1} of ${group.length}` : 'Tap one to move it';
  useAnnounceChanges(place);
  const last = group.length - 1;
  const moves = [
    { caption: 'Top', label: 'Move to top', icon: 'chevron-up-circle-outline', to: 0 },
    { caption: 'Up', label: 'Move up', icon: 'arrow-up', to: Math.max(0, index - 1) },
    { caption: 'Down', label: 'Move down', icon: 'arrow-down', to: Math.min(last, index + 1) },
    { caption: 'End', label: 'Move to end', icon: 'chevron-down-circle-outline', to: last },
  ] as const;
  return (
    <View style={[layoutStyles.column, styles.bar]}>
      <AppText variant="strong" style={styles.place}>
        {place}
      </AppText>
      <View style={styles.buttons}>
        {moves.map(({ to, ...look }) => (
          <IconButton
            key={look.label}
            {...look}
            repeats
            disabled={!name || to === index}
            onPress={() => onMove(to)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: gap.sm },
  place: { textAlign: 'center' },
  buttons: { flexDirection: 'row' },
  button: { flexGrow: 1, minHeight: sizes.row },
});
