import { createContext, use } from 'react';

import { unreadableChanged } from '@/storage/slices/health';
import { useAppSelector, useAppDispatch } from './useStore';

export const StoredDataContext = createContext<{ save: () => void; eraseAll: () => void } | null>(null);

/** The state of the stored data, and the two things that can be done to all of it. */
export function useStoredData() {
  const controls = use(StoredDataContext);
  const health = useAppSelector((state) => state.health);
  const dispatch = useAppDispatch();
  if (!controls) throw new Error('The stored data is not open.');
  return { ...controls, ...health, dismissUnreadable: () => dispatch(unreadableChanged([])) };
}
