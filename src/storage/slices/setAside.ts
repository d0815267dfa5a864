import { createSlice } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import { yearRemoved } from './byMonth';

export const setAsideSlice = createSlice({
  name: 'setAside',
  initialState: FIRST_LAUNCH.setAside,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(yearRemoved, (state, { payload: year }) => {
      for (const key of Object.keys(state)) if (key.includes(`:${year}-`)) delete state[key];
    }),
});
