import { LEVELS } from '@/data/levels';
import type { Activity, Conditions, Day, EnergyLevel, ScheduleItem } from '@/data/model';
import { rangeStart } from './days';
import { bySortOrder } from './order';
import { weatherCauses } from './weather';

export const RATING_DAYS = 30;
export const POINTS = { favorite: 3, perStar: 2, unratedStars: 2.5, scheduledToday: -2, badWeather: -3 } as const;

export interface SuggestionInput {
  activities: readonly Activity[];
  items: readonly ScheduleItem[];
  level: EnergyLevel;
  today: Day;
  weather: Conditions | null;
}

export interface Suggestion {
  activity: Activity;
  score: number;
  /** What the score adds up from. */
  parts: { favorite: number; rating: number; scheduledToday: number; weather: number };
  /** Null when the activity has no rating in the last 30 days. */
  averageRating: number | null;
  /** How the activity stands on today's plan, if it is there. */
  todayStatus: ScheduleItem['status'] | null;
}

interface History {
  stars: number;
  ratings: number;
  todayStatus: Suggestion['todayStatus'];
}

// With several items today, one still planned matters most: it must not be added twice.
const STATUS_WEIGHT = { skipped: 1, done: 2, planned: 3 };
const NO_HISTORY: History = { stars: 0, ratings: 0, todayStatus: null };

function recentHistory(items: readonly ScheduleItem[], today: Day): Map<string, History> {
  const first = rangeStart(today, RATING_DAYS);
  const histories = new Map<string, History>();
  for (const item of items) {
    if (item.date < first || item.date > today) continue;
    let history = histories.get(item.activityId);
    if (!history) histories.set(item.activityId, (history = { ...NO_HISTORY }));
    if (item.rating !== null) {
      history.stars += item.rating;
      history.ratings += 1;
    }
    const { todayStatus } = history;
    if (item.date === today && (!todayStatus || STATUS_WEIGHT[item.status] > STATUS_WEIGHT[todayStatus])) {
      history.todayStatus = item.status;
    }
  }
  return histories;
}

function scored(activity: Activity, { stars, ratings, todayStatus }: History, badWeather: boolean): Suggestion {
  const averageRating = ratings > 0 ? stars / ratings : null;
  const parts = {
    favorite: activity.favorite ? POINTS.favorite : 0,
    rating: POINTS.perStar * (averageRating ?? POINTS.unratedStars),
    scheduledToday: todayStatus ? POINTS.scheduledToday : 0,
    weather: activity.outdoor && badWeather ? POINTS.badWeather : 0,
  };
  const whole = parts.favorite + parts.scheduledToday + parts.weather;
  // One division of whole numbers: scores that are equal on paper come out as the very same float.
  const score = ratings > 0 ? (whole * ratings + POINTS.perStar * stars) / ratings : whole + parts.rating;
  return { activity, score, parts, averageRating, todayStatus };
}

export const isTooLong = (durationMin: number | null, level: EnergyLevel) =>
  durationMin !== null && durationMin > LEVELS[level].maxMinutes;

const suits = (activity: Activity, level: EnergyLevel) =>
  !activity.archived && activity.energyLevels.includes(level) && !isTooLong(activity.durationMin, level);

/** The activities that suit the level, best first, cut to the level's cap. */
export function suggestActivities({ activities, items, level, today, weather }: SuggestionInput): Suggestion[] {
  const histories = recentHistory(items, today);
  const badWeather = weather !== null && weatherCauses(weather).length > 0;
  return activities
    .filter((activity) => suits(activity, level))
    .map((activity) => scored(activity, histories.get(activity.id) ?? NO_HISTORY, badWeather))
    .sort((a, b) => b.score - a.score || bySortOrder(a.activity, b.activity))
    .slice(0, LEVELS[level].cap);
}

export const isSameList = (a: readonly Suggestion[], b: readonly Suggestion[]) =>
  a.length === b.length && a.every(({ activity }, index) => activity.id === b[index]?.activity.id);

/** The activities that would be on `list`, but for the weather. */
export function leftOutByWeather(input: SuggestionInput, list: readonly Suggestion[]): Activity[] {
  const shown = new Set(list.map(({ activity }) => activity.id));
  return suggestActivities({ ...input, weather: null })
    .map(({ activity }) => activity)
    .filter(({ id }) => !shown.has(id));
}
