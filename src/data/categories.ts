export const CATEGORIES = [
  'Rest',
  'Self-care',
  'Movement',
  'Outdoors',
  'Home',
  'Social',
  'Hobbies',
  'Learning and work',
  'Appointments',
  'Other',
] as const;

export type Category = (typeof CATEGORIES)[number];
