import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the person must be told about their stored data. Not stored. */
export const healthSlice = createSlice({
  name: 'health',
  initialState: { unsaved: false, unreadable: [] as string[] },
  reducers: {
    unsavedChanged(state, { payload }: PayloadAction<boolean>) {
      state.unsaved = payload;
    },
    unreadableChanged(state, { payload }: PayloadAction<string[]>) {
      state.unreadable = payload;
    },
  },
});

export const { unsavedChanged, unreadableChanged } = healthSlice.actions;
