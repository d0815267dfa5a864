import type { Day, Plan, Repeat, RepeatPeriod, ScheduleItem } from '@/data/model';
import { recordsBetween, shiftDay, weekdayOf } from './days';

const periodOn = ({ periods }: Repeat, day: Day) => periods.findLast(({ from }) => from <= day);

export const weekdaysOf = (period: RepeatPeriod | undefined) => period?.weekdays.map(({ weekday }) => weekday) ?? [];

/** A repeat's periods from a day on, the first of them starting no earlier than that day. */
export function periodsFrom(repeat: Repeat, day: Day): RepeatPeriod[] {
  const running = periodOn(repeat, day);
  return [...(running ? [{ ...running, from: day }] : []), ...repeat.periods.filter(({ from }) => from > day)];
}

export const isRunning = ({ weekdays }: RepeatPeriod) => weekdays.length > 0;

/** The repeat that an item belongs to, unless that has stopped by the item's day. */
export function repeatOf(repeats: readonly Repeat[], { repeatId, date }: ScheduleItem): Repeat | undefined {
  return repeats.find((repeat) => repeat.id === repeatId && periodsFrom(repeat, shiftDay(date, 1)).some(isRunning));
}

/** The items that repeats put on a day, as they are until someone changes them. */
export function occurrencesOn(repeats: readonly Repeat[], date: Day): ScheduleItem[] {
  if (repeats.length === 0) return [];
  const weekday = weekdayOf(date);
  return repeats.flatMap((repeat) => {
    const period = periodOn(repeat, date);
    const place = period?.weekdays.find((entry) => entry.weekday === weekday);
    if (!period || !place || repeat.removed.includes(date)) return [];
    const { nameSnapshot, emojiSnapshot, startTime, durationMin } = period;
    return {
      id: `${repeat.id}:${date}`,
      date,
      activityId: repeat.activityId,
      nameSnapshot,
      emojiSnapshot,
      startTime,
      durationMin,
      sortOrder: place.sortOrder,
      status: 'planned',
      rating: null,
      completedAt: null,
      source: 'manual',
      repeatId: repeat.id,
    };
  });
}

/** Stored items, and the occurrences that none of them stands in for. */
export function withOccurrences(stored: readonly ScheduleItem[], occurrences: readonly ScheduleItem[]): ScheduleItem[] {
  const changed = new Set(stored.flatMap(({ repeatId, date }) => (repeatId ? `${repeatId}:${date}` : [])));
  return [...stored, ...occurrences.filter(({ id }) => !changed.has(id))];
}

/** Every item from `first` to `last`, repeats included. */
export function itemsBetween({ items, repeats }: Plan, first: Day, last: Day): ScheduleItem[] {
  const stored = recordsBetween(items, first, last);
  if (repeats.length === 0) return stored;
  const occurrences = [];
  for (let day = first; day < last; day = shiftDay(day, 1)) occurrences.push(...occurrencesOn(repeats, day));
  return withOccurrences(stored, [...occurrences, ...occurrencesOn(repeats, last)]);
}

/** The latest day, up to `last`, that a repeat fell on. */
export function lastOccurrence(repeat: Repeat, last: Day): Day | undefined {
  let day = last;
  for (let period = periodOn(repeat, day); period; period = periodOn(repeat, day)) {
    if (occurrencesOn([repeat], day).length > 0) return day;
    day = shiftDay(isRunning(period) ? day : period.from, -1);
  }
  return undefined;
}

/** The repeats without their days before `first`. */
export const repeatsSince = (repeats: readonly Repeat[], first: Day): Repeat[] =>
  repeats
    .map((repeat) => ({
      ...repeat,
      periods: periodsFrom(repeat, first),
      removed: repeat.removed.filter((day) => day >= first),
    }))
    .filter(({ periods }) => periods.some(isRunning));

/** The weekdays that an item repeats on. None if it does not repeat. */
export function weekdaysOfItem(repeats: readonly Repeat[], item: ScheduleItem): number[] {
  const repeat = repeatOf(repeats, item);
  return weekdaysOf(repeat && periodOn(repeat, item.date));
}
