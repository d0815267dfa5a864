import type { Day, TemperatureUnit, WeatherCache } from '@/data/model';
import { shortDay, type LocalTime } from './days';
import { rounded } from './numbers';
import type { Outlook } from './outlook';
import type { WeatherCause } from './weather';
import { capitalized, joined, listed } from './words';

function degrees(tempC: number, unit: TemperatureUnit): string {
  const whole = Math.round(unit === 'F' ? (tempC * 9) / 5 + 32 : tempC);
  return `${whole < 0 ? '−' : ''}${Math.abs(whole)}°`;
}

export const temperature = (tempC: number, unit: TemperatureUnit) => degrees(tempC, unit) + unit;

export const windSpeed = (windMs: number, unit: TemperatureUnit) =>
  unit === 'F' ? `${Math.round(windMs / 0.44704)} mph` : `${Math.round(windMs * 3.6)} km/h`;

export function rainfall(mm: number, unit: TemperatureUnit): string {
  if (unit === 'C') return `${mm} mm`;
  const inches = rounded(mm / 25.4, 2);
  return mm > 0 && inches === 0 ? 'under 0.01 in' : `${inches} in`;
}

export function outdoorVerdict(outlook: Outlook | null): string {
  if (!outlook) return 'This forecast is out of date';
  return outlook.causes.length > 0 ? `Not outdoor-friendly: ${listed(outlook.causes)}` : 'Outdoor-friendly';
}

const stormWords = ({ storm }: Outlook) => storm && (storm === 'now' ? 'storm now' : `storm from ${storm.from}`);
const worseWords = ({ worse }: Outlook) => worse && `${listed(worse.causes)} from ${worse.from}`;
export const betterWords = ({ betterFrom }: Outlook) => betterFrom && `Better from ${betterFrom}`;

/** What the verdict's four thresholds do not cover. It goes wherever the verdict does. */
export function outlookNotes(outlook: Outlook): string {
  const [storm, worse] = [stormWords(outlook), worseWords(outlook)];
  return joined(
    [
      storm && `Warning: thunder${storm}`,
      outlook.dark && 'Dark now',
      worse && capitalized(worse),
      betterWords(outlook),
    ],
    '. ',
  );
}

export interface OutdoorBadge {
  words: string;
  topic: WeatherCause | 'storm' | 'dark' | 'dry' | 'unknown';
  warning: boolean;
}

/** An outdoor row's badge: the temperature and the one thing that matters most. */
export function outdoorBadge(outlook: Outlook | null, unit: TemperatureUnit): OutdoorBadge {
  if (!outlook) return { words: 'weather unknown', topic: 'unknown', warning: false };
  const { conditions, causes, storm, dark, worse, falling } = outlook;
  const saying = (fact: string | null) => joined([degrees(conditions.tempC, unit), fact]);
  const [cause] = causes;
  if (cause) {
    const words = joined([saying(storm === 'now' ? stormWords(outlook) : listed(causes)), betterWords(outlook)], '. ');
    return { words, topic: storm === 'now' ? 'storm' : cause, warning: true };
  }
  if (storm) return { words: saying(stormWords(outlook)), topic: 'storm', warning: true };
  if (dark) return { words: 'Dark now', topic: 'dark', warning: false };
  if (worse?.causes[0]) return { words: saying(worseWords(outlook)), topic: worse.causes[0], warning: false };
  return { words: saying(falling ? `light ${falling}` : 'dry'), topic: falling ?? 'dry', warning: false };
}

export function updatedLine({ fetchedAt, sample }: WeatherCache, today: Day, localTime: LocalTime): string {
  const { day, time } = localTime(Date.parse(fetchedAt));
  return joined([sample && 'Sample weather.', 'Updated', day !== today && `${shortDay(day)},`, time], ' ');
}
