import { LEVELS } from '@/data/levels';
import type { Activity, EnergyLevel, ScheduleItem } from '@/data/model';
import { dayAndMonth } from './days';
import { rounded } from './numbers';
import type { Outlook } from './outlook';
import { isSuggested, POINTS, RATING_DAYS, type Suggestion } from './suggestions';
import type { SwapOption } from './swap';
import type { WeatherCause } from './weather';
import { betterWords } from './weatherWords';
import { counted, feeling, joined, listed, spokenMinutes } from './words';

const TODAY_REASONS = {
  planned: "Already on today's plan",
  done: 'Done earlier today',
  skipped: 'Skipped earlier today',
};
const GOOD_RATING = 4;

export const points = (value: number) => `${value < 0 ? '−' : ''}${Math.abs(rounded(value, 2))}`;

/** The one thing most worth knowing about why a row is here. */
export function reasonFor({ parts, averageRating, todayStatus, lastPlanned }: SwapOption, level: EnergyLevel): string {
  if (todayStatus) return TODAY_REASONS[todayStatus];
  if (lastPlanned)
    return lastPlanned === 'never'
      ? 'Not tried yet'
      : `Last planned ${dayAndMonth(lastPlanned)} ${lastPlanned.slice(0, 4)}`;
  if (parts.favorite > 0 && (averageRating ?? 0) < GOOD_RATING) return 'A favorite';
  if (averageRating !== null && averageRating > POINTS.unratedStars)
    return `You rated this ${rounded(averageRating, 1)}`;
  return level === 'low' ? 'Suits low energy' : `Suits feeling ${feeling(level)}`;
}

/** Each part of a score that counted, with its points. */
export function scoreLines({ parts, averageRating }: Suggestion, causes: readonly WeatherCause[]): string[] {
  const rating =
    averageRating === null ? `No rating in ${RATING_DAYS} days` : `Your rating of ${points(averageRating)}`;
  const lines: [string, number][] = [
    [rating, parts.rating],
    ['Favorite', parts.favorite],
    ['Already scheduled today', parts.scheduledToday],
    [`Outdoors in ${listed(causes)}`, parts.weather],
  ];
  return lines
    .filter(([, value]) => value !== 0)
    .map(([label, value]) => `${label}: ${value > 0 ? '+' : ''}${points(value)}`);
}

export function capLine(level: EnergyLevel): string {
  const { label, cap, maxMinutes } = LEVELS[level];
  const length = Number.isFinite(maxMinutes) ? `, each ${maxMinutes} minutes or less` : '';
  return `${label} shows up to ${cap} activities${length}. The highest score comes first. Equal scores follow your Library's order.`;
}

export function leftOutLine(activities: readonly Activity[], outlook: Outlook | null): string | null {
  if (activities.length === 0 || !outlook?.causes.length) return null;
  const names = listed(activities.map(({ name }) => name));
  const line = `${names} ${activities.length === 1 ? 'is' : 'are'} left out because of ${listed(outlook.causes)}`;
  return joined([line, betterWords(outlook)], '. ');
}

function totalLine(things: readonly { durationMin: number | null }[], what: string): string {
  const minutes = things.reduce((sum, { durationMin }) => sum + (durationMin ?? 0), 0);
  const partial = things.some(({ durationMin }) => durationMin === null);
  return joined([
    `${things.length} ${what}`,
    minutes > 0 && `${partial ? 'at least' : 'about'} ${spokenMinutes(minutes)}`,
  ]);
}

export const tickedLine = (ticked: readonly { durationMin: number | null }[]) =>
  ticked.length > 0 ? totalLine(ticked, 'ticked') : 'Nothing to add';

export function plannedLine(dayItems: readonly ScheduleItem[]): string {
  const planned = dayItems.filter(({ status }) => status === 'planned');
  return planned.length > 0 ? totalLine(planned, 'already planned') : 'Nothing else is waiting today';
}

export const addedLine = (added: number) => `${counted(added, 'activity', 'activities')} added to today`;

/** Why the list is empty. */
export function noSuggestionsLine(activities: readonly Activity[], level: EnergyLevel): string {
  if (activities.length === 0) return 'Add activities to get suggestions';
  const { label, maxMinutes } = LEVELS[level];
  const marked = activities.filter(({ energyLevels }) => energyLevels.includes(level));
  if (marked.length === 0) return `None of your activities is marked “${label}” yet`;
  const causes = marked.map((activity) => {
    if (activity.archived) return 'archived';
    return isSuggested(activity) ? `over ${maxMinutes} minutes` : 'switched off';
  });
  return `Your “${label}” activities are all ${[...new Set(causes)].sort().join(' or ')}`;
}
