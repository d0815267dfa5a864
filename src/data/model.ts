export type EnergyLevel = 'energized' | 'okay' | 'low' | 'overwhelmed';
export type TemperatureUnit = 'C' | 'F';

/** A local calendar day, YYYY-MM-DD. It never shifts once written. */
export type Day = string;

export interface Activity {
  id: string;
  emoji: string;
  name: string;
  description: string;
  energyLevels: EnergyLevel[];
  outdoor: boolean;
  durationMin: number | null;
  category: string;
  favorite: boolean;
  sortOrder: number;
  archived: boolean;
  createdAt: string;
  updatedAt: string;
}

/** The part of an activity that the Editor sets. */
export type ActivityDetails = Pick<
  Activity,
  'emoji' | 'name' | 'description' | 'energyLevels' | 'outdoor' | 'durationMin' | 'category'
>;

export interface CheckIn {
  id: string;
  date: Day;
  level: EnergyLevel;
  note: string;
  createdAt: string;
}

export interface ScheduleItem {
  id: string;
  date: Day;
  activityId: string;
  nameSnapshot: string;
  emojiSnapshot: string;
  startTime: string | null;
  durationMin: number | null;
  sortOrder: number;
  status: 'planned' | 'done' | 'skipped';
  rating: number | null;
  completedAt: string | null;
  source: 'suggestion' | 'manual';
}

export type Timing = Pick<ScheduleItem, 'startTime' | 'durationMin'>;

export interface Conditions {
  tempC: number;
  windMs: number;
  precipNextHourMm: number;
}

export interface HourlyForecast {
  time: string;
  tempC: number;
  symbol: string;
  precipMm: number;
}

export interface WeatherCache {
  lat: number;
  lon: number;
  fetchedAt: string;
  expiresAt: string;
  current: Conditions & { symbol: string };
  hourly: HourlyForecast[];
  /** Set by the stand-in alone, so its weather is never taken for the real thing. */
  sample?: true;
}

export interface Settings {
  unit: TemperatureUnit;
  locationEnabled: boolean;
  locationAsked: boolean;
  displayName: string;
  shareIncludeDescriptions: boolean;
  onboardingDone: boolean;
}

/** Records under their YYYY-MM, each month in the order saved. */
export type ByMonth<T> = Record<string, T[]>;

/** Everything that is stored. */
export interface PlannerData {
  activities: Activity[];
  items: ByMonth<ScheduleItem>;
  checkIns: ByMonth<CheckIn>;
  settings: Settings;
  weather: WeatherCache | null;
}
