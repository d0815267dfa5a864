import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { CheckIn } from '@/data/model';
import { putRecord, removeRecord, removeYear, yearRemoved, type Dated } from './byMonth';

export const checkInsSlice = createSlice({
  name: 'checkIns',
  initialState: FIRST_LAUNCH.checkIns,
  reducers: {
    checkInSaved: (state, { payload }: PayloadAction<CheckIn>) => putRecord(state, payload),
    checkInRemoved: (state, { payload }: PayloadAction<Dated>) => removeRecord(state, payload),
  },
  extraReducers: (builder) => builder.addCase(yearRemoved, removeYear),
});

export const { checkInSaved, checkInRemoved } = checkInsSlice.actions;
