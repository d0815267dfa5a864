import { cacheTimes, HOUR_MS, HOURS_KEPT } from '@/logic/forecast';
import { now } from '@/services/clock';
import type { WeatherSource } from '@/services/weatherSource';

const DELAY_MS = 5000;
const FINE = { tempC: 22, windMs: 3, precipNextHourMm: 0, symbol: 'clearsky_day' };
const RAIN = { ...FINE, tempC: 16, precipNextHourMm: 2, symbol: 'rain' };

const SAMPLES = new Map([
  ['fine', FINE],
  ['rain', RAIN],
  ['cold', { ...FINE, tempC: 2 }],
  ['heat', { ...FINE, tempC: 39 }],
  ['wind', { ...FINE, windMs: 14 }],
  ['delay', RAIN],
]);

/** Sample weather. `delay` gives rain after five seconds; `error`, like any unknown kind, fails. */
const weatherStandIn = (kind: string): WeatherSource => ({
  async get(lat, lon) {
    const current = SAMPLES.get(kind);
    if (!current) throw new Error('The sample weather is set to fail.');
    if (kind === 'delay') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    const fetchedAt = now();
    const hourly = Array.from({ length: HOURS_KEPT }, (_, index) => ({
      time: new Date((Math.floor(fetchedAt / HOUR_MS) + index) * HOUR_MS).toISOString(),
      tempC: current.tempC,
      windMs: current.windMs,
      symbol: current.symbol,
      precipMm: current.precipNextHourMm,
    }));
    return { lat, lon, ...cacheTimes(fetchedAt), current, hourly, sample: true };
  },
});

/** Takes the place of src/services/forecast when the variable is set. See metro.config.js. */
export const loadWeatherSource = async () => weatherStandIn(process.env.EXPO_PUBLIC_WEATHER_STAND_IN ?? '');
