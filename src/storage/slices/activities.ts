import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { Activity, ScheduleItem } from '@/data/model';
import { rearranged } from '@/logic/order';

/** `affected` are the schedule items that change with the activity. */
type Change = { id: string; affected: ScheduleItem[] };

export const activitiesSlice = createSlice({
  name: 'activities',
  initialState: FIRST_LAUNCH.activities,
  reducers: {
    activitiesAdded: (state, { payload }: PayloadAction<Activity[]>) => [...original(state)!, ...payload],
    activityChanged: (state, { payload }: PayloadAction<Change & { changes: Partial<Activity> }>) =>
      original(state)!.map((activity) => (activity.id === payload.id ? { ...activity, ...payload.changes } : activity)),
    activityDeleted: (state, { payload }: PayloadAction<Change>) =>
      original(state)!.filter(({ id }) => id !== payload.id),
    activitiesReordered: (state, { payload }: PayloadAction<string[]>) => rearranged(original(state)!, payload),
  },
});

export const { activitiesAdded, activityChanged, activityDeleted, activitiesReordered } = activitiesSlice.actions;
