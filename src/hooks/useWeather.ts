import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { rainAhead } from '@/logic/weather';
import { now, watchClock } from '@/services/clock';
import { askForWeather, refreshForecast } from '@/storage/actions/weather';
import { useAppSelector, useAppDispatch } from './useStore';

/** Keeps the forecast fresh while the screen is open, so that the suggestions never wait for it. */
export function useForecastAhead() {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const refresh = () => dispatch(refreshForecast());
      refresh();
      return watchClock(refresh);
    }, [dispatch]),
  );
}

/** The last forecast, and the conditions that it gives for this moment. */
export function useForecast() {
  const forecast = useAppSelector((state) => state.weather);
  const rain = useSyncExternalStore(watchClock, () => rainAhead(forecast, now()));
  return { forecast, conditions: forecast && rain !== null ? { ...forecast.current, precipNextHourMm: rain } : null };
}

export type WeatherStatus = 'unasked' | 'off' | 'loading' | 'unavailable';

/** Why there is no forecast to show, and the ways to get one. */
export function useWeatherAccess() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(({ settings, forecastCall }): WeatherStatus => {
    if (!settings.locationAsked) return 'unasked';
    if (!settings.locationEnabled) return 'off';
    return forecastCall.failure && forecastCall.id === null ? 'unavailable' : 'loading';
  });
  return {
    status,
    ask: () => dispatch(askForWeather()),
    refresh: () => dispatch(refreshForecast({ tapped: true })),
  };
}
