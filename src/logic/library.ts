import type { Activity, EnergyLevel } from '@/data/model';
import { STARTERS } from '@/data/starters';
import { searchActivities } from './search';
import { fold } from './text';

export interface LibraryFilter {
  query: string;
  level: EnergyLevel | null;
  favoritesOnly: boolean;
}

export const NO_FILTER: LibraryFilter = { query: '', level: null, favoritesOnly: false };

export const isFiltering = ({ query, level, favoritesOnly }: LibraryFilter) =>
  fold(query) !== '' || level !== null || favoritesOnly;

/** What passes the filter, the archived last. */
export const filterLibrary = (activities: readonly Activity[], { query, level, favoritesOnly }: LibraryFilter) =>
  searchActivities(activities, query)
    .filter(({ energyLevels, favorite }) => (!level || energyLevels.includes(level)) && (!favoritesOnly || favorite))
    .sort((a, b) => Number(a.archived) - Number(b.archived));

export function missingStarters(activities: readonly Activity[]) {
  const names = new Set(activities.map(({ name }) => fold(name)));
  return STARTERS.filter(({ name }) => !names.has(fold(name)));
}
