import { createSlice, current, isDraft, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { ByMonth, Day, ScheduleItem } from '@/data/model';
import { monthOf } from '@/logic/days';
import { rearranged } from '@/logic/order';
import { activityChanged, activityDeleted } from './activities';

type Items = ByMonth<ScheduleItem>;
export type ItemRef = Pick<ScheduleItem, 'id' | 'date'>;

/** Replaces one month, working on its plain records: drafting hundreds of them would cost more than the change. */
function editMonth(state: Items, date: Day, edit: (month: ScheduleItem[]) => ScheduleItem[]) {
  const month = state[monthOf(date)] ?? [];
  const edited = edit(isDraft(month) ? current(month) : month);
  if (edited.length > 0) state[monthOf(date)] = edited;
  else delete state[monthOf(date)];
}

const change = (state: Items, { id, date }: ItemRef, changes: Partial<ScheduleItem>) =>
  editMonth(state, date, (month) => month.map((item) => (item.id === id ? { ...item, ...changes } : item)));

const remove = (state: Items, { id, date }: ItemRef) =>
  editMonth(state, date, (month) => month.filter((item) => item.id !== id));

export const itemsSlice = createSlice({
  name: 'items',
  initialState: FIRST_LAUNCH.items,
  reducers: {
    itemsAdded: (state, { payload }: PayloadAction<{ date: Day; items: ScheduleItem[] }>) =>
      editMonth(state, payload.date, (month) => [...month, ...payload.items]),
    itemChanged: (state, { payload }: PayloadAction<{ item: ItemRef; changes: Partial<ScheduleItem> }>) =>
      change(state, payload.item, payload.changes),
    itemRemoved: (state, { payload }: PayloadAction<ItemRef>) => remove(state, payload),
    itemsReordered: (state, { payload }: PayloadAction<{ date: Day; ids: string[] }>) =>
      editMonth(state, payload.date, (month) => rearranged(month, payload.ids)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(activityChanged, (state, { payload: { affected, changes } }) => {
        for (const item of affected) {
          const { name = item.nameSnapshot, emoji = item.emojiSnapshot } = changes;
          change(state, item, { nameSnapshot: name, emojiSnapshot: emoji });
        }
      })
      .addCase(activityDeleted, (state, { payload }) => payload.affected.forEach((item) => remove(state, item))),
});

export const { itemsAdded, itemChanged, itemRemoved, itemsReordered } = itemsSlice.actions;
