import { FIRST_LAUNCH } from '@/data/defaults';
import type { ByMonth, PlannerData } from '@/data/model';
import { monthAndYear } from '@/logic/days';
import { activitiesShape, checkInsShape, itemsShape, settingsShape, weatherShape, type Check } from './shapes';

/** Stored values by key. */
export type Rows = Map<string, unknown>;

export const PREFIX = 'planner:';
export const FORMAT_KEY = `${PREFIX}format`;
export const CLEARING_KEY = `${PREFIX}clearing`;
export const SET_ASIDE_PREFIX = `${PREFIX}set-aside:`;
export const WEATHER_KEY = `${PREFIX}weather`;

const MONTHLY = {
  items: { shapeFor: itemsShape, title: 'Plans' },
  checkIns: { shapeFor: checkInsShape, title: 'Check-ins' },
};
const SINGLE = {
  activities: { shape: activitiesShape, title: 'Your activity library' },
  settings: { shape: settingsShape, title: 'Your settings' },
  weather: { shape: weatherShape, title: 'The saved forecast' },
};
const ROW_KEY = new RegExp(
  `^${PREFIX}(?:(${Object.keys(SINGLE).join('|')})|(${Object.keys(MONTHLY).join('|')}):(\\d{4}-(?:0[1-9]|1[0-2])))$`,
);

const slicesOf = <Table extends object>(table: Table) => Object.keys(table) as (keyof Table)[];

interface RowKind {
  slice: keyof PlannerData;
  month?: string;
  shape: Check;
  title: () => string;
}

/** What a key holds. Undefined for a key that is not a row of data. */
export function rowKind(key: string): RowKind | undefined {
  const match = ROW_KEY.exec(key);
  if (!match) return undefined;
  const month = match[3];
  if (!month) {
    const slice = match[1] as keyof typeof SINGLE;
    return { slice, shape: SINGLE[slice].shape, title: () => SINGLE[slice].title };
  }
  const slice = match[2] as keyof typeof MONTHLY;
  const { shapeFor, title } = MONTHLY[slice];
  return { slice, month, shape: shapeFor(month), title: () => `${title} for ${monthAndYear(`${month}-01`)}` };
}

/** Splits the data into rows, in the order to write them. What is empty or untouched needs no row. */
export function toRows(data: PlannerData): Rows {
  const rows: Rows = new Map();
  // Items go first: if a delete is cut short, the activity is still there to delete again.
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
  const data: Record<keyof PlannerData, unknown> = { ...FIRST_LAUNCH, items: {}, checkIns: {} };
  for (const [key, value] of rows) {
    const kind = rowKind(key);
    if (kind?.month) (data[kind.slice] as ByMonth<unknown>)[kind.month] = value as unknown[];
    else if (kind) data[kind.slice] = value;
  }
  return data as PlannerData;
}
