import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { WeatherCache } from '@/data/model';
import { locationGrantLapsed, locationSwitchedOff } from './settings';

export const weatherSlice = createSlice({
  name: 'weather',
  initialState: FIRST_LAUNCH.weather,
  reducers: {
    forecastArrived: (_, { payload }: PayloadAction<WeatherCache>) => payload,
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(locationSwitchedOff, locationGrantLapsed), () => null),
});

export const { forecastArrived } = weatherSlice.actions;
