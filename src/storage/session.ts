import { persistStore } from 'redux-persist';

import type { PlannerData } from '@/data/model';
import { watchForeground } from '@/services/clock';
import { markForErasing } from '@/storage/persistence/erase';
import type { Loaded } from '@/storage/persistence/load';
import { toRows } from '@/storage/persistence/rows';
import { createRowWriter } from '@/storage/persistence/rowWriter';
import { unreadableChanged, unsavedChanged } from '@/storage/slices/health';
import { locationSwitchedOff } from '@/storage/slices/settings';
import { createAppStore, type AppStore } from './store';

export interface Session {
  store: AppStore;
  /** Writes whatever is not stored yet. */
  save(): Promise<void>;
  /** Saves, then stops writing. */
  close(): Promise<void>;
  /** Stops writing and marks the data, so that the next load erases it. */
  closeForErasing(): Promise<void>;
}

/** The store exists only once a load has succeeded, so nothing can be written over data that was not read. */
export async function startSession({ data, rows, unreadable }: Loaded): Promise<Session> {
  const writer = createRowWriter(rows, (saved) => {
    if (store.getState().health.unsaved === saved) store.dispatch(unsavedChanged(!saved));
  });
  const store: AppStore = createAppStore({
    getItem: async () => data,
    setItem: (_key, state: PlannerData) => writer.write(toRows(state)),
    // Only `purge()` calls this, and after it the data would come back with the next change. See erase.ts.
    removeItem: () => Promise.reject(new Error('Use closeForErasing.')),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const starting = persistStore(store, null, () => resolve(starting));
  });
  store.dispatch(unreadableChanged(unreadable));

  async function save() {
    await persistor.flush();
    await writer.write();
  }

  // The system may end a background app at any moment.
  const stopWatching = watchForeground((inFront) => inFront || save());

  function stop() {
    stopWatching();
    persistor.pause();
    return writer.stop();
  }

  return {
    store,
    save,
    close: () => save().then(stop),
    async closeForErasing() {
      const stopping = stop();
      // Drops any forecast still on its way.
      store.dispatch(locationSwitchedOff());
      await markForErasing();
      await stopping;
    },
  };
}
