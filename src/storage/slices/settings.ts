import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { Settings } from '@/data/model';
import { activitiesAdded } from './activities';
import { checkInSaved } from './checkIns';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: FIRST_LAUNCH.settings,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
    /** A one-time grant has run out. That is no refusal, so the card may ask again. */
    locationGrantLapsed(state) {
      state.locationAsked = false;
    },
    locationSwitchedOff(state) {
      state.locationEnabled = false;
      state.locationAsked = true;
    },
  },
  // Someone who came in by a link, past the welcome, has started too.
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(activitiesAdded, checkInSaved), (state) => {
      state.onboardingDone = true;
    }),
});

export const { settingsChanged, locationGrantLapsed, locationSwitchedOff } = settingsSlice.actions;
