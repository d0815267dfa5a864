import { createContext, use, useEffect, useState } from 'react';

import { unreadableChanged } from '@/storage/slices/health';
import { useAppDispatch, useAppSelector } from './useStore';

const SAVE_CHECK_MS = 100;

export const StoredDataContext = createContext<{ save: () => Promise<void>; eraseAll: () => void } | null>(null);

/** The state of the stored data, and the two things that can be done to all of it. */
export function useStoredData() {
  const controls = use(StoredDataContext);
  const health = useAppSelector((state) => state.health);
  const dispatch = useAppDispatch();
  if (!controls) throw new Error('The stored data is not open.');
  return { ...controls, ...health, dismissUnreadable: () => dispatch(unreadableChanged([])) };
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
