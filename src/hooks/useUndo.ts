import { screenLeft, undoable, undone } from '@/storage/undo';
import { useAppDispatch, useAppSelector, useAppStore } from './useStore';
import { useWhileFocused } from './useWhileFocused';

/** Makes a change that Undo can take back. */
export function useUndoable() {
  const dispatch = useAppDispatch();
  return (...change: Parameters<typeof undoable>) => dispatch(undoable(...change));
}

/** What was just done, if it can be taken back, and the way to do so. */
export function useUndo() {
  const dispatch = useAppDispatch();
  return { message: useAppSelector((state) => state.undo?.message), undo: () => dispatch(undone()) };
}

export function useWithdrawUndoOnLeaving() {
  const store = useAppStore();
  useWhileFocused(() => () => {
    if (store.getState().undo) store.dispatch(screenLeft());
  });
}
