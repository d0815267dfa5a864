import { createContext, use, useEffect, useState } from 'react';

import type { PlannerData } from '@/data/model';
import { oldestYear } from '@/logic/plannerData';
import { askBeforeUnload } from '@/services/unload';
import type { OnProgress } from '@/storage/persistence/progress';
import { rowTitles } from '@/storage/persistence/rows';
import { yearRemoved } from '@/storage/slices/byMonth';
import { deviceStateChanged } from '@/storage/slices/device';
import { undoable } from '@/storage/undo';
import { useToday } from './useClock';
import { useAppDispatch, useAppSelector } from './useStore';

const SAVE_CHECK_MS = 100;

interface Controls {
  save(): Promise<void>;
  eraseAll(): void;
  /** Rejects, with the old data whole, if the new data cannot be stored. */
  restore(data: PlannerData, onProgress: OnProgress): Promise<void>;
}

export const StoredDataContext = createContext<Controls | null>(null);

/** The state of the stored data, and what can be done to all of it. */
export function useStoredData() {
  const controls = use(StoredDataContext);
  const health = useAppSelector((state) => state.health);
  if (!controls) throw new Error('The stored data is not open.');
  return { ...controls, ...health };
}

/** The damaged rows that the person has not been told about yet, in their words. */
export function useDamageNotice() {
  const dispatch = useAppDispatch();
  const keys = Object.keys(useAppSelector((state) => state.setAside));
  const dismissed = useAppSelector((state) => state.device.dismissedDamage);
  return {
    titles: rowTitles(keys.filter((key) => !dismissed.includes(key))),
    dismiss: () => dispatch(deviceStateChanged({ dismissedDamage: keys })),
  };
}

export function useAskBeforeUnload(unsaved: boolean) {
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);
}

/** The year that can go to make room, if there is one. */
export function useOldestYear() {
  const dispatch = useAppDispatch();
  const today = useToday();
  return {
    year: useAppSelector((state) => oldestYear(state, today)),
    remove: (year: string) => dispatch(undoable(`${year} removed`, () => dispatch(yearRemoved(year)))),
  };
}

/** True once every change made before this component appeared is stored. */
export function useSaveConfirmed() {
  const { save, unsaved } = useStoredData();
  const [tried, setTried] = useState(false);
  useEffect(() => {
    // After the frame that answers the tap, so that writing does not hold it up.
    const timer = setTimeout(() => save().then(() => setTried(true)), SAVE_CHECK_MS);
    return () => clearTimeout(timer);
  }, [save]);
  return tried && !unsaved;
}
