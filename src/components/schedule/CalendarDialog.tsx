import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DialogFrame } from '@/components/dialogs/DialogFrame';
import { DialogHeader } from '@/components/dialogs/DialogHeader';
import { MoodFace } from '@/components/mood/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { Day, EnergyLevel } from '@/data/model';
import { WEEKDAYS } from '@/data/weekdays';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { useMonthLevels } from '@/hooks/useCheckIn';
import { daysOfMonth, longDay, monthAndYear, monthOf, shiftDay, weekdayOf } from '@/logic/days';
import { feeling, joined } from '@/logic/words';
import { borderRadius, cappedTextSize, gap, palette, sizes } from '@/theme/tokens';

type Props = { day: Day; today: Day; onPick: (day: Day) => void; onClose: () => void };

const TITLE = 'Choose a day';
/** Seven columns leave a day's number no more room than this. */
const MAX_DAY_SCALE = 1.6;
const FACE_SIZE = 28;

type DayProps = Pick<Props, 'day' | 'onPick'> & { level: EnergyLevel | undefined; isToday: boolean; shown: boolean };

function DayButton({ day, level, isToday, shown, onPick }: DayProps) {
  return (
    <Touchable
      label={joined([longDay(day), isToday && 'today', level && `feeling ${feeling(level)}`])}
      onPress={() => onPick(day)}
      style={[styles.cell, styles.day, shown && styles.shown, isToday && styles.today]}
    >
      <AppText variant="tag" maxFontSizeMultiplier={MAX_DAY_SCALE} style={styles.number}>
        {Number(day.slice(8))}
      </AppText>
      {level && <MoodFace level={level} size={FACE_SIZE} />}
    </Touchable>
  );
}

export function CalendarDialog({ day, today, onPick, onClose }: Props) {
  const [month, setMonth] = useState(monthOf(day));
  const levels = useMonthLevels(month);
  const first = `${month}-01`;
  const monthName = monthAndYear(first);
  useAnnounceChanges(monthName);
  return (
    <DialogFrame title={TITLE} onClose={onClose}>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <DialogHeader title={TITLE} onClose={onClose} />
        </View>
        <View style={styles.months}>
          <IconButton
            repeats
            icon="chevron-back"
            label="Previous month"
            onPress={() => setMonth(monthOf(shiftDay(first, -1)))}
          />
          <AppText variant="row" style={styles.month}>
            {monthName}
          </AppText>
          <IconButton
            repeats
            icon="chevron-forward"
            label="Next month"
            onPress={() => setMonth(monthOf(shiftDay(first, 31)))}
          />
        </View>
        <View aria-hidden style={styles.weekdays}>
          {WEEKDAYS.map((weekday) => (
            <AppText key={weekday} variant="tag" color="secondary" style={styles.cell}>
              {weekday.charAt(0)}
            </AppText>
          ))}
        </View>
        <View style={styles.days}>
          <View style={{ width: `${weekdayOf(first) * COLUMN_PERCENT}%` }} />
          {daysOfMonth(month).map((each, index) => (
            <DayButton
              key={index}
              day={each}
              level={levels.get(each)}
              isToday={each === today}
              shown={each === day}
              onPick={onPick}
            />
          ))}
        </View>
      </ScrollView>
    </DialogFrame>
  );
}

const COLUMN_PERCENT = 14.28;
const DAY_HEIGHT = 62;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { padding: gap.xs, paddingVertical: gap.sm },
  header: { paddingLeft: gap.md },
  months: { flexDirection: 'row', alignItems: 'flex-start' },
  month: { flex: 1, alignSelf: 'center', textAlign: 'center' },
  weekdays: { flexDirection: 'row' },
  // Always six weeks high, so that the arrows stay put from month to month.
  days: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', height: 6 * DAY_HEIGHT },
  cell: { width: `${COLUMN_PERCENT}%`, minWidth: 0, textAlign: 'center' },
  day: {
    height: DAY_HEIGHT,
    alignItems: 'center',
    borderRadius: borderRadius.row,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
  number: { fontSize: cappedTextSize(14, MAX_DAY_SCALE) },
  shown: { backgroundColor: palette.card },
  today: { borderColor: palette.accent },
});
