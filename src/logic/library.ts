import type { Activity, EnergyLevel } from '@/data/model';
import { searchActivities } from './search';
import { fold } from './text';

export interface LibraryFilter {
  query: string;
  /** An activity passes if it suits any of these. With none chosen, all pass. */
  levels: EnergyLevel[];
  favoritesOnly: boolean;
}

export const NO_FILTER: LibraryFilter = { query: '', levels: [], favoritesOnly: false };

export const isFiltering = ({ query, levels, favoritesOnly }: LibraryFilter) =>
  fold(query) !== '' || levels.length > 0 || favoritesOnly;

/** What passes the filter, the archived last. */
export const filterLibrary = (activities: readonly Activity[], { query, levels, favoritesOnly }: LibraryFilter) =>
  searchActivities(activities, query)
    .filter(({ energyLevels }) => levels.length === 0 || levels.some((level) => energyLevels.includes(level)))
    .filter(({ favorite }) => favorite || !favoritesOnly)
    .sort((a, b) => Number(a.archived) - Number(b.archived));

/** Takes out the activity that was just saved, to show it first: a new one would be at the far end, and a filter can hide any. */
export function withSavedFirst(
  found: readonly Activity[],
  activities: readonly Activity[],
  saved: { id: string; isNew: boolean } | undefined,
) {
  const activity = activities.find(({ id }) => id === saved?.id);
  const justSaved = activity && (saved?.isNew || !found.includes(activity)) ? activity : undefined;
  return { justSaved, rest: found.filter((other) => other !== justSaved) };
}
