import { LIMITS } from '@/data/limits';
import type { Activity, Day, Plan, Repeat, RepeatPeriod, ScheduleItem, Timing } from '@/data/model';
import { EVERY_DAY } from '@/data/weekdays';
import { recordsBetween, shiftDay, weekdayOf } from './days';
import { nextSortOrder } from './order';
import { isRunning, itemsBetween, periodsFrom, weekdaysOfItem } from './repeats';

/** One change to the plan: items to save or take out, and the repeats as they are afterwards. */
export interface PlanChange {
  put?: ScheduleItem[];
  remove?: ScheduleItem[];
  repeats?: Repeat[];
}

/** For a repeating item: its day only, or its day and all later ones. */
export type Scope = 'day' | 'later';

const LAST_DAY = '9999-12-31';

const storedFrom = (plan: Plan, first: Day) => recordsBetween(plan.items, first, LAST_DAY);

/** What is done is history, and a change to later days leaves it alone. */
const isOpen = ({ status }: ScheduleItem) => status !== 'done';

const sameButForStart = (a: RepeatPeriod | undefined, b: RepeatPeriod) =>
  JSON.stringify({ ...a, from: '' }) === JSON.stringify({ ...b, from: '' });

/** Changes the chosen repeats from a day on. One that is left with no day at all is dropped. */
function changedFrom(
  plan: Plan,
  day: Day,
  isChosen: (repeat: Repeat) => boolean,
  changes: (period: RepeatPeriod) => Partial<RepeatPeriod>,
): Repeat[] {
  if (!plan.repeats.some(isChosen)) return plan.repeats;
  return plan.repeats.flatMap((repeat) => {
    if (!isChosen(repeat)) return repeat;
    const periods = [
      ...repeat.periods.filter(({ from }) => from < day),
      ...periodsFrom(repeat, day).map((period) => (isRunning(period) ? { ...period, ...changes(period) } : period)),
    ].filter((period, index, all) => !sameButForStart(all[index - 1], period));
    return periods.some(isRunning) ? { ...repeat, periods } : [];
  });
}

/** A place after everything on `first` and on any later day, where an item added by hand would go. */
const placeAfterAll = (plan: Plan, first: Day) =>
  nextSortOrder([
    ...storedFrom(plan, first),
    ...plan.repeats.flatMap((repeat) => periodsFrom(repeat, first)).flatMap(({ weekdays }) => weekdays),
  ]);

/** Repeats an item from its date. */
export function startRepeat(plan: Plan, id: string, item: ScheduleItem, weekdays: readonly number[]): Repeat[] {
  const { activityId, date: from, nameSnapshot, emojiSnapshot, startTime, durationMin } = item;
  const sortOrder = placeAfterAll(plan, from);
  const places = weekdays.map((weekday) => ({ weekday, sortOrder }));
  const period = { from, weekdays: places, nameSnapshot, emojiSnapshot, startTime, durationMin };
  return [...plan.repeats, { id, activityId, periods: [period], removed: [] }];
}

const laterInRepeat = (plan: Plan, { repeatId, date }: ScheduleItem) =>
  storedFrom(plan, shiftDay(date, 1)).filter((item) => item.repeatId === repeatId && isOpen(item));

/** Changes a repeating item on its day and all later ones. With no weekdays, its day is the last. */
export function changeRepeat(plan: Plan, item: ScheduleItem, timing: Timing, weekdays: readonly number[]) {
  const sortOrder = placeAfterAll(plan, item.date);
  const onItsWeekday = weekdaysOfItem(plan.repeats, item).includes(weekdayOf(item.date));
  const itemStays = weekdays.length === 0 || !isOpen(item) || !onItsWeekday;
  const stays = (other: ScheduleItem) => weekdays.includes(weekdayOf(other.date)) || (other === item && itemStays);
  const affected = [item, ...laterInRepeat(plan, item)];
  return {
    put: affected.filter(stays).map((other) => ({ ...other, ...timing })),
    remove: affected.filter((other) => !stays(other)),
    repeats: changedFrom(
      plan,
      item.date,
      ({ id }) => id === item.repeatId,
      (period) => ({
        ...timing,
        weekdays: weekdays.map(
          (weekday) => period.weekdays.find((place) => place.weekday === weekday) ?? { weekday, sortOrder },
        ),
      }),
    ),
  };
}

export const removeItem = ({ repeats }: Plan, item: ScheduleItem) => ({
  remove: [item],
  repeats: item.repeatId
    ? repeats.map((repeat) =>
        repeat.id === item.repeatId ? { ...repeat, removed: [...repeat.removed, item.date] } : repeat,
      )
    : repeats,
});

const stopped = () => ({ weekdays: [] });

/** Removes a repeating item from its day and all later ones. */
export const stopRepeat = (plan: Plan, item: ScheduleItem): PlanChange => ({
  remove: [item, ...laterInRepeat(plan, item)],
  repeats: changedFrom(plan, item.date, ({ id }) => id === item.repeatId, stopped),
});

const openItemsOf = (plan: Plan, id: string, first: Day) =>
  storedFrom(plan, first).filter((item) => item.activityId === id && isOpen(item));

/** Gives an activity's name and emoji to what is planned or skipped from today on. */
export function relabel(plan: Plan, { id, name, emoji }: Activity, today: Day): PlanChange {
  const snapshots = { nameSnapshot: name, emojiSnapshot: emoji };
  return {
    put: openItemsOf(plan, id, today).map((item) => ({ ...item, ...snapshots })),
    repeats: changedFrom(
      plan,
      today,
      ({ activityId }) => activityId === id,
      () => snapshots,
    ),
  };
}

/** Takes a deleted activity off the days after today. */
export function unplan(plan: Plan, id: string, today: Day) {
  const tomorrow = shiftDay(today, 1);
  return {
    remove: openItemsOf(plan, id, tomorrow),
    repeats: changedFrom(plan, tomorrow, ({ activityId }) => activityId === id, stopped),
  };
}

/** The first day, from `first` on, that holds too many items. A week with nothing stored is like the one before it. */
export function firstOverfullDay(plan: Plan, first: Day): Day | undefined {
  const stored = storedFrom(plan, first);
  if (stored.length + plan.repeats.length <= LIMITS.itemsPerDay) return undefined;
  const turns = plan.repeats.flatMap(({ periods, removed }) => [...periods.map(({ from }) => from), ...removed]);
  const weeks = [first, ...turns.filter((day) => day > first)].flatMap((day) => [
    day,
    ...EVERY_DAY.map((by) => shiftDay(day, by + 1)),
  ]);
  return [...new Set([...weeks, ...stored.map(({ date }) => date)])]
    .sort()
    .find((day) => itemsBetween(plan, day, day).length > LIMITS.itemsPerDay);
}
