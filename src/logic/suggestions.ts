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
}

const NO_HISTORY: History = { stars: 0, ratings: 0 };
const STATUS_WEIGHT = { skipped: 1, done: 2, planned: 3 };

/** An activity's item on a day. Of several, one still planned matters most, and then one that is done. */
export const itemOnPlan = (dayItems: readonly ScheduleItem[], activityId: string): ScheduleItem | undefined =>
  dayItems
    .filter((item) => item.activityId === activityId)
    .sort((a, b) => STATUS_WEIGHT[b.status] - STATUS_WEIGHT[a.status])[0];

/** True when adding the item's activity would put it on the day twice, and the person has not asked for that. */
export const isSettled = (item: ScheduleItem | undefined, again: readonly string[]) =>
  item?.status === 'planned' || (item?.status === 'done' && !again.includes(item.activityId));

function recentHistory(items: readonly ScheduleItem[], today: Day): Map<string, History> {
  const first = rangeStart(today, RATING_DAYS);
  const histories = new Map<string, History>();
  for (const item of items) {
    if (item.rating === null || item.date < first || item.date > today) continue;
    const { stars, ratings } = histories.get(item.activityId) ?? NO_HISTORY;
    histories.set(item.activityId, { stars: stars + item.rating, ratings: ratings + 1 });
  }
  return histories;
}

function scored(
  activity: Activity,
  { stars, ratings }: History,
  todayStatus: Suggestion['todayStatus'],
  badWeather: boolean,
): Suggestion {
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

export const isSuggested = ({ suggest }: Pick<Activity, 'suggest'>) => suggest !== false;

export const suitsLevel = (activity: Pick<Activity, 'energyLevels' | 'durationMin'>, level: EnergyLevel) =>
  activity.energyLevels.includes(level) && !isTooLong(activity.durationMin, level);

/** Every activity that can be suggested for the level, best first. */
export function rankActivities({ activities, items, level, today, weather }: SuggestionInput): Suggestion[] {
  const histories = recentHistory(items, today);
  const todayItems = items.filter(({ date }) => date === today);
  const badWeather = weather !== null && weatherCauses(weather).length > 0;
  return activities
    .filter((activity) => !activity.archived && isSuggested(activity) && suitsLevel(activity, level))
    .map((activity) => {
      const todayStatus = itemOnPlan(todayItems, activity.id)?.status ?? null;
      return scored(activity, histories.get(activity.id) ?? NO_HISTORY, todayStatus, badWeather);
    })
    .sort((a, b) => b.score - a.score || bySortOrder(a.activity, b.activity));
}

/** The activities that suit the level, best first, cut to the level's cap. */
export const suggestActivities = (input: SuggestionInput) => rankActivities(input).slice(0, LEVELS[input.level].cap);

/** The activities that would be on the list, but for the weather. */
export function leftOutByWeather(input: SuggestionInput): Activity[] {
  const listWith = (weather: Conditions | null) =>
    suggestActivities({ ...input, weather }).map(({ activity }) => activity);
  if (!input.weather || weatherCauses(input.weather).length === 0) return [];
  const list = listWith(input.weather);
  return listWith(null).filter((activity) => !list.includes(activity));
}
