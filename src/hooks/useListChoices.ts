import type { Activity, CheckInRef } from '@/data/model';
import { toggled } from '@/logic/order';
import { withSwap, type ListChoices, type ListRow } from '@/logic/suggestionList';
import type { SwapOption } from '@/logic/swap';
import { addSuggested } from '@/storage/actions/suggestions';
import { choicesChanged, choicesFor, listClosed, type ListKey } from '@/storage/slices/listChoices';
import { useAppDispatch, useAppSelector, useAppStore } from './useStore';
import { useWhileFocused } from './useWhileFocused';

/** The person's swaps and ticks on a check-in's list. */
export const useListChoices = (key: ListKey) => useAppSelector((state) => choicesFor(state.listChoices, key));

export function useListActions({ id, level, date }: CheckInRef) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const choices = () => choicesFor(store.getState().listChoices, { id, level });
  const change = (changes: Partial<ListChoices>, awaited?: { place: number; outId: string }) =>
    void dispatch(choicesChanged({ id, level, choices: { ...choices(), ...changes }, awaited }));

  // Back without a new activity: one that is made later, somewhere else, is not meant for this list.
  useWhileFocused(() => {
    if (store.getState().listChoices?.awaited) change({});
  });

  return {
    toggle: (activityId: string) => change({ unticked: toggled(choices().unticked, activityId) }),
    doAgain: (activityId: string) =>
      change({
        again: [...choices().again, activityId],
        unticked: choices().unticked.filter((other) => other !== activityId),
      }),
    swap: (row: ListRow, { activity, lastPlanned }: SwapOption) =>
      change(withSwap(choices(), row.activity.id, { place: row.place, id: activity.id, lastPlanned })),
    swapForNew: (row: ListRow) => change({}, { place: row.place, outId: row.activity.id }),
    add: (activities: readonly Activity[]) => dispatch(addSuggested(date, activities, choices().again)),
    close: () => dispatch(listClosed()),
  };
}
