export const LIMITS = {
  name: 40,
  description: 200,
  note: 280,
  displayName: 40,
  minMinutes: 5,
  maxMinutes: 480,
  activities: 500,
  itemsPerDay: 100,
} as const;

export const RATINGS = [1, 2, 3, 4, 5] as const;
