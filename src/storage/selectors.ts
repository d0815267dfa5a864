import { createSelector } from '@reduxjs/toolkit';

import type { Day } from '@/data/model';
import { monthOf } from '@/logic/days';
import { bySortOrder } from '@/logic/order';
import { inScheduleOrder } from '@/logic/schedule';
import type { RootState } from './store';

/** Every activity, in the person's order. */
export const selectActivities = createSelector([(state: RootState) => state.activities], (activities) =>
  [...activities].sort(bySortOrder),
);

export const selectActivity = (state: RootState, id: string) => state.activities.find((activity) => activity.id === id);

/** A day's items, in schedule order. */
export const selectDayItems = createSelector(
  [(state: RootState, day: Day) => state.items[monthOf(day)], (_: RootState, day: Day) => day],
  (month, day) => inScheduleOrder(month?.filter(({ date }) => date === day) ?? []),
);

/** The one saved last, whatever the clock said. */
export const selectLatestCheckIn = (state: RootState, day: Day) =>
  state.checkIns[monthOf(day)]?.findLast(({ date }) => date === day);
