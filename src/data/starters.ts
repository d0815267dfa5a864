import type { Category } from './categories';
import type { ActivityDetails, EnergyLevel } from './model';

type Row = [emoji: string, name: string, description: string, levels: EnergyLevel[], minutes: number, Category];

const [E, O, L, W] = ['energized', 'okay', 'low', 'overwhelmed'] as const;

// Every level gets a full list from these, even in bad weather.
const ROWS: Row[] = [
  ['🛋️', 'Quiet break', 'Rest somewhere with less light and noise.', [L, W], 15, 'Rest'],
  ['🥤', 'Drink and snack', 'Have something that suits you.', [L, W], 10, 'Self-care'],
  ['🚶', 'Short walk', 'Walk or wheel a route you know.', [E, O, L], 20, 'Outdoors'],
  ['💪', 'Home workout', 'Exercise seated or standing.', [E], 20, 'Movement'],
  ['🌳', 'Visit a park', 'Go alone or with someone.', [E], 60, 'Outdoors'],
  ['🍳', 'Cook a meal', 'Make something you like.', [E, O], 45, 'Home'],
  ['🎨', 'Hobby time', 'Spend time on an interest.', [E, O], 45, 'Hobbies'],
  ['🎧', 'Listen to music', 'Choose something familiar.', [O, L, W], 20, 'Rest'],
  ['💬', 'Call or message', 'Contact someone you like.', [E, O], 15, 'Social'],
  ['🧘', 'Stretch', 'Move gently. Stop if it hurts.', [E, O, L, W], 10, 'Movement'],
  ['🧺', 'Tidy one spot', 'Choose one shelf or table.', [E, O], 15, 'Home'],
  ['🌬️', 'Slow breathing', 'Breathe out slowly, at your pace.', [L, W], 5, 'Rest'],
];

export const STARTERS: readonly ActivityDetails[] = ROWS.map(
  ([emoji, name, description, energyLevels, durationMin, category]) => ({
    emoji,
    name,
    description,
    energyLevels,
    outdoor: category === 'Outdoors',
    durationMin,
    category,
  }),
);
