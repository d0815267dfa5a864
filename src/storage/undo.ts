import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { PlannerData } from '@/data/model';
import type { Thunk } from './store';

const RECORD_SLICES = ['activities', 'items', 'checkIns', 'repeats', 'setAside'] as const;

type Records = Pick<PlannerData, (typeof RECORD_SLICES)[number]>;

interface UndoOffer {
  message: string;
  before: Records;
  /** For a change that also closes its screen: the offer then belongs to the next one. */
  onNextScreen: boolean;
}

/** The one change that can be taken back. Not stored. */
export const undoSlice = createSlice({
  name: 'undo',
  initialState: null as UndoOffer | null,
  reducers: {
    undoOffered: (_, { payload }: PayloadAction<UndoOffer>) => payload,
    undone: () => null,
    screenLeft(offer) {
      if (!offer?.onNextScreen) return null;
      offer.onNextScreen = false;
    },
  },
});

export const { undoOffered, undone, screenLeft } = undoSlice.actions;

const differ = (a: Records, b: Records) => RECORD_SLICES.some((slice) => a[slice] !== b[slice]);

/** Makes a change, and offers to take it back. Records never change in place, so keeping the old ones costs nothing. */
export const undoable =
  (message: string, change: () => unknown, { onNextScreen = false } = {}): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const before = Object.fromEntries(RECORD_SLICES.map((slice) => [slice, state[slice]])) as Records;
    change();
    if (differ(before, getState())) dispatch(undoOffered({ message, before, onNextScreen }));
  };

/** Puts the old records back on Undo, and withdraws the offer at any other change to them. */
export const withUndo =
  <State extends Records & { undo: UndoOffer | null }>(
    reducer: (state: State | undefined, action: UnknownAction) => State,
  ) =>
  (state: State | undefined, action: UnknownAction): State => {
    const next = reducer(state, action);
    if (!state?.undo) return next;
    if (undone.match(action)) return { ...next, ...state.undo.before };
    return differ(state, next) ? { ...next, undo: null } : next;
  };
