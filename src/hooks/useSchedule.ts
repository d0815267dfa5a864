import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Day, ScheduleItem, Timing } from '@/data/model';
import { isDay } from '@/logic/days';
import type { Scope } from '@/logic/planChanges';
import { changeItem, planActivity, reorderDay, replanFrom, setStatus, takeOffPlan } from '@/storage/actions/plan';
import { selectDayItems, selectScheduleRows } from '@/storage/selectors';
import { useToday } from './useClock';
import { useAppDispatch, useAppSelector, useVisibleSelector } from './useStore';
import { useChangeView, useViewState } from './useViewState';

export const useDayItems = (day: Day) => useVisibleSelector((state) => selectDayItems(state, day));

/** Each row reads its own item, so that a tick draws that row and leaves the list alone. */
export function useScheduleRows(day: Day) {
  const rows = useVisibleSelector(
    (state) => selectScheduleRows(state, day),
    (a, b) => a.length === b.length && a.every((row, index) => shallowEqual(row, b[index])),
  );
  // Keyed by their places when the day opened: another day reuses the views, and a moved item takes its own along.
  const [opened, setOpened] = useState({ day, rows });
  if (opened.day !== day) setOpened({ day, rows });
  const places = new Map(opened.rows.map(({ id }, index) => [id, String(index)]));
  return rows.map((row) => ({ ...row, key: places.get(row.id) ?? row.id }));
}

export const useDayItem = (day: Day, id: string) =>
  useAppSelector((state) => selectDayItems(state, day).find((item) => item.id === id));

export const useRepeats = () => useAppSelector((state) => state.repeats);

export function useScheduleActions() {
  const dispatch = useAppDispatch();
  return {
    add: (...plan: Parameters<typeof planActivity>) => dispatch(planActivity(...plan)),
    setStatus: (item: ScheduleItem, status: ScheduleItem['status']) => dispatch(setStatus(item, status)),
    rate: (item: ScheduleItem, rating: number | null) => dispatch(changeItem(item, { rating })),
    retime: (item: ScheduleItem, timing: Timing) => void dispatch(changeItem(item, timing)),
    replanFrom: (...plan: Parameters<typeof replanFrom>) => dispatch(replanFrom(...plan)),
    remove: (item: ScheduleItem, scope: Scope = 'day') => dispatch(takeOffPlan(item, scope)),
    reorder: (date: Day, ids: string[]) => dispatch(reorderDay(date, ids)),
  };
}

/** The day that the Schedule shows. On a new day that is the new today, whichever it was before. */
export function useScheduleDay() {
  const today = useToday();
  const chosen = useViewState('scheduleDay');
  const changeView = useChangeView();
  return {
    today,
    day: chosen?.chosenOn === today ? chosen.day : today,
    showDay: (day: Day) => isDay(day) && changeView({ scheduleDay: { day, chosenOn: today } }),
  };
}
