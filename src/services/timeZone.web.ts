import { wallTimeOf, type LocalTime } from '@/logic/days';

// A browser's `Date` follows the system's zone by itself.
export const systemTimeZone = (): string | undefined => String(new Date().getTimezoneOffset());

export const localTimeIn = (): LocalTime => (instant) => wallTimeOf(instant);
