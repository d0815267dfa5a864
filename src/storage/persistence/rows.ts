import { FIRST_LAUNCH } from '@/data/defaults';
import type { ByMonth, PlannerData } from '@/data/model';
import { monthAndYear } from '@/logic/days';
import { damagedKeyOf, PREFIX } from './keys';
import { readFields, readList, readWhole, type Reading } from './salvage';
import {
  activityShape,
  checkInShape,
  deviceShape,
  itemShape,
  repeatShape,
  SETTINGS_FIELDS,
  weatherShape,
} from './shapes';

/** Stored values by key. */
export type Rows = Map<string, unknown>;

/** The same, as storage holds them. */
export type Texts = ReadonlyMap<string, string>;

interface RowKind {
  slice: keyof PlannerData;
  month?: string;
  read: (text: string) => Reading;
  /** What the person calls it. A row without one holds nothing of theirs, so a damaged one is simply dropped. */
  title?: string;
}

// In the order of writing. Items go first: if a delete is cut short, the activity is still there to delete again.
const MONTHLY = {
  items: { shapeFor: itemShape, title: 'Plans' },
  checkIns: { shapeFor: checkInShape, title: 'Check-ins' },
};
const SINGLE = {
  repeats: { read: (text) => readList(text, repeatShape), title: 'Your repeats' },
  activities: { read: (text) => readList(text, activityShape), title: 'Your activity library' },
  settings: { read: (text) => readFields(text, SETTINGS_FIELDS, FIRST_LAUNCH.settings), title: 'Your settings' },
  weather: { read: (text) => readWhole(text, weatherShape) },
  device: { read: (text) => readWhole(text, deviceShape) },
} satisfies Record<string, Omit<RowKind, 'slice'>>;

const slicesOf = <Table extends object>(table: Table) => Object.keys(table) as (keyof Table)[];

const ROW_KEY = new RegExp(
  `^${PREFIX}(?:(${slicesOf(SINGLE).join('|')})|(${slicesOf(MONTHLY).join('|')}):(\\d{4}-(?:0[1-9]|1[0-2])))$`,
);

/** What a key holds. Undefined for a key that is not a row of data. */
export function rowKind(key: string): RowKind | undefined {
  const match = ROW_KEY.exec(key);
  if (!match) return undefined;
  const month = match[3];
  if (!month) {
    const slice = match[1] as keyof typeof SINGLE;
    return { slice, ...SINGLE[slice] };
  }
  const slice = match[2] as keyof typeof MONTHLY;
  const { shapeFor, title } = MONTHLY[slice];
  return { slice, month, title, read: (text) => readList(text, shapeFor(month)) };
}

/** Rows, or their set-aside texts, in the person's words. */
export function rowTitles(keys: readonly string[]): string {
  const titles = keys.map((key) => {
    const { title = 'The app’s own notes', month } = rowKind(damagedKeyOf(key) ?? key) ?? {};
    return month ? `${title} for ${monthAndYear(`${month}-01`)}` : title;
  });
  return [...new Set(titles)].join('; ');
}

/** Splits the data into rows, in the order to write them. What is empty or untouched needs no row. */
export function toRows(data: PlannerData): Rows {
  const rows: Rows = new Map(Object.entries(data.setAside));
  for (const slice of slicesOf(MONTHLY)) {
    for (const [month, records] of Object.entries<unknown[]>(data[slice])) {
      if (records.length > 0) rows.set(`${PREFIX}${slice}:${month}`, records);
    }
  }
  for (const slice of slicesOf(SINGLE)) {
    if (data[slice] !== FIRST_LAUNCH[slice]) rows.set(`${PREFIX}${slice}`, data[slice]);
  }
  return rows;
}

/** Joins rows whose shapes have been checked. */
export function fromRows(rows: Rows): PlannerData {
  const setAside: Record<string, unknown> = {};
  const data: Record<keyof PlannerData, unknown> = { ...FIRST_LAUNCH, items: {}, checkIns: {}, setAside };
  for (const [key, value] of rows) {
    const kind = rowKind(key);
    if (!kind) setAside[key] = value;
    else if (!kind.month) data[kind.slice] = value;
    else if ((value as unknown[]).length > 0) (data[kind.slice] as ByMonth<unknown>)[kind.month] = value as unknown[];
  }
  return data as PlannerData;
}

// Android writes a row over 2 MiB but can never read it again.
const MAX_ROW_BYTES = 1_900_000;
const MAX_BYTES_PER_UNIT = 3;

/** A set-aside text is kept as it is. Everything else is JSON. */
export const rowText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));

export function storableText(value: unknown): string {
  const text = rowText(value);
  if (text.length * MAX_BYTES_PER_UNIT > MAX_ROW_BYTES && new TextEncoder().encode(text).length > MAX_ROW_BYTES) {
    throw new Error('The row is too large to read back.');
  }
  return text;
}
