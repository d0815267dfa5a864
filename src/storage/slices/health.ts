import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const HEALTHY = { unsaved: false, nearlyFull: false };

/** How the last write went. Not stored. */
export const healthSlice = createSlice({
  name: 'health',
  initialState: HEALTHY,
  reducers: { healthChanged: (_, { payload }: PayloadAction<typeof HEALTHY>) => payload },
});

export const { healthChanged } = healthSlice.actions;
