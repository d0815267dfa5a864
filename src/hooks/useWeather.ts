import { useSyncExternalStore } from 'react';
import { lruMemoize } from 'reselect';

import type { WeatherCache } from '@/data/model';
import type { LocalTime } from '@/logic/days';
import { HOURS_SHOWN, hoursAhead } from '@/logic/forecast';
import { outlookAt } from '@/logic/outlook';
import { outdoorBadge } from '@/logic/weatherWords';
import { currentMinute, getLocalTime, now, watchClock } from '@/services/clock';
import { askForWeather, providerWaitEnd, refreshForecast } from '@/storage/actions/weather';
import { useSetting } from './useSettings';
import { useAppDispatch, useAppSelector } from './useStore';
import { useWhileFocused } from './useWhileFocused';

/** Keeps the forecast fresh while the screen is open, so that the suggestions never wait for it. */
export function useRefreshForecast() {
  const dispatch = useAppDispatch();
  useWhileFocused(() => {
    const refresh = () => dispatch(refreshForecast());
    refresh();
    return watchClock(refresh);
  });
}

export const useForecast = () => useAppSelector((state) => state.weather);

/** Worked out once a minute for all screens, and the same object for as long as it says the same. */
const outlookFor = lruMemoize(
  (forecast: WeatherCache | null, localTime: LocalTime, _minute: number) => outlookAt(forecast, now(), localTime),
  { resultEqualityCheck: (a, b) => JSON.stringify(a) === JSON.stringify(b) },
);

/** What the forecast says about this moment and the rest of today. Null without a valid one. */
export function useOutlook() {
  const forecast = useForecast();
  return useSyncExternalStore(watchClock, () => outlookFor(forecast, getLocalTime(), currentMinute()));
}

export function useOutdoorBadge() {
  return outdoorBadge(useOutlook(), useSetting('unit'));
}

export function useHoursAhead({ hourly }: WeatherCache) {
  return hoursAhead(hourly, useSyncExternalStore(watchClock, currentMinute)).slice(0, HOURS_SHOWN);
}

export type ForecastStatus = 'unasked' | 'off' | 'loading' | 'offline' | 'noPosition' | 'refused';

/** Why there is no valid forecast, and the ways to get one. */
export function useForecastStatus() {
  const dispatch = useAppDispatch();
  const refusedAt = useAppSelector((state) => state.device.forecastRefusedAt);
  const waitEnd = useSyncExternalStore(watchClock, () => providerWaitEnd(refusedAt));
  const status = useAppSelector(({ settings, forecastCall: { id, failure } }): ForecastStatus => {
    if (!settings.locationAsked) return 'unasked';
    if (!settings.locationEnabled) return 'off';
    if (waitEnd !== null) return 'refused';
    return failure && id === null ? failure.cause : 'loading';
  });
  return {
    status,
    waitEnd,
    ask: () => dispatch(askForWeather()),
    refresh: () => dispatch(refreshForecast({ tapped: true })),
  };
}
