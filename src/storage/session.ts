import { shallowEqual } from 'react-redux';
import { persistStore } from 'redux-persist';

import type { PlannerData } from '@/data/model';
import { watchForeground } from '@/services/clock';
import { storageCapacity } from '@/services/storageCapacity';
import { markForErasing } from '@/storage/persistence/erase';
import type { OnProgress } from '@/storage/persistence/progress';
import type { Loaded } from '@/storage/persistence/readData';
import { stageRestore } from '@/storage/persistence/restore';
import { toRows } from '@/storage/persistence/rows';
import { createRowWriter } from '@/storage/persistence/rowWriter';
import { callEnded } from '@/storage/slices/forecastCall';
import { healthChanged } from '@/storage/slices/health';
import { createAppStore, type AppStore } from './store';

const NEARLY_FULL = 0.85;

export interface Session {
  store: AppStore;
  /** Writes whatever is not stored yet. */
  save(): Promise<void>;
  /** Saves, then stops writing. */
  close(): Promise<void>;
  /** Stops writing and marks the data, so that the next load erases it. */
  closeForErasing(): Promise<void>;
  /** Stores other data for the next load to open, then stops writing. If that fails, the session carries on. */
  closeForRestoring(data: PlannerData, onProgress: OnProgress): Promise<void>;
}

/** The store exists only once a load has succeeded, so nothing can be written over data that was not read. */
export async function startSession(loaded: Loaded): Promise<Session> {
  const writer = createRowWriter(loaded, (saved, size) => {
    const health = { unsaved: !saved, nearlyFull: size > storageCapacity() * NEARLY_FULL };
    if (!shallowEqual(health, store.getState().health)) store.dispatch(healthChanged(health));
  });
  const store: AppStore = createAppStore({
    getItem: async () => loaded.data,
    setItem: (_key, state: PlannerData) => writer.write(toRows(state)),
    // Only `purge()` calls this, and after it the data would come back with the next change. See erase.ts.
    removeItem: () => Promise.reject(new Error('Use closeForErasing.')),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const starting = persistStore(store, null, () => resolve(starting));
  });

  async function save() {
    await persistor.flush();
    await writer.write();
  }

  // The system may end a background app at any moment.
  const stopWatching = watchForeground((inFront) => inFront || save());

  function stop() {
    stopWatching();
    persistor.pause();
    const stopping = writer.stop();
    // Drops any forecast still on its way.
    store.dispatch(callEnded(null));
    return stopping;
  }

  return {
    store,
    save,
    close: () => save().then(stop),
    // The marker waits for the write under way, which could be the version that it replaces.
    closeForErasing: () => stop().then(markForErasing),
    async closeForRestoring(data, onProgress) {
      await save();
      await stageRestore(data, onProgress);
      await stop();
    },
  };
}
