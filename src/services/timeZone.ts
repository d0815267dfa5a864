import { getCalendars } from 'expo-localization';

import type { LocalTime } from '@/logic/days';
import { timeAt } from '@/logic/times';

// Hermes keeps the zone that it started in, so after travel `Date` is wrong until a restart. The system is asked instead.
export const systemTimeZone = () => getCalendars()[0].timeZone ?? undefined;

export function localTimeIn(timeZone: string | undefined): LocalTime {
  const digits = '2-digit';
  const fields = { year: 'numeric', month: digits, day: digits, hour: digits, minute: digits } as const;
  const formatter = new Intl.DateTimeFormat('en-GB', { timeZone, hour12: false, ...fields });
  return (instant) => {
    // "14/01/2027, 08:00". Only the digits are read, as the marks between them differ from one engine to another.
    const [day, month, year, hour, minute] = formatter.format(instant).match(/\d+/g) ?? [];
    return { day: `${year}-${month}-${day}`, time: timeAt((Number(hour) % 24) * 60 + Number(minute)) };
  };
}
