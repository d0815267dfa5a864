import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { conditionsAt } from '@/logic/weather';
import { now, watchClock } from '@/services/clock';
import { askForWeather, refreshForecast } from '@/storage/actions/weather';
import { useMinute } from './useClock';
import { usePlanner, usePlannerDispatch } from './useStore';

/** Keeps the forecast fresh while the screen is open, so that the suggestions never wait for it. */
export function useForecastAhead() {
  const dispatch = usePlannerDispatch();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const refresh = () => dispatch(refreshForecast());
    refresh();
    return watchClock(refresh);
  }, [dispatch, focused]);
}

/** The last forecast, and the conditions that it gives for this moment. */
export function useForecast() {
  const forecast = usePlanner((state) => state.weather);
  useMinute();
  return { forecast, conditions: conditionsAt(forecast, now()) };
}

export type WeatherStatus = 'unasked' | 'off' | 'loading' | 'unavailable';

/** Why there is no forecast to show, and the ways to get one. */
export function useWeatherAccess() {
  const dispatch = usePlannerDispatch();
  const status = usePlanner(({ settings, forecastCall }): WeatherStatus => {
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
