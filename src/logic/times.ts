import { oneLine, plainDigits } from './text';

const DAY_MINUTES = 24 * 60;
const FIRST_GUESS = '09:00';
const TYPED_TIME =
  /^(\d{1,2})(?: ?[:.,h ]? ?(\d\d)(?::[0-5]\d)?)? ?(?:h(?:rs?)?|o['’]?clock)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
const NAMED_TIME = /^(?:12(?::00)? ?)?(noon|mid-?day|midnight)$/;

export const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** HH:mm, trimmed to 23:59. */
export function timeAt(minutes: number): string {
  const trimmed = Math.min(minutes, DAY_MINUTES - 1);
  return `${twoDigits(Math.floor(trimmed / 60))}:${twoDigits(trimmed % 60)}`;
}

function partsOf(typed: string) {
  const text = oneLine(plainDigits(typed))
    .toLowerCase()
    .replace(NAMED_TIME, (_, name) => (name === 'midnight' ? '00' : '12'));
  const [, hour, minute = '0', half] = TYPED_TIME.exec(text) ?? [];
  return { hour, minute, half };
}

/** Reads "9", "930", "9.30", "9h", "14:30", "2:30 pm" or "noon" as HH:mm. Anything else gives null. */
export function readTime(typed: string): string | null {
  const { half, ...digits } = partsOf(typed);
  const [hour, minute] = [Number(digits.hour), Number(digits.minute)];
  if (!(hour <= 23) || minute > 59 || (half === 'a' && hour > 12) || (half === 'p' && hour === 0)) return null;
  const time = timeAt(hour * 60 + minute);
  return half ? inHalf(time, half === 'a' ? 'am' : 'pm') : time;
}

/** True from 1:00 to 6:59 with no am, pm or leading zero: that is as likely the afternoon as the night. */
export function isAmbiguousTime(typed: string): boolean {
  const { hour = '', half } = partsOf(typed);
  return /^[1-6]$/.test(hour) && !half && readTime(typed) !== null;
}

const HALF_DAY = DAY_MINUTES / 2;

export const inHalf = (time: string, half: 'am' | 'pm') =>
  timeAt((minutesOf(time) % HALF_DAY) + (half === 'pm' ? HALF_DAY : 0));

/** Moves a time around the clock. With no time yet, it starts from the morning. */
export const nudgeTime = (time: string | null, by: number) =>
  time ? timeAt((minutesOf(time) + by + DAY_MINUTES) % DAY_MINUTES) : FIRST_GUESS;

/** "2:30 pm", to show how a typed time was understood. */
export function twelveHourTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}
