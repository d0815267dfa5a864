import type { Activity, EnergyLevel, ScheduleItem } from '@/data/model';
import { suitsLevel } from './suggestions';

/** What an earlier list put on the day, and does not suit a hard one. Nothing that the person arranged is in it. */
export function itemsToLighten(
  dayItems: readonly ScheduleItem[],
  activities: readonly Activity[],
  level: EnergyLevel,
): ScheduleItem[] {
  if (level !== 'low' && level !== 'overwhelmed') return [];
  return dayItems.filter(({ source, status, startTime, repeatId, activityId, durationMin }) => {
    if (source !== 'suggestion' || status !== 'planned' || startTime !== null || repeatId) return false;
    // Of a deleted activity, only the length is known.
    const energyLevels = activities.find(({ id }) => id === activityId)?.energyLevels ?? [level];
    return !suitsLevel({ energyLevels, durationMin }, level);
  });
}
