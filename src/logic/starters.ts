import type { Activity } from '@/data/model';
import { STARTERS } from '@/data/starters';
import { fold } from './text';

export function missingStarters(activities: readonly Activity[]) {
  const names = new Set(activities.map(({ name }) => fold(name)));
  return STARTERS.filter(({ name }) => !names.has(fold(name)));
}
