import Fuse from 'fuse.js';

import type { Activity } from '@/data/model';
import { fold } from './text';

// Below three letters, or with emoji, nearly everything is one slip away from a match.
const FORGIVABLE = /^[^\uD800-\uDFFF]{3,64}$/;
const LETTERS_PER_SLIP = 8;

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

/** The names that hold the query with two letters swapped, or else with a letter wrong, missing or extra. */
function closestNames(activities: readonly Activity[], query: string): Activity[] {
  // Fuse counts a swap as two slips, and allowing two would match almost any short word.
  const swaps = [...query.slice(1)].map((next, at) => query.slice(0, at) + next + query[at] + query.slice(at + 2));
  const swapped = activities.filter((activity) => swaps.some((swap) => textsOf(activity).name.includes(swap)));
  if (swapped.length > 0) return swapped;
  const names = activities.map((activity) => textsOf(activity).name);
  const threshold = Math.ceil(query.length / LETTERS_PER_SLIP) / query.length;
  const fuse = new Fuse(names, { threshold, ignoreLocation: true, ignoreFieldNorm: true });
  return fuse.search(query).flatMap(({ refIndex }) => activities[refIndex] ?? []);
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
