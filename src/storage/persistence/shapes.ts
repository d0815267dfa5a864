import { LEVEL_ORDER } from '@/data/levels';
import { RATINGS } from '@/data/limits';
import type { Activity, CheckIn, HourlyForecast, ScheduleItem, Settings, WeatherCache } from '@/data/model';

// Every stored record passes through these at each launch, so they are plain checks that allocate nothing.
export type Check = (value: unknown) => boolean;

const text: Check = (value) => typeof value === 'string';
const flag: Check = (value) => typeof value === 'boolean';
const number: Check = Number.isFinite;
const instant: Check = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));
const oneOf =
  (allowed: readonly unknown[]): Check =>
  (value) =>
    allowed.includes(value);
const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);
const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
const matching =
  (form: RegExp): Check =>
  (value) =>
    typeof value === 'string' && form.test(value);

function record<T>(fields: Record<keyof T, Check>): Check {
  const checks = Object.entries<Check>(fields);
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    checks.every((field) => field[1]((value as Record<string, unknown>)[field[0]]));
}

const level = oneOf(LEVEL_ORDER);
const dayIn = (month: string) => matching(new RegExp(`^${month}-(0[1-9]|[12]\\d|3[01])$`));

export const activitiesShape = listOf(
  record<Activity>({
    id: text,
    emoji: text,
    name: text,
    description: text,
    energyLevels: listOf(level),
    outdoor: flag,
    durationMin: orNull(number),
    category: text,
    favorite: flag,
    sortOrder: number,
    archived: flag,
    createdAt: text,
    updatedAt: text,
  }),
);

export const itemsShape = (month: string) =>
  listOf(
    record<ScheduleItem>({
      id: text,
      date: dayIn(month),
      activityId: text,
      nameSnapshot: text,
      emojiSnapshot: text,
      startTime: orNull(matching(/^([01]\d|2[0-3]):[0-5]\d$/)),
      durationMin: orNull(number),
      sortOrder: number,
      status: oneOf(['planned', 'done', 'skipped']),
      rating: orNull(oneOf(RATINGS)),
      completedAt: orNull(text),
      source: oneOf(['suggestion', 'manual']),
    }),
  );

export const checkInsShape = (month: string) =>
  listOf(record<CheckIn>({ id: text, date: dayIn(month), level, note: text, createdAt: text }));

export const settingsShape = record<Settings>({
  unit: oneOf(['C', 'F']),
  locationEnabled: flag,
  locationAsked: flag,
  displayName: text,
  shareIncludeDescriptions: flag,
  onboardingDone: flag,
});

export const weatherShape = record<WeatherCache>({
  lat: number,
  lon: number,
  fetchedAt: instant,
  expiresAt: instant,
  current: record<WeatherCache['current']>({ tempC: number, windMs: number, symbol: text, precipNextHourMm: number }),
  hourly: listOf(record<HourlyForecast>({ time: instant, tempC: number, symbol: text, precipMm: number })),
  sample: oneOf([true, undefined]),
});
