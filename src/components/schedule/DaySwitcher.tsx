import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText, SurfaceContext } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { Day } from '@/data/model';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { dayTitle, shiftDay } from '@/logic/days';
import { joined } from '@/logic/words';
import { borderRadius, gap, layoutStyles, palette, sizes } from '@/theme/tokens';
import { CalendarDialog } from './CalendarDialog';

type Props = { day: Day; today: Day; onChange: (day: Day) => void };

/** Its buttons stand in the same places on every day. */
export function DaySwitcher({ day, today, onChange }: Props) {
  const [calendarOpen, setCalendarOpen] = useState(false);
  const title = dayTitle(day, today);
  const away = day !== today;
  useAnnounceChanges(title);

  function onPick(picked: Day) {
    setCalendarOpen(false);
    onChange(picked);
  }

  return (
    <>
      <Row style={styles.row}>
        <View style={styles.arrows}>
          <IconButton repeats icon="chevron-back" label="Previous day" onPress={() => onChange(shiftDay(day, -1))} />
          <Button variant="text" label="Go to today" onPress={() => onChange(today)}>
            Today
          </Button>
          <IconButton repeats icon="chevron-forward" label="Next day" onPress={() => onChange(shiftDay(day, 1))} />
        </View>
        <Touchable
          label={joined([title, away && 'Not today', 'Open the calendar'], '. ')}
          onPress={() => setCalendarOpen(true)}
          style={[styles.date, away && styles.away]}
        >
          <SurfaceContext value="light">
            <Icon name="calendar-outline" />
            <View style={layoutStyles.fill}>
              <AppText variant="tag">{title}</AppText>
              {away && <AppText variant="small">Not today</AppText>}
            </View>
          </SurfaceContext>
        </Touchable>
      </Row>
      {calendarOpen && (
        <CalendarDialog day={day} today={today} onPick={onPick} onClose={() => setCalendarOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  arrows: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: borderRadius.pill,
    borderWidth: sizes.border,
    borderColor: palette.link,
  },
  date: {
    flexGrow: 100,
    flexBasis: sizes.rowText,
    maxWidth: '100%',
    minHeight: sizes.target + 2 * sizes.border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 2,
    paddingHorizontal: gap.sm,
    borderRadius: borderRadius.row,
    backgroundColor: palette.panel,
  },
  away: { backgroundColor: palette.warning },
});
