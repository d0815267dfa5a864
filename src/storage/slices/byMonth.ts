import { createAction, current, isDraft, type PayloadAction } from '@reduxjs/toolkit';

import type { ByMonth, Day } from '@/data/model';
import { monthOf } from '@/logic/days';

export interface Dated {
  id: string;
  date: Day;
}

/** Takes a whole past year out of the store, to make room. */
export const yearRemoved = createAction<string>('yearRemoved');

/** Replaces one month, working on its plain records: drafting hundreds of them would cost more than the change. */
function editMonth<T>(state: ByMonth<T>, date: Day, edit: (month: T[]) => T[]) {
  const month = state[monthOf(date)] ?? [];
  const edited = edit(isDraft(month) ? (current(month as object) as T[]) : month);
  if (edited.length > 0) state[monthOf(date)] = Object.freeze(edited) as T[];
  else delete state[monthOf(date)];
}

/** Saves over the record with the same id, or adds it at the end of its month. */
export const putRecord = <T extends Dated>(state: ByMonth<T>, entry: T) =>
  editMonth(state, entry.date, (month) =>
    month.some(({ id }) => id === entry.id)
      ? month.map((other) => (other.id === entry.id ? entry : other))
      : [...month, entry],
  );

export const removeRecord = <T extends Dated>(state: ByMonth<T>, { id, date }: Dated) =>
  editMonth(state, date, (month) => month.filter((other) => other.id !== id));

export function removeYear(state: ByMonth<unknown>, { payload: year }: PayloadAction<string>) {
  for (const month of Object.keys(state)) if (month.startsWith(year)) delete state[month];
}
