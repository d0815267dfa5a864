import { capitalized, joined } from './words';

export type Precipitation = 'rain' | 'sleet' | 'snow';

interface Sky {
  label: string;
  emoji: string;
  falling?: Precipitation;
  thunder?: boolean;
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

/** Reads one of the provider's symbols. */
export function describeSky(symbol: string): Sky {
  const [base = '', light] = symbol.split('_');
  const dry = DRY_SKIES.get(base);
  if (dry) return { label: dry.label, emoji: (light === 'night' && dry.night) || dry.emoji };
  const wet = WET_SKY.exec(base);
  if (!wet) return { label: 'No description', emoji: '🌡️' };
  const [, strength, falling, showers, thunder] = wet;
  return {
    label: capitalized(joined([strength, falling, showers, thunder && 'and thunder'], ' ')),
    emoji: thunder ? '⛈️' : falling === 'rain' ? '🌧️' : '🌨️',
    falling: falling as Precipitation,
    thunder: Boolean(thunder),
  };
}
