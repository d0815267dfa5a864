import type { EnergyLevel } from './model';

interface LevelFacts {
  label: string;
  emoji: string;
  score: number;
  /** The longest list of suggestions. */
  cap: number;
  /** The longest activity to suggest. */
  maxMinutes: number;
  kindWord: string;
}

export const LEVEL_ORDER: readonly EnergyLevel[] = ['energized', 'okay', 'low', 'overwhelmed'];

export const LEVELS: Record<EnergyLevel, LevelFacts> = {
  energized: {
    label: 'Energized',
    emoji: '😄',
    score: 4,
    cap: 6,
    maxMinutes: Infinity,
    kindWord: 'Ways to use that energy. Keep what you like.',
  },
  okay: {
    label: 'Okay',
    emoji: '🙂',
    score: 3,
    cap: 6,
    maxMinutes: Infinity,
    kindWord: 'Ideas for a steady day. Keep what you like.',
  },
  low: {
    label: 'Low energy',
    emoji: '😴',
    score: 2,
    cap: 4,
    maxMinutes: Infinity,
    kindWord: 'Go gently. Keep only what feels possible.',
  },
  overwhelmed: {
    label: 'Overwhelmed',
    emoji: '😣',
    score: 1,
    cap: 3,
    maxMinutes: 30,
    kindWord: 'One small thing, or none at all, is enough today.',
  },
};
