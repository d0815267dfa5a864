import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { CheckIn } from '@/data/model';
import { monthOf } from '@/logic/days';

export const checkInsSlice = createSlice({
  name: 'checkIns',
  initialState: FIRST_LAUNCH.checkIns,
  reducers: {
    checkedIn(state, { payload }: PayloadAction<CheckIn>) {
      (state[monthOf(payload.date)] ??= []).push(payload);
    },
  },
});

export const { checkedIn } = checkInsSlice.actions;
