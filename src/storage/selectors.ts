import { createSelector } from '@reduxjs/toolkit';

import type { Day } from '@/data/model';
import { monthOf } from '@/logic/days';
import { bySortOrder } from '@/logic/order';
import { inScheduleOrder } from '@/logic/schedule';
import type { PlannerState } from './store';

/** Every activity, in the person's order. */
export const selectActivities = createSelector([(state: PlannerState) => state.activities], (activities) =>
  [...activities].sort(bySortOrder),
);

export const selectActivity = (state: PlannerState, id: string) =>
  state.activities.find((activity) => activity.id === id);

/** A day's items, in schedule order. */
export const selectDayItems = createSelector(
  [(state: PlannerState, day: Day) => state.items[monthOf(day)], (_: PlannerState, day: Day) => day],
  (month, day) => inScheduleOrder(month?.filter(({ date }) => date === day) ?? []),
);

/** The one saved last, whatever the clock said. */
export const selectLatestCheckIn = (state: PlannerState, day: Day) =>
  state.checkIns[monthOf(day)]?.findLast(({ date }) => date === day);
