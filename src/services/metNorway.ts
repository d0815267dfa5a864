import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';

import { APP_VERSION } from '@/data/about';
import { cacheTimes } from '@/logic/forecast';
import { readForecastReply } from '@/logic/forecastReply';
import { joined } from '@/logic/words';
import { now } from './clock';
import { ForecastRefused, type WeatherSource } from './weatherSource';

const ENDPOINT = 'https://api.met.no/weatherapi/locationforecast/2.0/compact';
const TIMEOUT_MS = 8000;
const REFUSALS = [403, 429];

/**
 * The provider refuses a phone's generic agent. In a browser, any header would bring a preflight that fails.
 * The address holds the coordinates, so no cache may keep it. On iOS, plugins/withDataOnDevice.js sees to that.
 */
function platformOptions(): AxiosRequestConfig {
  if (Platform.OS === 'web') return { adapter: 'fetch', fetchOptions: { cache: 'no-store' } };
  const agent = joined([`MoodBasedDayPlanner/${APP_VERSION}`, process.env.EXPO_PUBLIC_WEATHER_CONTACT], ' ');
  return { headers: { 'User-Agent': agent, 'Cache-Control': 'no-store' } };
}

async function request(lat: number, lon: number): Promise<unknown> {
  // On a phone, axios's own timeout does not cover every stage of connecting.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const reply = await axios.get<unknown>(ENDPOINT, {
      params: { lat: lat.toFixed(2), lon: lon.toFixed(2) },
      ...platformOptions(),
      timeout: TIMEOUT_MS,
      signal: controller.signal,
      withCredentials: false,
    });
    return reply.data;
  } catch (error) {
    throw isAxiosError(error) && REFUSALS.includes(error.response?.status ?? 0) ? new ForecastRefused() : error;
  } finally {
    clearTimeout(timer);
  }
}

export const metNorway: WeatherSource = {
  async get(lat, lon) {
    const reply = await request(lat, lon);
    const fetchedAt = now();
    const forecast = readForecastReply(reply, fetchedAt);
    if (!forecast) throw new Error('The reply holds no forecast for this hour.');
    return { lat, lon, ...cacheTimes(fetchedAt), ...forecast };
  },
};
