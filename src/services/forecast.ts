import type { WeatherSource } from './weatherSource';
import { weatherStandIn } from './weatherStandIn';

/** The network client loads with the first forecast, so someone who keeps location off never loads it. */
export async function chosenWeatherSource(): Promise<WeatherSource> {
  const standIn = process.env.EXPO_PUBLIC_WEATHER_STAND_IN;
  return standIn ? weatherStandIn(standIn) : (await import('./metNorway')).metNorway;
}
