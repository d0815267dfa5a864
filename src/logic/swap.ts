import type { Activity, Day, Plan } from '@/data/model';
import { rangeStart } from './days';
import { lastOccurrence } from './repeats';
import type { Swap } from './suggestionList';
import type { Suggestion } from './suggestions';

const LATELY_DAYS = 14;
const UNTRIED_SHOWN = 3;

export type SwapOption = Suggestion & Pick<Swap, 'lastPlanned'>;

/** The latest day, up to today, that each activity was planned on. It reads back only as far as it has to. */
function lastPlannedDays({ items, repeats }: Plan, activities: readonly Activity[], today: Day): Map<string, Day> {
  const days = new Map<string, Day>();
  const note = (id: string, day: Day | undefined) =>
    day && day <= today && day > (days.get(id) ?? '') && days.set(id, day);
  for (const month of Object.keys(items).sort().reverse()) {
    for (const { activityId, date } of items[month] ?? []) note(activityId, date);
    if (activities.every(({ id }) => days.has(id))) break;
  }
  for (const repeat of repeats) note(repeat.activityId, lastOccurrence(repeat, today));
  return days;
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** What can take a row's place: a few that have not been tried lately, then the rest by score. */
export function swapOptions(others: readonly Suggestion[], plan: Plan, today: Day): SwapOption[] {
  const days = lastPlannedDays(
    plan,
    others.map(({ activity }) => activity),
    today,
  );
  const lastOf = ({ activity }: Suggestion) => days.get(activity.id) ?? '';
  const lately = rangeStart(today, LATELY_DAYS);
  const untried = others
    .filter((option) => lastOf(option) < lately)
    .sort((a, b) => compare(lastOf(a), lastOf(b)) || compare(b.activity.createdAt, a.activity.createdAt))
    .slice(0, UNTRIED_SHOWN);
  return [
    ...untried.map((option) => ({ ...option, lastPlanned: lastOf(option) || 'never' })),
    ...others.filter((option) => !untried.includes(option)),
  ];
}
