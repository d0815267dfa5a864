import { LEVELS } from '@/data/levels';
import type { Activity, EnergyLevel } from '@/data/model';
import { POINTS, RATING_DAYS, type Suggestion } from './suggestions';
import { twoDecimals, type WeatherCause } from './weather';
import { capitalized, counted, feeling, joined, listed, spokenMinutes } from './words';

const TODAY_REASONS = {
  planned: "Already on today's plan",
  done: 'Done earlier today',
  skipped: 'Skipped earlier today',
};
const GOOD_RATING = 4;

const stars = (average: number) => String(Math.round(average * 10) / 10);

export const points = (value: number) => `${value < 0 ? '−' : ''}${Math.abs(twoDecimals(value))}`;

/** The one thing most worth knowing about why a row is here. */
export function reasonFor({ parts, averageRating, todayStatus }: Suggestion, level: EnergyLevel): string {
  if (todayStatus) return TODAY_REASONS[todayStatus];
  if (parts.favorite > 0 && (averageRating ?? 0) < GOOD_RATING) return 'A favorite';
  if (averageRating !== null && averageRating > POINTS.unratedStars) return `You rated this ${stars(averageRating)}`;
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

/** An outdoor row's badge. `causes` is null when there is no fresh forecast. */
export function badgeWords(causes: readonly WeatherCause[] | null): string {
  if (!causes) return 'weather unknown';
  return causes.length > 0 ? capitalized(listed(causes)) : 'Fine outside';
}

export function leftOutLine(activities: readonly Activity[], causes: readonly WeatherCause[]): string | null {
  if (activities.length === 0) return null;
  const names = listed(activities.map(({ name }) => name));
  return `${names} ${activities.length === 1 ? 'is' : 'are'} left out because of ${listed(causes)}`;
}

export function tickedLine(ticked: readonly Suggestion[]): string {
  if (ticked.length === 0) return 'Tick one to add it, or Skip';
  const minutes = ticked.reduce((sum, { activity }) => sum + (activity.durationMin ?? 0), 0);
  const partial = ticked.some(({ activity }) => activity.durationMin === null);
  return joined([
    `${ticked.length} ticked`,
    minutes > 0 && `${partial ? 'at least' : 'about'} ${spokenMinutes(minutes)}`,
  ]);
}

export const addedLine = (added: number) =>
  added > 0 ? `${counted(added, 'activity', 'activities')} added to today` : "Already on today's plan";

/** Why the list is empty. */
export function noSuggestionsLine(activities: readonly Activity[], level: EnergyLevel): string {
  if (activities.length === 0) return 'Add activities to get suggestions';
  const { label, maxMinutes } = LEVELS[level];
  const marked = activities.filter(({ energyLevels }) => energyLevels.includes(level));
  if (marked.length === 0) return `None of your activities is marked “${label}” yet`;
  const archived = marked.filter((activity) => activity.archived).length;
  const tooLong = `over ${maxMinutes} minutes`;
  const cause = archived === marked.length ? 'archived' : archived > 0 ? `archived or ${tooLong}` : tooLong;
  return `Your “${label}” activities are all ${cause}`;
}
