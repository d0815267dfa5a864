import type { Day, Plan, Repeat } from '@/data/model';
import { EVERY_DAY, WEEKDAYS } from '@/data/weekdays';
import { shiftDay, shortDay, weekdayOf } from './days';
import { unplan } from './planChanges';
import { isRunning, periodsFrom, weekdaysOf } from './repeats';
import { timeSpan } from './schedule';
import { counted, joined, listed } from './words';

export const everyWeekday = (weekdays: readonly number[]) =>
  weekdays.length === WEEKDAYS.length
    ? 'Every day'
    : `Every ${listed(WEEKDAYS.filter((_, weekday) => weekdays.includes(weekday)))}`;

/** What the chosen weekdays come to, from a day on. */
export function repeatHint(weekdays: readonly number[], from: Day): string {
  const first = EVERY_DAY.map((by) => shiftDay(from, by)).find((day) => weekdays.includes(weekdayOf(day)));
  return first ? `${everyWeekday(weekdays)}, from ${shortDay(first)} until you stop it.` : 'Does not repeat.';
}

/** A line for each way that an activity repeats from a day on. */
export const repeatLines = (repeats: readonly Repeat[], activityId: string, first: Day): string[] =>
  repeats
    .filter((repeat) => repeat.activityId === activityId)
    .flatMap((repeat) =>
      periodsFrom(repeat, first).flatMap((period, index, periods) => {
        const next = periods[index + 1];
        if (!isRunning(period)) return [];
        return joined([
          everyWeekday(weekdaysOf(period)),
          timeSpan(period),
          period.from > first && `from ${shortDay(period.from)}`,
          next && `until ${shortDay(shiftDay(next.from, -1))}`,
        ]);
      }),
    );

export function deleteQuestion(plan: Plan, activityId: string, today: Day): string {
  const days = new Set(unplan(plan, activityId, today).remove.map(({ date }) => date)).size;
  const repeating = repeatLines(plan.repeats, activityId, shiftDay(today, 1)).length > 0;
  const parts = [
    days > 0 && `Remove from ${counted(days, 'upcoming day')}?`,
    repeating && 'Its repeats will end after today.',
  ];
  return joined(parts, ' ') || 'It is not planned on any upcoming day.';
}
