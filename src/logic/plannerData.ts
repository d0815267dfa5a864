import type { ByMonth, Day, PlannerData } from '@/data/model';
import { monthAndYear } from './days';
import { counted, joined, listed } from './words';

type Records = Pick<PlannerData, 'activities' | 'items' | 'checkIns' | 'repeats'>;

const monthsOf = ({ items, checkIns }: Records) => Object.keys({ ...items, ...checkIns }).sort();
const countOf = (months: ByMonth<unknown>) => Object.values(months).reduce((sum, { length }) => sum + length, 0);

export const hasRecords = (data: Records) => data.activities.length + data.repeats.length + monthsOf(data).length > 0;

/** "12 activities, 248 plan items and 62 check-ins, from March 2026 to January 2027". */
export function describeRecords(data: Records): string {
  const months = monthsOf(data);
  const [first, last] = [months[0], months.at(-1)].map((month) => month && monthAndYear(`${month}-01`));
  const counts = [
    counted(data.activities.length, 'activity', 'activities'),
    counted(countOf(data.items), 'plan item'),
    ...(data.repeats.length > 0 ? [counted(data.repeats.length, 'repeat')] : []),
    counted(countOf(data.checkIns), 'check-in'),
  ];
  return joined([listed(counts), first && (first === last ? `from ${first}` : `from ${first} to ${last}`)]);
}

/** The year that can be removed to make room. Never the current one. */
export function oldestYear(data: Records, today: Day): string | undefined {
  const year = monthsOf(data)[0]?.slice(0, 4);
  return year && year < today.slice(0, 4) ? year : undefined;
}
