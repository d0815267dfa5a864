import type { WeatherCache } from '@/data/model';

export interface WeatherSource {
  get(lat: number, lon: number): Promise<WeatherCache>;
}

/** The provider asked us to back off. */
export class ForecastRefused extends Error {}
