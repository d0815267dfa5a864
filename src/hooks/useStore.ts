import { useIsFocused } from 'expo-router';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, RootState } from '@/storage/store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore<RootState>;

/** Stands still while its screen is out of sight, so that a tap on another screen draws nothing here. */
export function useVisibleSelector<Selected>(
  selector: (state: RootState) => Selected,
  isSame: (a: Selected, b: Selected) => boolean = Object.is,
) {
  const hidden = !useIsFocused();
  return useAppSelector(selector, (a, b) => hidden || isSame(a, b));
}
