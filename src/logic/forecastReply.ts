import type { HourlyForecast, WeatherCache } from '@/data/model';
import { conditionsAt, HOURS_KEPT } from './forecast';

// Any key can be absent and any value of the wrong type.
interface Entry {
  time?: unknown;
  data?: {
    instant?: { details?: { air_temperature?: unknown; wind_speed?: unknown } };
    next_1_hours?: { summary?: { symbol_code?: unknown }; details?: { precipitation_amount?: unknown } };
  };
}

const startOf = (entry: Entry | null) => (typeof entry?.time === 'string' ? Date.parse(entry.time) : NaN);

function readHour(entry: Entry | null): HourlyForecast | null {
  const start = startOf(entry);
  const tempC = entry?.data?.instant?.details?.air_temperature;
  const windMs = entry?.data?.instant?.details?.wind_speed;
  const symbol = entry?.data?.next_1_hours?.summary?.symbol_code;
  const precipMm = entry?.data?.next_1_hours?.details?.precipitation_amount;
  if (Number.isNaN(start) || typeof symbol !== 'string') return null;
  if (typeof tempC !== 'number' || typeof windMs !== 'number' || typeof precipMm !== 'number') return null;
  return { time: new Date(start).toISOString(), tempC, windMs, symbol, precipMm };
}

/** Reads a MET Norway Locationforecast reply. Null when it does not fully describe the coming hour. */
export function readForecastReply(reply: unknown, now: number): Pick<WeatherCache, 'current' | 'hourly'> | null {
  const series = (reply as { properties?: { timeseries?: unknown } } | null)?.properties?.timeseries;
  if (!Array.isArray(series)) return null;
  const entries: (Entry | null)[] = series;

  const index = Math.max(
    0,
    entries.findLastIndex((entry) => startOf(entry) <= now),
  );
  if (!readHour(entries[index] ?? null)) return null;
  const hourly = entries.slice(index, index + HOURS_KEPT).flatMap((entry) => readHour(entry) ?? []);
  const current = conditionsAt(hourly, now);
  return current && { current, hourly };
}
