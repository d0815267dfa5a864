import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { Activity } from '@/data/model';
import { rearranged } from '@/logic/order';

export const activitiesSlice = createSlice({
  name: 'activities',
  initialState: FIRST_LAUNCH.activities,
  reducers: {
    activitiesAdded: (state, { payload }: PayloadAction<Activity[]>) => [...original(state)!, ...payload],
    activityChanged: (state, { payload }: PayloadAction<{ id: string; changes: Partial<Activity> }>) =>
      original(state)!.map((activity) => (activity.id === payload.id ? { ...activity, ...payload.changes } : activity)),
    activityDeleted: (state, { payload }: PayloadAction<{ id: string }>) =>
      original(state)!.filter(({ id }) => id !== payload.id),
    activitiesReordered: (state, { payload }: PayloadAction<string[]>) => rearranged(original(state)!, payload),
  },
});

export const { activitiesAdded, activityChanged, activityDeleted, activitiesReordered } = activitiesSlice.actions;
