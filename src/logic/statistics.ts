import { LEVELS } from '@/data/levels';
import type { Activity, CheckIn, Day, EnergyLevel, ScheduleItem } from '@/data/model';
import { rangeStart, shiftDay, weekdayOf } from './days';

export const RANGES = [7, 30, 90] as const;
export type Range = (typeof RANGES)[number];

export const MIN_CHECK_INS = 3;
export const MIN_RATINGS = 2;
const TOP = 5;

export interface MoodDay {
  day: Day;
  counts: Record<EnergyLevel, number>;
  /** Null on a day with no check-in: a gap, not a zero. */
  energy: number | null;
}

export interface ActivityFigures {
  id: string;
  name: string;
  emoji: string;
  completions: number;
  ratings: number;
  averageRating: number | null;
}

export interface Completion {
  done: number;
  total: number;
  /** Set for today's weekday when today is its only day with a plan. */
  notCountedYet?: true;
}

interface StatisticsInput {
  activities: readonly Activity[];
  items: readonly ScheduleItem[];
  checkIns: readonly CheckIn[];
  today: Day;
  range: Range;
}

function groupBy<T>(records: readonly T[], keyOf: (record: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const group = groups.get(keyOf(record));
    if (group) group.push(record);
    else groups.set(keyOf(record), [record]);
  }
  return groups;
}

const mean = (values: readonly number[]) =>
  values.length > 0 ? values.reduce((sum, value) => sum + value, 0) / values.length : null;

const completionOf = (items: readonly ScheduleItem[]): Completion => ({
  done: items.filter(({ status }) => status === 'done').length,
  total: items.length,
});

export const percentOf = ({ done, total }: Completion) => (total > 0 ? Math.round((done * 100) / total) : null);

function moodDay(day: Day, checkIns: readonly CheckIn[] = []): MoodDay {
  const counts = { energized: 0, okay: 0, low: 0, overwhelmed: 0 };
  for (const { level } of checkIns) counts[level] += 1;
  return { day, counts, energy: mean(checkIns.map(({ level }) => LEVELS[level].score)) };
}

function figuresOf(id: string, items: readonly ScheduleItem[], activity: Activity | undefined): ActivityFigures {
  const latest = items.reduce((a, b) => (b.date >= a.date ? b : a));
  const stars = items.map(({ rating }) => rating).filter((rating) => rating !== null);
  return {
    id,
    name: activity?.name ?? latest.nameSnapshot,
    emoji: activity?.emoji ?? latest.emojiSnapshot,
    completions: completionOf(items).done,
    ratings: stars.length,
    averageRating: mean(stars),
  };
}

type Ranking = (a: ActivityFigures, b: ActivityFigures) => number;
const byCompletions: Ranking = (a, b) => b.completions - a.completions;
const byRating: Ranking = (a, b) => (b.averageRating ?? 0) - (a.averageRating ?? 0);

const topFive = (figures: ActivityFigures[], first: Ranking, second: Ranking) =>
  figures.sort((a, b) => first(a, b) || second(a, b) || (a.name < b.name ? -1 : 1)).slice(0, TOP);

export function computeStatistics({ activities, items, checkIns, today, range }: StatisticsInput) {
  const first = rangeStart(today, range);
  const inRange = ({ date }: { date: Day }) => date >= first && date <= today;
  const days = Array.from({ length: range }, (_, index) => shiftDay(first, index));
  const rangeItems = items.filter(inRange);
  const rangeCheckIns = checkIns.filter(inRange);

  const library = new Map(activities.map((activity) => [activity.id, activity]));
  const figures = [...groupBy(rangeItems, ({ activityId }) => activityId)].map(([id, own]) =>
    figuresOf(id, own, library.get(id)),
  );
  const done = figures.filter(({ completions }) => completions > 0);
  const rated = figures.filter(({ ratings }) => ratings >= MIN_RATINGS);

  const checkInsByDay = groupBy(rangeCheckIns, ({ date }) => date);
  const itemsByDay = groupBy(rangeItems, ({ date }) => date);
  // Today is not over, so it stays out of the completion rate.
  const pastByWeekday: ScheduleItem[][] = Array.from({ length: 7 }, () => []);
  const firstWeekday = weekdayOf(first);
  days
    .slice(0, -1)
    .forEach((day, index) => pastByWeekday[(firstWeekday + index) % 7]?.push(...(itemsByDay.get(day) ?? [])));

  return {
    checkInCount: rangeCheckIns.length,
    moodDays: days.map((day) => moodDay(day, checkInsByDay.get(day))),
    mostDone: topFive(done, byCompletions, byRating),
    mostEnjoyed: topFive(rated, byRating, byCompletions),
    completion: completionOf(pastByWeekday.flat()),
    completionByWeekday: pastByWeekday.map((past, weekday): Completion => {
      const onlyToday = past.length === 0 && weekday === weekdayOf(today) && itemsByDay.has(today);
      return { ...completionOf(past), notCountedYet: onlyToday || undefined };
    }),
  };
}
