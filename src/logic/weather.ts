import type { Conditions } from '@/data/model';
import type { Precipitation } from './sky';

export type WeatherCause = 'rain' | 'sleet' | 'snow' | 'cold' | 'heat' | 'wind';

/** Why it is no time to be outdoors. Empty when the conditions are suitable. */
export function weatherCauses(
  { tempC, windMs, precipNextHourMm }: Conditions,
  falling: Precipitation = 'rain',
): WeatherCause[] {
  const causes: WeatherCause[] = [];
  if (precipNextHourMm >= 0.5) causes.push(falling);
  if (tempC < 5) causes.push('cold');
  if (tempC > 35) causes.push('heat');
  if (windMs > 10) causes.push('wind');
  return causes;
}
