import Fuse from 'fuse.js';

import type { Activity } from '@/data/model';
import { fold } from './text';

// Below three letters, or with emoji, nearly everything is one slip away from a match.
const FORGIVABLE = /^[^\uD800-\uDFFF]{3,64}$/;

const searchTexts = new WeakMap<Activity, { name: string; all: string }>();

function textsOf(activity: Activity) {
  let texts = searchTexts.get(activity);
  if (!texts) {
    const name = fold(activity.name);
    texts = { name, all: `${name} ${fold(`${activity.emoji} ${activity.description}`)}` };
    searchTexts.set(activity, texts);
  }
  return texts;
}

/** The names that are one slip from the query, or failing that two, which is what swapped letters cost. */
function closestNames(activities: readonly Activity[], query: string): Activity[] {
  const names = activities.map((activity) => textsOf(activity).name);
  for (const slips of query.length > 3 ? [1, 2] : [1]) {
    const fuse = new Fuse(names, { threshold: slips / query.length, ignoreLocation: true, ignoreFieldNorm: true });
    const found = fuse.search(query).flatMap(({ refIndex }) => activities[refIndex] ?? []);
    if (found.length > 0) return found;
  }
  return [];
}

/** The activities that hold every word typed, names first. With none, those whose name is a typo away. */
export function searchActivities(activities: readonly Activity[], typed: string): readonly Activity[] {
  const query = fold(typed);
  if (!query) return activities;
  const words = query.split(' ');
  const holdsAll = (text: string) => words.every((word) => text.includes(word));
  const found = activities.filter((activity) => holdsAll(textsOf(activity).all));
  if (found.length === 0 && FORGIVABLE.test(query)) return closestNames(activities, query);
  const inName = (activity: Activity) => Number(holdsAll(textsOf(activity).name));
  return found.sort((a, b) => inName(b) - inName(a));
}
