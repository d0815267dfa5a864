import type { PlannerData } from '@/data/model';
import { hasRecords } from '@/logic/plannerData';
import { damagedKeyOf, FORMAT_KEY, freeSetAsideKey } from './keys';
import { migrated } from './migrations';
import { fromRows, rowKind, type Rows, type Texts } from './rows';

export interface Loaded {
  data: PlannerData;
  /** What storage holds now, so that only changes are written. A row with no value has to be written again. */
  stored: Map<string, { value: unknown; size: number }>;
}

/** Mends what a stop between two rows, or a lost settings row, can leave behind. */
function madeConsistent(data: PlannerData): PlannerData {
  const { settings } = data;
  return {
    ...data,
    settings: hasRecords(data) && !settings.onboardingDone ? { ...settings, onboardingDone: true } : settings,
    weather: settings.locationEnabled ? data.weather : null,
  };
}

/** Migrates and checks texts, from storage and from a copy alike. */
export function readData(original: Texts): Loaded {
  const texts = migrated(original);
  const rows: Rows = new Map();
  const stored: Loaded['stored'] = new Map();
  const version = original.get(FORMAT_KEY);
  if (version !== undefined) stored.set(FORMAT_KEY, { value: Number(version), size: version.length });

  for (const [key, text] of texts) {
    const kind = rowKind(key);
    if (!kind && !damagedKeyOf(key)) continue;
    const { value, whole } = kind?.read(text) ?? { value: text, whole: true };
    // Frozen rows spare Immer a walk through years of records on the first change.
    if (value !== undefined) rows.set(key, Object.freeze(value));
    if (!whole && kind?.title) rows.set(freeSetAsideKey(key, text, texts), text);
    const before = original.get(key);
    if (before !== undefined)
      stored.set(key, { value: whole && text === before ? value : undefined, size: before.length });
  }
  return { data: madeConsistent(fromRows(rows)), stored };
}
