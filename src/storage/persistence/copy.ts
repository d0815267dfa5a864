import { FIRST_LAUNCH } from '@/data/defaults';
import type { PlannerData } from '@/data/model';
import { FORMAT_KEY, PREFIX } from './keys';
import { formatVersion } from './migrations';
import { eachWithProgress, type OnProgress } from './progress';
import { readData } from './readData';
import { rowText, rowTitles, toRows } from './rows';
import { parseJson } from './salvage';

const COPY_MARK = 'mood-based-day-planner';

export const NOT_A_COPY = 'That is a picture or another kind of file, not a copy from this planner.';
const CUT_SHORT = 'That file is cut short or damaged. Try sending or saving it again.';

/** A file that cannot be restored. Its message names the cause, for the person. */
export class BadCopy extends Error {}

// Plain ASCII comes through any mail program or editor unharmed, whatever encoding that saves in.
const asAscii = (json: string) =>
  json.replace(/[\u0080-\uFFFF]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** The text of a copy: the stored rows, without what belongs to this device alone. */
export async function writeCopy(data: PlannerData, savedAt: string, onProgress: OnProgress): Promise<string> {
  const rows = toRows({ ...data, weather: null, device: FIRST_LAUNCH.device });
  rows.set(`${PREFIX}settings`, { ...data.settings, locationEnabled: undefined, locationAsked: undefined });
  const lines: string[] = [];
  await eachWithProgress([...rows], onProgress, ([key, value]) =>
    lines.push(asAscii(`${JSON.stringify(key.slice(PREFIX.length))}:${JSON.stringify(value)}`)),
  );
  return `{"app":"${COPY_MARK}","format":${formatVersion()},"savedAt":"${savedAt}","rows":{\n${lines.join(',\n')}\n}}\n`;
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function parseCopy(file: string) {
  // Trimming also takes off a byte order mark.
  const text = file.trim();
  if (text === '') throw new BadCopy('That file is empty.');
  const copy = parseJson(text);
  if (copy === undefined && !text.startsWith('{')) throw new BadCopy(NOT_A_COPY);
  if (copy !== undefined && (!isObject(copy) || copy.app !== COPY_MARK)) {
    throw new BadCopy('That file holds another app’s data, not a copy from this planner.');
  }
  if (!copy || !Number.isInteger(copy.format)) throw new BadCopy(CUT_SHORT);
  if (Number(copy.format) > formatVersion()) {
    throw new BadCopy('That copy was saved by a newer version. Update the app, then try again.');
  }
  if (!isObject(copy.rows)) throw new BadCopy(CUT_SHORT);
  return { format: String(copy.format), savedAt: Date.parse(String(copy.savedAt)), rows: copy.rows };
}

export interface Copy {
  data: PlannerData;
  /** NaN if the file does not say. */
  savedAt: number;
  /** The parts of the file that were damaged, in the person's words. */
  damaged: string;
}

/** Reads a copy as stored data is read. Consent to use the location, and the forecast, stay as they are in `current`. */
export function readCopy(file: string, current: PlannerData): Copy {
  const { format, savedAt, rows } = parseCopy(file);
  const { locationEnabled, locationAsked } = current.settings;
  rows.settings = { ...(isObject(rows.settings) ? rows.settings : null), locationEnabled, locationAsked };
  const texts = new Map(Object.entries(rows).map(([name, value]) => [PREFIX + name, rowText(value)]));
  const { data } = readData(texts.set(FORMAT_KEY, format));
  const setAside = Object.keys(data.setAside);
  const dismissedDamage = setAside.filter((key) => texts.has(key));
  return {
    data: { ...data, weather: current.weather, device: { ...current.device, dismissedDamage } },
    savedAt,
    damaged: rowTitles(setAside.filter((key) => !texts.has(key))),
  };
}
