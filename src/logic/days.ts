import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { ByMonth, Day } from '@/data/model';

const DAY_FORM = /^\d{4}-\d\d-\d\d$/;

/** What the calendar and the clock on the wall say. */
export interface WallTime {
  day: Day;
  time: string;
}

/** Reads an instant in the device's time zone. */
export type LocalTime = (instant: number) => WallTime;

const dayOf = (date: Date | number): Day => lightFormat(date, 'yyyy-MM-dd');

/** The wall time that a `Date` shows. */
export const wallTimeOf = (date: Date | number): WallTime => ({ day: dayOf(date), time: lightFormat(date, 'HH:mm') });

export const monthOf = (day: Day) => day.slice(0, 7);

export const daysOfMonth = (month: string): Day[] =>
  Array.from(
    { length: getDaysInMonth(parseISO(month)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );

export const shiftDay = (day: Day, by: number): Day => dayOf(addDays(parseISO(day), by));

/** The first of the `length` days that end on `last`. */
export const rangeStart = (last: Day, length: number) => shiftDay(last, 1 - length);

/** Monday is 0. */
export const weekdayOf = (day: Day) => (parseISO(day).getDay() + 6) % 7;

/** Years before 1900 are refused: date libraries misread the smallest ones. */
export const isDay = (value: unknown): value is Day =>
  typeof value === 'string' && DAY_FORM.test(value) && value >= '1900' && isValid(parseISO(value));

const formatter = (pattern: string) => (day: Day) => format(parseISO(day), pattern);

export const shortDay = formatter('EEE d MMM');
export const longDay = formatter('EEEE d MMMM');
export const dayAndMonth = formatter('d MMM');
export const monthAndYear = formatter('MMMM yyyy');

export const dateAndTime = ({ day, time }: WallTime) => `${shortDay(day)} ${day.slice(0, 4)}, ${time}`;

/** "Today, Thu 14 Jan" for the nearest three days, and "Saturday 16 January" for the rest, with any other year named. */
export function dayTitle(day: Day, today: Day): string {
  const near = ['Yesterday', 'Today', 'Tomorrow'].find((_, index) => day === shiftDay(today, index - 1));
  if (near) return `${near}, ${shortDay(day)}`;
  const year = day.slice(0, 4);
  return today.startsWith(year) ? longDay(day) : `${shortDay(day)} ${year}`;
}

/** The records from `first` to `last`, reading only the months between them. */
export function recordsBetween<T extends { date: Day }>(months: ByMonth<T>, first: Day, last: Day): T[] {
  const [firstMonth, lastMonth] = [monthOf(first), monthOf(last)];
  return Object.keys(months)
    .filter((month) => month >= firstMonth && month <= lastMonth)
    .sort()
    .flatMap((month) => months[month]?.filter(({ date }) => date >= first && date <= last) ?? []);
}
