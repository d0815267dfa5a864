import Fuse from 'fuse.js/basic';

import type { Activity } from '@/data/model';
import { fold } from './text';

// Below four letters, or with emoji, nearly everything is one slip away from a match.
const FORGIVABLE = /^[^\uD800-\uDFFF]{4,32}$/;
/** More than any name and description hold. */
const MOST_WORDS = 120;
const EXACT = { threshold: 0, ignoreLocation: true, isCaseSensitive: true };

const wordsOf = (text: string) =>
  fold(text)
    .split(/[ ,.;:!?()"/-]+/)
    .filter(Boolean);

/** "walking", "walks" and "walked" give "walk"; "swimming" gives "swim"; "dance" and "dancing" give "danc". */
const stemOf = (word: string) =>
  word.replace(/^(.{3,}?)(?:ing|ies|ed|es|'s|[sey])$/, '$1').replace(/^(.{2,})(.)\2$/, '$1$2');

const holds = (word: string, part: string) => word.length >= part.length && Fuse.match(part, word, EXACT).isMatch;

/** Fuse finds a word inside another, so it is asked both ways round. It counts two swapped letters as two slips. */
function isOneSlipFrom(typed: string, word: string): boolean {
  if (!FORGIVABLE.test(typed) || Math.abs(typed.length - word.length) > 1) return false;
  const slips = [...typed].sort().join() === [...word].sort().join() && typed[0] === word[0] ? 2 : 1;
  const near = (a: string, b: string) => Fuse.match(a, b, { ...EXACT, threshold: slips / a.length }).isMatch;
  return near(typed, word) && near(word, typed);
}

/** The library's words that a typed one can mean. A typo is looked for only in names, and only if the word is not there as typed. */
function meaningsOf(typed: string, vocabulary: readonly string[], names: readonly string[]): Set<string> {
  const stem = stemOf(typed);
  const found = vocabulary.filter((word) => holds(word, typed) || stemOf(word) === stem);
  return new Set(
    found.length > 0 ? found : names.filter((word) => isOneSlipFrom(typed, word) || isOneSlipFrom(stem, stemOf(word))),
  );
}

const activityWords = new WeakMap<Activity, { name: string[]; all: string[] }>();

function wordsIn(activity: Activity) {
  let words = activityWords.get(activity);
  if (!words) {
    const name = wordsOf(activity.name);
    words = { name, all: [...name, ...wordsOf(`${activity.emoji} ${activity.description}`)] };
    activityWords.set(activity, words);
  }
  return words;
}

/** The activities that hold every word typed, in any order, those with the words in their name first. */
export function searchActivities(activities: readonly Activity[], query: string): readonly Activity[] {
  const typed = [...new Set(wordsOf(query))];
  if (typed.length === 0) return activities;
  if (typed.length > MOST_WORDS) return [];
  const vocabulary = (part: 'name' | 'all') => [...new Set(activities.flatMap((activity) => wordsIn(activity)[part]))];
  const [all, names] = [vocabulary('all'), vocabulary('name')];
  const meanings = typed.map((word) => meaningsOf(word, all, names));
  const holdsAll = (words: string[]) => meanings.every((meant) => words.some((word) => meant.has(word)));
  const inName = (activity: Activity) => Number(holdsAll(wordsIn(activity).name));
  return activities.filter((activity) => holdsAll(wordsIn(activity).all)).sort((a, b) => inName(b) - inName(a));
}
