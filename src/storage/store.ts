import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';

import { FIRST_LAUNCH } from '@/data/defaults';
import { activitiesSlice } from '@/storage/slices/activities';
import { checkInsSlice } from '@/storage/slices/checkIns';
import { deviceSlice } from '@/storage/slices/device';
import { forecastCallSlice } from '@/storage/slices/forecastCall';
import { healthSlice } from '@/storage/slices/health';
import { itemsSlice } from '@/storage/slices/items';
import { listChoicesSlice } from '@/storage/slices/listChoices';
import { repeatsSlice } from '@/storage/slices/repeats';
import { setAsideSlice } from '@/storage/slices/setAside';
import { settingsSlice } from '@/storage/slices/settings';
import { viewSlice } from '@/storage/slices/view';
import { weatherSlice } from '@/storage/slices/weather';
import { undoSlice, withUndo } from './undo';

export const rootReducer = withUndo(
  combineSlices(
    activitiesSlice,
    itemsSlice,
    checkInsSlice,
    settingsSlice,
    weatherSlice,
    viewSlice,
    listChoicesSlice,
    repeatsSlice,
    deviceSlice,
    setAsideSlice,
    forecastCallSlice,
    healthSlice,
    undoSlice,
  ),
);

export function createAppStore(storage: Storage) {
  const config = {
    key: 'planner',
    storage,
    whitelist: Object.keys(FIRST_LAUNCH),
    // The adapter takes the slices as they are, so it can tell changed rows by reference.
    serialize: false,
    deserialize: false,
    // Any other value lets a slow start overwrite storage with the empty state.
    timeout: 0,
  };
  return configureStore({
    reducer: persistReducer(config, rootReducer),
    // These checks walk the whole history on every tap.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type Thunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;
