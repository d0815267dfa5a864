import { plainDigits } from './text';

const DAY_MINUTES = 24 * 60;
const FIRST_GUESS = '09:00';
const TYPED_TIME = /^(\d{1,2})(?:\s*[:.h ]?\s*(\d\d))?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;

export const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** HH:mm, trimmed to 23:59. */
export function timeAt(minutes: number): string {
  const trimmed = Math.min(minutes, DAY_MINUTES - 1);
  return `${twoDigits(Math.floor(trimmed / 60))}:${twoDigits(trimmed % 60)}`;
}

/** Reads "9", "930", "9.30", "14:30" or "2:30 pm" as HH:mm. Anything else gives null. */
export function readTime(typed: string): string | null {
  const match = TYPED_TIME.exec(plainDigits(typed).toLowerCase());
  if (!match) return null;
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59 || hour > (half ? 12 : 23) || (half && hour === 0)) return null;
  return timeAt((half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute);
}

/** Moves a time around the clock. With no time yet, it starts from the morning. */
export const nudgeTime = (time: string | null, by: number) =>
  time ? timeAt((minutesOf(time) + by + DAY_MINUTES) % DAY_MINUTES) : FIRST_GUESS;

/** "2:30 pm", to show how a typed time was understood. */
export function twelveHourTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}
