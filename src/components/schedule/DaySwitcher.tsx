import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';
import { Pill } from '@/components/common/Pill';
import type { Day } from '@/data/model';
import { shiftDay } from '@/logic/days';
import { corner, extent, gap, palette } from '@/theme/tokens';

type Props = { day: Day; today: Day; onChange: (day: Day) => void };

export function DaySwitcher({ day, today, onChange }: Props) {
  return (
    <View style={styles.switcher}>
      <GlyphButton repeats icon="chevron-back" label="Previous day" onPress={() => onChange(shiftDay(day, -1))} />
      <Pill repeats kind="plain" onPress={() => onChange(today)} style={styles.today}>
        {day === today ? 'Today' : 'Go to today'}
      </Pill>
      <GlyphButton repeats icon="chevron-forward" label="Next day" onPress={() => onChange(shiftDay(day, 1))} />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.pill,
    borderWidth: extent.edge,
    borderColor: palette.link,
  },
  today: { flexGrow: 1, paddingHorizontal: gap.xs },
});
