import { useIsFocused } from 'expo-router';

import { rangeStart, recordsBetween } from '@/logic/days';
import { itemsBetween } from '@/logic/repeats';
import { computeStatistics, type Range } from '@/logic/statistics';
import { useToday } from './useClock';
import { useAppSelector } from './useStore';

/** The figures for a range. Out of sight they stand still, or every tick elsewhere would draw the charts again. */
export function useStatistics(range: Range) {
  const today = useToday();
  const hidden = !useIsFocused();
  const same = (a: unknown, b: unknown) => hidden || a === b;
  const activities = useAppSelector((state) => state.activities, same);
  const items = useAppSelector((state) => state.items, same);
  const repeats = useAppSelector((state) => state.repeats, same);
  const checkIns = useAppSelector((state) => state.checkIns, same);
  const first = rangeStart(today, range);
  return computeStatistics({
    activities,
    items: itemsBetween({ items, repeats }, first, today),
    checkIns: recordsBetween(checkIns, first, today),
    today,
    range,
  });
}
