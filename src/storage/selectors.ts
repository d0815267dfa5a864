import { createSelector } from '@reduxjs/toolkit';

import type { Day } from '@/data/model';
import { monthOf } from '@/logic/days';
import { bySortOrder } from '@/logic/order';
import { occurrencesOn, withOccurrences } from '@/logic/repeats';
import { inScheduleOrder, scheduleRows } from '@/logic/schedule';
import type { RootState } from './store';

/** Every activity, in the person's order. */
export const selectActivities = createSelector([(state: RootState) => state.activities], (activities) =>
  [...activities].sort(bySortOrder),
);

export const selectActivity = (state: RootState, id: string) => state.activities.find((activity) => activity.id === id);

const dayArgument = (_: RootState, day: Day) => day;

// On its own, so that a change to one item leaves the others the very same objects.
const selectOccurrences = createSelector([(state: RootState) => state.repeats, dayArgument], occurrencesOn);

/** A day's items, repeats included, in schedule order. */
export const selectDayItems = createSelector(
  [(state: RootState, day: Day) => state.items[monthOf(day)], selectOccurrences, dayArgument],
  (month, occurrences, day) =>
    inScheduleOrder(withOccurrences(month?.filter(({ date }) => date === day) ?? [], occurrences)),
);

export const selectScheduleRows = createSelector([selectDayItems], scheduleRows);

/** A day's check-ins, in the order saved. */
export const selectDayCheckIns = createSelector(
  [(state: RootState, day: Day) => state.checkIns[monthOf(day)], dayArgument],
  (month, day) => month?.filter(({ date }) => date === day) ?? [],
);

/** The one saved last, whatever the clock said. */
export const selectLatestCheckIn = (state: RootState, day: Day) => selectDayCheckIns(state, day).at(-1);
