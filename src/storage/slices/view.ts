import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Day, EnergyLevel } from '@/data/model';
import type { ActivityPreset } from '@/logic/forms';

export interface ViewState {
  checkInLevel?: EnergyLevel;
  activityPreset?: ActivityPreset;
  /** The day that the Schedule shows, until the day it was chosen on is over. */
  scheduleDay?: { day: Day; chosenOn: Day };
  /** The activity that the Library must have in view. */
  savedActivity?: { id: string; isNew: boolean };
}

/** What one screen hands to another. In an address, moods and typed text would stay in a browser's history. Not stored. */
export const viewSlice = createSlice({
  name: 'view',
  initialState: {} as ViewState,
  reducers: {
    viewChanged(state, { payload }: PayloadAction<ViewState>) {
      Object.assign(state, payload);
    },
  },
});

export const { viewChanged } = viewSlice.actions;
