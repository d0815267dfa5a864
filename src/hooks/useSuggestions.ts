import { useState } from 'react';

import type { Activity, CheckInRef, Day } from '@/data/model';
import { rangeStart } from '@/logic/days';
import { itemsToLighten } from '@/logic/lighten';
import { penaltyOf } from '@/logic/outlook';
import { itemsBetween } from '@/logic/repeats';
import { isSameList, listRows, type ListChoices } from '@/logic/suggestionList';
import { leftOutByWeather, rankActivities, RATING_DAYS, type Suggestion } from '@/logic/suggestions';
import { leftOutLine } from '@/logic/suggestionWords';
import { swapOptions } from '@/logic/swap';
import { listed } from '@/logic/words';
import { planChanged } from '@/storage/slices/items';
import { undoable } from '@/storage/undo';
import { useDayItems, useRepeats } from './useSchedule';
import { useAppDispatch, useAppSelector, useAppStore } from './useStore';
import { useOutlook } from './useWeather';

/**
 * The list for a check-in. It is ranked by the history and the weather as they stood when it opened, so that no row
 * moves under a finger. Newer weather changes the badges, and the order only on `update`.
 */
export function useSuggestions({ level, date: today }: CheckInRef, { swaps, swappedOut }: ListChoices) {
  const store = useAppStore();
  const activities = useAppSelector((state) => state.activities);
  const fetching = useAppSelector((state) => state.forecastCall.id !== null);
  const outlook = useOutlook();
  const [items] = useState(() => itemsBetween(store.getState(), rangeStart(today, RATING_DAYS), today));
  const [scoredWith, setScoredWith] = useState(outlook);

  const input = { activities, items, level, today, weather: scoredWith?.conditions ?? null };
  const ranked = rankActivities(input);
  const rows = listRows(ranked, level, swaps, swappedOut);
  const isShown = ({ id }: Activity) => rows.some(({ activity }) => activity.id === id);

  const turned = penaltyOf(outlook) !== penaltyOf(scoredWith);
  const outdated =
    turned &&
    !isSameList(
      rows,
      listRows(rankActivities({ ...input, weather: outlook?.conditions ?? null }), level, swaps, swappedOut),
    );
  // Weather that moves no row is taken at once, which keeps the scores true.
  if (turned && !outdated) setScoredWith(outlook);
  const news = outlook
    ? 'The latest weather changes this list.'
    : !fetching && 'This list used a forecast that is now out of date.';

  return {
    activities,
    rows,
    others: ranked.filter(({ activity }) => !isShown(activity)),
    leftOut: leftOutLine(
      leftOutByWeather(input).filter((activity) => !isShown(activity)),
      outlook,
    ),
    /** Why the list should be updated, if it should. */
    updateOffer: outdated && news,
    /** The causes that the scores were worked out with. */
    scoredCauses: scoredWith?.causes ?? [],
    update: () => setScoredWith(outlook),
  };
}

export function useSwapOptions(others: readonly Suggestion[], today: Day) {
  const items = useAppSelector((state) => state.items);
  return swapOptions(others, { items, repeats: useRepeats() }, today);
}

export function useLighten({ level, date }: CheckInRef) {
  const dispatch = useAppDispatch();
  const activities = useAppSelector((state) => state.activities);
  const items = itemsToLighten(useDayItems(date), activities, level);
  return {
    names: listed(items.map(({ nameSnapshot }) => nameSnapshot)),
    lighten: () =>
      dispatch(undoable(`${items.length} taken off today`, () => dispatch(planChanged({ remove: items })))),
  };
}
