import { useMemo } from 'react';

import type { Activity, Day, ScheduleItem, Timing } from '@/data/model';
import { addItems, rate, retime, setStatus } from '@/storage/actions/plan';
import { selectDayItems } from '@/storage/selectors';
import { itemRemoved, itemsReordered } from '@/storage/slices/items';
import { useAppSelector, useAppDispatch } from './useStore';

export const useDayItems = (day: Day) => useAppSelector((state) => selectDayItems(state, day));

export function useScheduleActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      add: (day: Day, activity: Activity, timing: Timing) =>
        dispatch(addItems(day, [{ activity, ...timing }], 'manual')),
      setStatus: (item: ScheduleItem, status: ScheduleItem['status']) => dispatch(setStatus(item, status)),
      rate: (item: ScheduleItem, rating: number) => dispatch(rate(item, rating)),
      retime: (item: ScheduleItem, timing: Timing) => void dispatch(retime(item, timing)),
      remove: (item: ScheduleItem) => dispatch(itemRemoved(item)),
      reorder: (date: Day, ids: string[]) => dispatch(itemsReordered({ date, ids })),
    }),
    [dispatch],
  );
}
