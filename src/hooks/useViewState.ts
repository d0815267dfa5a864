import { useState } from 'react';

import { viewChanged, type ViewState } from '@/storage/slices/view';
import { useAppDispatch, useAppSelector, useAppStore } from './useStore';

export const useViewState = <Name extends keyof ViewState>(name: Name) => useAppSelector((state) => state.view[name]);

/** What the screen was opened with. */
export function useHandedOver<Name extends keyof ViewState>(name: Name) {
  const store = useAppStore();
  return useState(() => store.getState().view[name])[0];
}

export function useChangeView() {
  const dispatch = useAppDispatch();
  return (changes: ViewState) => void dispatch(viewChanged(changes));
}
