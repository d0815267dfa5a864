import type { Conditions, HourlyForecast, WeatherCache } from '@/data/model';

export type WeatherCause = 'rain' | 'cold' | 'heat' | 'wind';

export const HOUR_MS = 60 * 60 * 1000;
export const FORECAST_HOURS = 12;

/** Why it is no time to be outdoors. Empty when the weather is suitable. */
export function weatherCauses({ tempC, windMs, precipNextHourMm }: Conditions): WeatherCause[] {
  const causes: WeatherCause[] = [];
  if (precipNextHourMm >= 0.5) causes.push('rain');
  if (tempC < 5) causes.push('cold');
  if (tempC > 35) causes.push('heat');
  if (windMs > 10) causes.push('wind');
  return causes;
}

export const twoDecimals = (value: number) => Math.round(value * 100) / 100;

/** Rain in the 60 minutes from `now`, which straddle two forecast hours. Null if either is missing. */
export function rainInNextHour(hourly: readonly HourlyForecast[], now: number): number | null {
  const hour = hourly.findLast(({ time }) => Date.parse(time) <= now) ?? hourly[0];
  if (!hour) return null;
  const start = Date.parse(hour.time);
  const gone = (now - start) / HOUR_MS;
  if (gone <= 0) return hour.precipMm;
  const next = hourly.find(({ time }) => Date.parse(time) === start + HOUR_MS);
  return next ? twoDecimals((1 - gone) * hour.precipMm + gone * next.precipMm) : null;
}

export const cacheTimes = (now: number) => ({
  fetchedAt: new Date(now).toISOString(),
  expiresAt: new Date(now + HOUR_MS).toISOString(),
});

/** A forecast fetched "in the future" means that the clock was set back, so its age is unknown. */
export const isFresh = (cache: WeatherCache, now: number) =>
  Date.parse(cache.fetchedAt) <= now && now < Date.parse(cache.expiresAt);

/** The rain to plan by at this moment. Null with no forecast, or an expired one. */
export function rainAhead(cache: WeatherCache | null, now: number): number | null {
  if (!cache || !isFresh(cache, now)) return null;
  return rainInNextHour(cache.hourly, now) ?? cache.current.precipNextHourMm;
}
