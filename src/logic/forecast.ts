import type { HourlyForecast, WeatherCache } from '@/data/model';
import { rounded } from './numbers';

export const HOUR_MS = 60 * 60 * 1000;
/** Enough to reach the next midnight from any moment at which the forecast is valid. */
export const HOURS_KEPT = 27;
export const HOURS_SHOWN = 12;

export const startOfHour = ({ time }: HourlyForecast) => Date.parse(time);

/** The hour that covers this moment, and those after it. */
export const hoursAhead = (hourly: readonly HourlyForecast[], now: number) =>
  hourly.filter((hour) => startOfHour(hour) + HOUR_MS > now);

/** What the hours say about one moment. Null if they do not fully describe the 60 minutes from it. */
export function conditionsAt(hourly: readonly HourlyForecast[], now: number): WeatherCache['current'] | null {
  const [hour, next] = hoursAhead(hourly, now);
  if (!hour) return null;
  const { tempC, windMs, symbol, precipMm } = hour;
  const gone = (now - startOfHour(hour)) / HOUR_MS;
  // A series may begin within the coming hour, but a gap in the middle of one is missing data.
  if (gone < 0 && (gone <= -1 || hour !== hourly[0])) return null;
  if (gone <= 0) return { tempC, windMs, symbol, precipNextHourMm: precipMm };
  if (!next || startOfHour(next) !== startOfHour(hour) + HOUR_MS) return null;
  return { tempC, windMs, symbol, precipNextHourMm: rounded((1 - gone) * precipMm + gone * next.precipMm, 2) };
}

export const cacheTimes = (now: number) => ({
  fetchedAt: new Date(now).toISOString(),
  expiresAt: new Date(now + HOUR_MS).toISOString(),
});

/** A forecast fetched "in the future" means that the clock was set back, so its age is unknown. */
export const isFresh = (forecast: WeatherCache, now: number) =>
  Date.parse(forecast.fetchedAt) <= now && now < Date.parse(forecast.expiresAt);
