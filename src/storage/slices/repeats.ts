import { createSlice, original } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import { shiftDay } from '@/logic/days';
import { repeatsSince } from '@/logic/repeats';
import { yearRemoved } from './byMonth';
import { planChanged } from './items';

export const repeatsSlice = createSlice({
  name: 'repeats',
  initialState: FIRST_LAUNCH.repeats,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(planChanged, (state, { payload }) => payload.repeats ?? state)
      .addCase(yearRemoved, (state, { payload: year }) => repeatsSince(original(state)!, shiftDay(`${year}-12-31`, 1))),
});
