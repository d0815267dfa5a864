import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_LAUNCH } from '@/data/defaults';
import type { DeviceState } from '@/data/model';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: FIRST_LAUNCH.device,
  reducers: {
    deviceStateChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { deviceStateChanged } = deviceSlice.actions;
