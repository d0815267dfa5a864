import type { HourlyForecast, WeatherCache } from '@/data/model';
import { FORECAST_HOURS, HOUR_MS, rainInNextHour } from './weather';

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
  const symbol = entry?.data?.next_1_hours?.summary?.symbol_code;
  const precipMm = entry?.data?.next_1_hours?.details?.precipitation_amount;
  if (Number.isNaN(start) || typeof tempC !== 'number' || typeof symbol !== 'string' || typeof precipMm !== 'number') {
    return null;
  }
  return { time: new Date(start).toISOString(), tempC, symbol, precipMm };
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
  const entry = entries[index] ?? null;
  const hour = readHour(entry);
  const windMs = entry?.data?.instant?.details?.wind_speed;
  const age = now - startOf(entry);
  if (!hour || typeof windMs !== 'number' || age > HOUR_MS || age <= -HOUR_MS) return null;

  const hourly = entries.slice(index, index + FORECAST_HOURS).flatMap((next) => readHour(next) ?? []);
  const precipNextHourMm = rainInNextHour(hourly, now);
  if (precipNextHourMm === null) return null;
  return { current: { tempC: hour.tempC, windMs, symbol: hour.symbol, precipNextHourMm }, hourly };
}
