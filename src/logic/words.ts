import { LEVELS } from '@/data/levels';
import type { EnergyLevel } from '@/data/model';

export const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "rain", "rain and cold", "rain, cold and wind". */
export const listed = (parts: readonly string[]) =>
  parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;

export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that are present. */
export const joined = (parts: readonly (string | false | null | undefined)[], separator = ', ') =>
  parts.filter(Boolean).join(separator);

export const feeling = (level: EnergyLevel) => LEVELS[level].label.toLowerCase();

export const shortMinutes = (minutes: number | null) => (minutes === null ? null : `${minutes} min`);

export function spokenMinutes(minutes: number | null): string | null {
  if (minutes === null) return null;
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return joined([hours > 0 && counted(hours, 'hour'), rest > 0 && counted(rest, 'minute')], ' ');
}
