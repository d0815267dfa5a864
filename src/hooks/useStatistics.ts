import { useMemo } from 'react';

import { rangeStart, recordsBetween } from '@/logic/days';
import { computeStatistics, type Range } from '@/logic/statistics';
import { useToday } from './useClock';
import { useAppSelector } from './useStore';

export function useStatistics(range: Range) {
  const today = useToday();
  const activities = useAppSelector((state) => state.activities);
  const items = useAppSelector((state) => state.items);
  const checkIns = useAppSelector((state) => state.checkIns);
  return useMemo(() => {
    const first = rangeStart(today, range);
    return computeStatistics({
      activities,
      items: recordsBetween(items, first, today),
      checkIns: recordsBetween(checkIns, first, today),
      today,
      range,
    });
  }, [activities, items, checkIns, today, range]);
}
