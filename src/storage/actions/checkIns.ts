import type { CheckIn, EnergyLevel } from '@/data/model';
import { tidy } from '@/logic/text';
import { currentDay, timestamp } from '@/services/clock';
import { newId } from '@/services/ids';
import { checkInSaved } from '@/storage/slices/checkIns';

export const checkIn = (level: EnergyLevel, note: string, id = newId()) =>
  checkInSaved({ id, date: currentDay(), level, note: tidy(note), createdAt: timestamp() });

/** Keeps its date, its time and its place among the day's check-ins. */
export const editCheckIn = (before: CheckIn, level: EnergyLevel, note: string) =>
  checkInSaved({ ...before, level, note: tidy(note) });
