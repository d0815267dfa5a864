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
    kindWord: 'Here are some ways to use that energy. Keep the ones you want.',
  },
  okay: {
    label: 'Okay',
    emoji: '🙂',
    score: 3,
    cap: 6,
    maxMinutes: Infinity,
    kindWord: 'These could suit a steady day. Keep the ones you want.',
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
