import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { locationGrantLapsed, locationSwitchedOff } from './settings';
import { forecastArrived } from './weather';

interface Failure {
  at: number;
  cause: 'offline' | 'noPosition';
}

interface ForecastCall {
  /** The call under way. A reply to any other call is dropped. */
  id: string | null;
  failure: Failure | null;
}

const IDLE: ForecastCall = { id: null, failure: null };

/** Not stored. */
export const forecastCallSlice = createSlice({
  name: 'forecastCall',
  initialState: IDLE,
  reducers: {
    callStarted: (state, { payload }: PayloadAction<string>) => ({ ...state, id: payload }),
    callEnded: (_, { payload }: PayloadAction<Failure | null>) => ({ id: null, failure: payload }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(forecastArrived, locationSwitchedOff, locationGrantLapsed), () => IDLE),
});

export const { callStarted, callEnded } = forecastCallSlice.actions;
