import { StyleSheet, View } from 'react-native';

import { borderRadius, gap, palette } from '@/theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { label: string; value: boolean; onToggle: () => void };

/** A switch whose whole row is the target. */
export function SwitchRow({ label, value, onToggle }: Props) {
  return (
    <Touchable role="switch" label={label} checked={value} onPress={onToggle} style={styles.row}>
      <AppText variant="strong">{label}</AppText>
      <View style={styles.state}>
        <AppText color="secondary">{value ? 'On' : 'Off'}</AppText>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </View>
    </Touchable>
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
    borderRadius: borderRadius.row,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  track: { width: 52, padding: gap.xs, borderRadius: borderRadius.pill, backgroundColor: palette.onCardSoft },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: borderRadius.pill, backgroundColor: palette.card },
});
