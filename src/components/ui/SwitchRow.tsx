import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { borderRadius, gap, palette, scaledSize } from '@/theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { label: string; value: boolean; onValueChange: (value: boolean) => void };

const TRACK = { false: palette.onCardSoft, true: palette.primary };
// In a browser the switch is an input of its own, which would be a second stop for the keyboard.
const WEB_WRAPPER = Platform.select<object>({ web: { inert: true, testID: 'switch-picture' } });
const WEB_SWITCH = Platform.select<object>({ web: { activeTrackColor: palette.primary } });

/** A switch whose whole row is the target: the switch alone is under 48 high. */
export function SwitchRow({ label, value, onValueChange }: Props) {
  return (
    <Touchable role="switch" label={label} checked={value} onPress={() => onValueChange(!value)} style={styles.row}>
      <AppText variant="strong">{label}</AppText>
      <View aria-hidden {...WEB_WRAPPER} style={styles.state}>
        <AppText color="secondary" style={styles.word}>
          {value ? 'On' : 'Off'}
        </AppText>
        <Switch
          value={value}
          color={palette.card}
          thumbColor={palette.card}
          trackColor={TRACK}
          ios_backgroundColor={TRACK.false}
          {...WEB_SWITCH}
          style={styles.switch}
        />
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
  state: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, pointerEvents: 'none' },
  word: { minWidth: scaledSize(26), textAlign: 'right' },
  switch: Platform.select({ web: { height: 28 }, default: {} }),
});
