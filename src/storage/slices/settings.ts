import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { Settings } from '@/data/model';
import { activitiesAdded } from './activities';
import { checkedIn } from './checkIns';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: FIRST_LAUNCH.settings,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
    locationSwitchedOff(state) {
      state.locationEnabled = false;
      state.locationAsked = true;
    },
  },
  // Someone who came in by a link, past the welcome, has started too.
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(activitiesAdded, checkedIn), (state) => {
      state.onboardingDone = true;
    }),
});

export const { settingsChanged, locationSwitchedOff } = settingsSlice.actions;
