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
  /** "Suggest after a check-in". Absent means on. */
  suggest?: boolean;
  createdAt: string;
  updatedAt: string;
}

/** The part of an activity that the Editor sets. */
export type ActivityDetails = Pick<
  Activity,
  'emoji' | 'name' | 'description' | 'energyLevels' | 'outdoor' | 'durationMin' | 'category' | 'suggest'
>;

export interface CheckIn {
  id: string;
  date: Day;
  level: EnergyLevel;
  note: string;
  createdAt: string;
}

/** All that a list of suggestions needs of its check-in. */
export type CheckInRef = Pick<CheckIn, 'id' | 'date' | 'level'>;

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
  /** The repeat that this is one day of. */
  repeatId?: string;
  /** Set on an item that went from skipped to done, so that unticking it gives skipped again. */
  wasSkipped?: true;
}

export type Timing = Pick<ScheduleItem, 'startTime' | 'durationMin'>;

/** How a repeat runs from one day until its next period begins. With no weekdays, it has stopped. */
export interface RepeatPeriod extends Timing, Pick<ScheduleItem, 'nameSnapshot' | 'emojiSnapshot'> {
  from: Day;
  /** Monday is 0. Each weekday has its own place among that day's items. */
  weekdays: { weekday: number; sortOrder: number }[];
}

/** A weekly item. Its days are worked out when they are read, and stored as items only once they are changed. */
export interface Repeat {
  id: string;
  activityId: string;
  /** In date order. A change starts a new period, so earlier days stay as they were. */
  periods: RepeatPeriod[];
  removed: Day[];
}

/** The weather at one moment, as far as it affects a score. */
export interface Conditions {
  tempC: number;
  windMs: number;
  precipNextHourMm: number;
}

export interface HourlyForecast {
  time: string;
  tempC: number;
  windMs: number;
  symbol: string;
  precipMm: number;
}

/** The forecast: what the provider said about the coming hours. `current` is for the moment it was fetched. */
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

/** What belongs to this device alone, and so is in no copy. */
export interface DeviceState {
  lastCopyAt: string | null;
  /** When the forecast provider last asked the app to wait. */
  forecastRefusedAt: string | null;
  /** The set-aside rows that the person has been told about. */
  dismissedDamage: string[];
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
  repeats: Repeat[];
  device: DeviceState;
  /** The original text of each damaged row, by the key that it is kept under. */
  setAside: Record<string, string>;
}

export type Plan = Pick<PlannerData, 'items' | 'repeats'>;
