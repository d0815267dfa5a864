import { useMemo, useState } from 'react';

import type { CheckIn, Conditions } from '@/data/model';
import { rangeStart, recordsBetween } from '@/logic/days';
import { toggled } from '@/logic/order';
import { isSameList, leftOutByWeather, RATING_DAYS, suggestActivities } from '@/logic/suggestions';
import { weatherCauses } from '@/logic/weather';
import { addSuggested } from '@/storage/actions/plan';
import { useAppSelector, useAppDispatch, useAppStore } from './useStore';
import { useForecast } from './useWeather';

const causesOf = (conditions: Conditions | null) => conditions && weatherCauses(conditions);
const penaltyOf = (conditions: Conditions | null) => causesOf(conditions)?.join() ?? '';

/**
 * The ticked list for a check-in. It is ranked by the history and the weather as they stood when it opened,
 * so that no row moves under a finger. Newer weather changes the badges, and the order only on `update`.
 */
export function useSuggestions({ level, date: today }: CheckIn) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const activities = useAppSelector((state) => state.activities);
  const { forecast, conditions } = useForecast();
  const [items] = useState(() => recordsBetween(store.getState().items, rangeStart(today, RATING_DAYS), today));
  const [weather, setWeather] = useState(conditions);
  const [unticked, setUnticked] = useState<string[]>([]);

  const { input, list, leftOut } = useMemo(() => {
    const input = { activities, items, level, today, weather };
    const list = suggestActivities(input);
    return { input, list, leftOut: penaltyOf(weather) ? leftOutByWeather(input, list) : [] };
  }, [activities, items, level, today, weather]);

  const turned = penaltyOf(conditions) !== penaltyOf(weather);
  const outdated = turned && !isSameList(list, suggestActivities({ ...input, weather: conditions }));
  // Weather that moves no row is taken at once, which keeps the scores true.
  if (turned && !outdated) setWeather(conditions);
  const ticked = list.filter(({ activity }) => !unticked.includes(activity.id));

  return {
    activities,
    list,
    ticked,
    leftOut,
    outdated,
    hasForecast: forecast !== null,
    /** The causes that the scores were worked out with. */
    scoredCauses: causesOf(weather) ?? [],
    /** The causes right now, or null with no fresh forecast. */
    liveCauses: causesOf(conditions),
    update: () => setWeather(conditions),
    toggle: (id: string) => setUnticked((before) => toggled(before, id)),
    addToToday: () =>
      dispatch(
        addSuggested(
          today,
          ticked.map(({ activity }) => activity),
        ),
      ),
  };
}
