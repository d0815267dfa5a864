import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { PlanChange } from '@/logic/planChanges';
import { putRecord, removeRecord, removeYear, yearRemoved } from './byMonth';

export const itemsSlice = createSlice({
  name: 'items',
  initialState: FIRST_LAUNCH.items,
  reducers: {
    planChanged(state, { payload: { put = [], remove = [] } }: PayloadAction<PlanChange>) {
      for (const item of remove) removeRecord(state, item);
      for (const item of put) putRecord(state, item);
    },
  },
  extraReducers: (builder) => builder.addCase(yearRemoved, removeYear),
});

export const { planChanged } = itemsSlice.actions;
