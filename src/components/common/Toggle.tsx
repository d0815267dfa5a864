import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '@/theme/tokens';
import { Touch } from './Touch';
import { Words } from './Words';

type Props = { label: string; on: boolean; onToggle: () => void };

/** A switch whose whole row is the target. */
export function Toggle({ label, on, onToggle }: Props) {
  return (
    <Touch role="switch" label={label} checked={on} onPress={onToggle} style={styles.row}>
      <Words variant="strong">{label}</Words>
      <View style={styles.state}>
        <Words tone="soft">{on ? 'On' : 'Off'}</Words>
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: gap.sm,
    borderRadius: corner.row,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  track: { width: 52, padding: gap.xs, borderRadius: corner.pill, backgroundColor: palette.inkSoft },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.main },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: palette.card },
});
