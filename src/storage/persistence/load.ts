import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlannerData } from '@/data/model';
import { finishErasing, ownKeys } from './erase';
import { formatVersion, MIGRATIONS } from './migrations';
import { CLEARING_KEY, FORMAT_KEY, fromRows, rowKind, SET_ASIDE_PREFIX, WEATHER_KEY, type Rows } from './rows';

export class NewerFormat extends Error {}

export interface Loaded {
  data: PlannerData;
  /** What storage holds now, so that only changes are written. */
  rows: Rows;
  /** Plain names of the rows that were set aside. */
  unreadable: string[];
}

type Texts = Map<string, string>;

/** Throws if a newer attempt has taken over. A slow load that wakes up late must change nothing. */
type Checkpoint = () => void;

async function readTexts(keys: string[]): Promise<Texts> {
  const texts: Texts = new Map(keys.length > 0 ? ((await AsyncStorage.multiGet(keys)) as [string, string][]) : []);
  // A listed key that gives no text is a failed read, not an empty row.
  if (keys.some((key) => typeof texts.get(key) !== 'string')) throw new Error('A stored row could not be read.');
  return texts;
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Brings the texts up to the current format, one version at a time, each version's number written last. */
async function migrate(texts: Texts, version: number, checkpoint: Checkpoint) {
  for (const [index, migration] of MIGRATIONS.slice(version - 1).entries()) {
    const changes = new Map([...migration(texts), [FORMAT_KEY, String(version + index + 1)]]);
    for (const [key, text] of changes) {
      checkpoint();
      await AsyncStorage.setItem(key, text);
      texts.set(key, text);
    }
  }
}

/** Moves a damaged row to a key of its own, never over an earlier copy. */
async function setAside(key: string, text: string, texts: Texts, checkpoint: Checkpoint) {
  const copyKey = (copy: number) => `${SET_ASIDE_PREFIX}${copy}:${key}`;
  let copy = 1;
  while ((texts.get(copyKey(copy)) ?? text) !== text) copy += 1;
  checkpoint();
  await AsyncStorage.setItem(copyKey(copy), text);
  checkpoint();
  await AsyncStorage.removeItem(key);
}

export async function load(checkpoint: Checkpoint, erase = false): Promise<Loaded> {
  let keys = await ownKeys();
  if (erase || keys.includes(CLEARING_KEY)) {
    checkpoint();
    await finishErasing(keys);
    keys = [];
  }
  const texts = await readTexts(keys);

  const stated = parse(texts.get(FORMAT_KEY) ?? '');
  const version = typeof stated === 'number' && Number.isInteger(stated) && stated > 0 ? stated : undefined;
  if (version && version > formatVersion()) throw new NewerFormat();
  // Migrations are safe to repeat, so data that has lost its version goes through all of them.
  if (texts.size > 0) await migrate(texts, version ?? 1, checkpoint);

  const rows: Rows = new Map(version ? [[FORMAT_KEY, formatVersion()]] : []);
  const unreadable: string[] = [];
  for (const [key, text] of texts) {
    const kind = rowKind(key);
    if (!kind) continue;
    const value = parse(text);
    // Frozen rows spare Immer a walk through years of records on the first change.
    if (kind.shape(value)) rows.set(key, Object.freeze(value));
    // A forecast is only a cache, and a copy would keep its coordinates after location is switched off.
    else if (key === WEATHER_KEY) rows.set(key, null);
    else {
      await setAside(key, text, texts, checkpoint);
      unreadable.push(kind.title());
    }
  }
  return { data: madeConsistent(fromRows(rows)), rows, unreadable };
}

/** Mends what a stop between two rows, or a lost settings row, can leave behind. */
function madeConsistent(data: PlannerData): PlannerData {
  const { settings, activities, items, checkIns } = data;
  const used = activities.length > 0 || Object.keys({ ...items, ...checkIns }).length > 0;
  return {
    ...data,
    settings: used && !settings.onboardingDone ? { ...settings, onboardingDone: true } : settings,
    weather: settings.locationEnabled ? data.weather : null,
  };
}
