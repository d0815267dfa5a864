import { LEVEL_ORDER } from '@/data/levels';
import { RATINGS } from '@/data/limits';
import type {
  Activity,
  CheckIn,
  DeviceState,
  HourlyForecast,
  Repeat,
  RepeatPeriod,
  ScheduleItem,
  Settings,
  WeatherCache,
} from '@/data/model';
import { EVERY_DAY } from '@/data/weekdays';
import { daysOfMonth, isDay } from '@/logic/days';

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
const optional =
  (check: Check): Check =>
  (value) =>
    value === undefined || check(value);
export const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
const matching =
  (form: RegExp): Check =>
  (value) =>
    typeof value === 'string' && form.test(value);

export function record<T>(fields: Record<keyof T, Check>): Check {
  const checks = Object.entries<Check>(fields);
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    checks.every((field) => field[1]((value as Record<string, unknown>)[field[0]]));
}

const level = oneOf(LEVEL_ORDER);
const startTime = orNull(matching(/^([01]\d|2[0-3]):[0-5]\d$/));

function dayIn(month: string): Check {
  const days = new Set<unknown>(daysOfMonth(month));
  return (value) => days.has(value);
}

export const activityShape = record<Activity>({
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
  suggest: optional(flag),
  createdAt: text,
  updatedAt: text,
});

export const itemShape = (month: string) =>
  record<ScheduleItem>({
    id: text,
    date: dayIn(month),
    activityId: text,
    nameSnapshot: text,
    emojiSnapshot: text,
    startTime,
    durationMin: orNull(number),
    sortOrder: number,
    status: oneOf(['planned', 'done', 'skipped']),
    rating: orNull(oneOf(RATINGS)),
    completedAt: orNull(text),
    source: oneOf(['suggestion', 'manual']),
    repeatId: optional(text),
    wasSkipped: optional(flag),
  });

export const checkInShape = (month: string) =>
  record<CheckIn>({ id: text, date: dayIn(month), level, note: text, createdAt: text });

export const repeatShape = record<Repeat>({
  id: text,
  activityId: text,
  periods: listOf(
    record<RepeatPeriod>({
      from: isDay,
      weekdays: listOf(record({ weekday: oneOf(EVERY_DAY), sortOrder: number })),
      nameSnapshot: text,
      emojiSnapshot: text,
      startTime,
      durationMin: orNull(number),
    }),
  ),
  removed: listOf(isDay),
});

export const SETTINGS_FIELDS: Record<keyof Settings, Check> = {
  unit: oneOf(['C', 'F']),
  locationEnabled: flag,
  locationAsked: flag,
  displayName: text,
  shareIncludeDescriptions: flag,
  onboardingDone: flag,
};

export const deviceShape = record<DeviceState>({
  lastCopyAt: orNull(instant),
  forecastRefusedAt: orNull(instant),
  dismissedDamage: listOf(text),
});

export const weatherShape = record<WeatherCache>({
  lat: number,
  lon: number,
  fetchedAt: instant,
  expiresAt: instant,
  current: record<WeatherCache['current']>({ tempC: number, windMs: number, symbol: text, precipNextHourMm: number }),
  hourly: listOf(
    record<HourlyForecast>({ time: instant, tempC: number, windMs: number, symbol: text, precipMm: number }),
  ),
  sample: oneOf([true, undefined]),
});
