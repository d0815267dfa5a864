import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { locationSwitchedOff } from './settings';
import { forecastArrived } from './weather';

interface Failure {
  at: number;
  refused: boolean;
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
    builder
      .addCase(forecastArrived, () => IDLE)
      .addCase(locationSwitchedOff, ({ failure }) => ({ id: null, failure: failure?.refused ? { ...failure } : null })),
});

export const { callStarted, callEnded } = forecastCallSlice.actions;
