import { useLocalSearchParams, useNavigation } from 'expo-router';

import { NOT_A_DATE, NotFound } from '@/components/layout/NotFound';
import { DaySchedule } from '@/components/schedule/DaySchedule';
import type { Day } from '@/data/model';
import { useScheduleDay } from '@/hooks/useSchedule';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { isDay } from '@/logic/days';

export function SchedulePage() {
  const { day, today, showDay } = useScheduleDay();
  const { date } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();

  // A link's date is taken out of the address at once, or it would still be showing tomorrow.
  function follow(linked: Day) {
    showDay(linked);
    navigation.setParams({ date: undefined });
  }
  useWhileFocused(() => {
    if (isDay(date)) follow(date);
  }, date);

  if (date === undefined || isDay(date)) return <DaySchedule day={date ?? day} today={today} onDay={showDay} />;
  return <NotFound reason={NOT_A_DATE} way={{ label: "Show today's plan", onPress: () => follow(today) }} />;
}
