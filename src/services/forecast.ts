import { metNorway } from './metNorway';
import type { WeatherSource } from './weatherSource';
import { weatherStandIn } from './weatherStandIn';

export function chosenWeatherSource(): WeatherSource {
  const standIn = process.env.EXPO_PUBLIC_WEATHER_STAND_IN;
  return standIn ? weatherStandIn(standIn) : metNorway;
}
