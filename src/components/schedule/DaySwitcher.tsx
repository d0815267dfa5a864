import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Day } from '@/data/model';
import { shiftDay } from '@/logic/days';
import { borderRadius, sizes, gap, palette } from '@/theme/tokens';

type Props = { day: Day; today: Day; onChange: (day: Day) => void };

export function DaySwitcher({ day, today, onChange }: Props) {
  return (
    <View style={styles.switcher}>
      <IconButton repeats icon="chevron-back" label="Previous day" onPress={() => onChange(shiftDay(day, -1))} />
      <Button repeats variant="text" onPress={() => onChange(today)} style={styles.today}>
        {day === today ? 'Today' : 'Go to today'}
      </Button>
      <IconButton repeats icon="chevron-forward" label="Next day" onPress={() => onChange(shiftDay(day, 1))} />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: borderRadius.pill,
    borderWidth: sizes.border,
    borderColor: palette.link,
  },
  today: { flexGrow: 1, paddingHorizontal: gap.xs },
});
