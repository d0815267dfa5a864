import { rangeStart, recordsBetween } from '@/logic/days';
import { itemsBetween } from '@/logic/repeats';
import { computeStatistics, type Range } from '@/logic/statistics';
import { useToday } from './useClock';
import { useVisibleSelector } from './useStore';

export function useStatistics(range: Range) {
  const today = useToday();

  const activities = useVisibleSelector((state) => state.activities);
  const items = useVisibleSelector((state) => state.items);
  const repeats = useVisibleSelector((state) => state.repeats);
  const checkIns = useVisibleSelector((state) => state.checkIns);
  const first = rangeStart(today, range);
  return computeStatistics({
    activities,
    items: itemsBetween({ items, repeats }, first, today),
    checkIns: recordsBetween(checkIns, first, today),
    today,
    range,
  });
}
