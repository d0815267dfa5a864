import type { Category } from './categories';
import type { PlannerData } from './model';

export const DEFAULT_EMOJI = '📌';
export const DEFAULT_CATEGORY: Category = 'Other';

export const FIRST_LAUNCH: PlannerData = {
  activities: [],
  items: {},
  checkIns: {},
  settings: {
    unit: 'C',
    locationEnabled: false,
    locationAsked: false,
    displayName: '',
    shareIncludeDescriptions: false,
    onboardingDone: false,
  },
  weather: null,
  repeats: [],
  device: { lastCopyAt: null, forecastRefusedAt: null, dismissedDamage: [] },
  setAside: {},
};
