import type { WeatherSource } from './weatherSource';

/** The network client loads with the first forecast, so someone who keeps location off never loads it. */
export const loadWeatherSource = async (): Promise<WeatherSource> => (await import('./metNorway')).metNorway;
