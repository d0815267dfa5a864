import { FIRST_LAUNCH } from '@/data/defaults';
import type { Settings, WeatherCache } from '@/data/model';
import { damagedKeyOf, freeSetAsideKey, PREFIX } from './keys';
import { rowKind, type Texts } from './rows';
import { parseJson } from './salvage';

const WEATHER_KEY = `${PREFIX}weather`;
const DEVICE_KEY = `${PREFIX}device`;

type Stored = { id: string; sortOrder?: number };

/** The lost records are the older ones, so they go first. Their places in a list follow those already taken. */
function withLostRecords(kept: Stored[], lost: Stored[]): Stored[] {
  const ids = new Set(kept.map(({ id }) => id));
  const taken = kept.reduce((next, { sortOrder = 0 }) => Math.max(next, sortOrder + 1), 0);
  const missing = lost
    .filter(({ id }) => !ids.has(id))
    .map((each) => (each.sortOrder === undefined ? each : { ...each, sortOrder: each.sortOrder + taken }));
  return [...missing, ...kept];
}

/** A setting chosen since then stands. Consent to use the location is never brought back. */
function withLostSettings(kept: Settings, lost: Settings): Settings {
  const chosen = Object.entries(kept).filter(
    ([name, value]) => value !== FIRST_LAUNCH.settings[name as keyof Settings],
  );
  return { ...lost, locationEnabled: false, locationAsked: false, ...Object.fromEntries(chosen) };
}

/** Format 1 set a whole row aside for one bad record. This brings its good records back. */
function recoverSetAside(texts: Texts): Map<string, string> {
  const changes = new Map<string, string>();
  for (const [asideKey, asideText] of texts) {
    const key = damagedKeyOf(asideKey);
    const kind = key && rowKind(key);
    // Only format 2 lists a set-aside row as dismissed, and it keeps the good records in their own row.
    if (!kind || texts.get(DEVICE_KEY)?.includes(asideKey)) continue;
    const text = changes.get(key) ?? texts.get(key) ?? '';
    const kept = kind.read(text);
    if (text && !kept.whole) changes.set(freeSetAsideKey(key, text, texts), text);
    const lost = kind.read(asideText).value;
    const merged =
      kind.slice === 'settings'
        ? withLostSettings(kept.value as Settings, lost as Settings)
        : Array.isArray(lost) && withLostRecords(kept.value as Stored[], lost);
    if (merged) changes.set(key, JSON.stringify(merged));
  }
  return changes;
}

export function toFormat2(texts: Texts): Texts {
  const changes = recoverSetAside(texts);
  // Format 1 kept the wind of the current hour alone.
  const forecast = parseJson(texts.get(WEATHER_KEY) ?? '') as Partial<WeatherCache> | null | undefined;
  if (Array.isArray(forecast?.hourly)) {
    const hourly = forecast.hourly.map((hour: object) => ({ windMs: forecast.current?.windMs, ...hour }));
    changes.set(WEATHER_KEY, JSON.stringify({ ...forecast, hourly }));
  }
  return changes;
}
