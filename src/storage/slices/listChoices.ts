import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { CheckIn } from '@/data/model';
import { NO_CHOICES, withSwap, type ListChoices } from '@/logic/suggestionList';
import { isSuggested, suitsLevel } from '@/logic/suggestions';
import { activitiesAdded } from './activities';

/** Choices belong to one check-in at one level. */
export type ListKey = Pick<CheckIn, 'id' | 'level'>;

interface State extends ListKey {
  choices: ListChoices;
  /** The row that a new activity is being made for. */
  awaited?: { place: number; outId: string };
}

export const choicesFor = (state: State | null, { id, level }: ListKey) =>
  state?.id === id && state.level === level ? state.choices : NO_CHOICES;

/** The swaps and ticks on the open list, kept until it is added or skipped. Not stored. */
export const listChoicesSlice = createSlice({
  name: 'listChoices',
  initialState: null as State | null,
  reducers: {
    choicesChanged: (_, { payload }: PayloadAction<State>) => payload,
    listClosed: () => null,
  },
  extraReducers: (builder) =>
    builder.addCase(activitiesAdded, (state, { payload: [made] }) => {
      if (!state?.awaited || !made || !isSuggested(made) || !suitsLevel(made, state.level)) return;
      state.choices = withSwap(current(state.choices), state.awaited.outId, {
        place: state.awaited.place,
        id: made.id,
        lastPlanned: 'never',
      });
      delete state.awaited;
    }),
});

export const { choicesChanged, listClosed } = listChoicesSlice.actions;
