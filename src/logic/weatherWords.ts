import type { Conditions, Day, TemperatureUnit, WeatherCache } from '@/data/model';
import { dayOf, shortDay, timeOf } from './days';
import { weatherCauses } from './weather';
import { capitalized, joined, listed } from './words';

interface Sky {
  label: string;
  emoji: string;
}

const DRY_SKIES = new Map<string, Sky & { night?: string }>([
  ['clearsky', { label: 'Clear', emoji: '☀️', night: '🌙' }],
  ['fair', { label: 'Mostly clear', emoji: '🌤️', night: '🌙' }],
  ['partlycloudy', { label: 'Partly cloudy', emoji: '⛅', night: '☁️' }],
  ['cloudy', { label: 'Cloudy', emoji: '☁️' }],
  ['fog', { label: 'Fog', emoji: '🌫️' }],
]);
// The provider spells two of its symbols "lightssleet…" and "lightssnow…".
const WET_SKY = /^(light|heavy)?s?(rain|sleet|snow)(showers)?(andthunder)?$/;

export function describeSky(symbol: string): Sky {
  const [base = '', light] = symbol.split('_');
  const dry = DRY_SKIES.get(base);
  if (dry) return { label: dry.label, emoji: (light === 'night' && dry.night) || dry.emoji };
  const wet = WET_SKY.exec(base);
  if (!wet) return { label: 'No description', emoji: '🌡️' };
  const [, strength, kind, showers, thunder] = wet;
  return {
    label: capitalized(joined([strength, kind, showers, thunder && 'and thunder'], ' ')),
    emoji: thunder ? '⛈️' : kind === 'rain' ? '🌧️' : '🌨️',
  };
}

export function temperature(tempC: number, unit: TemperatureUnit): string {
  const degrees = Math.round(unit === 'F' ? (tempC * 9) / 5 + 32 : tempC);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°${unit}`;
}

export function outdoorVerdict(conditions: Conditions | null): string {
  if (!conditions) return 'This forecast is out of date';
  const causes = weatherCauses(conditions);
  return causes.length > 0 ? `Not outdoor-friendly: ${listed(causes)}` : 'Outdoor-friendly';
}

export function updatedLine({ fetchedAt, sample }: WeatherCache, today: Day): string {
  const instant = Date.parse(fetchedAt);
  const day = dayOf(instant);
  return joined([sample && 'Sample weather.', 'Updated', day !== today && `${shortDay(day)},`, timeOf(instant)], ' ');
}
