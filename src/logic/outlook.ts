import { getPosition } from 'suncalc';

import type { WeatherCache } from '@/data/model';
import type { LocalTime } from './days';
import { conditionsAt, hoursAhead, isFresh, startOfHour } from './forecast';
import { describeSky, type Precipitation } from './sky';
import { weatherCauses, type WeatherCause } from './weather';

/** What a valid forecast says about this moment and the rest of today. Times are local. */
export interface Outlook {
  conditions: WeatherCache['current'];
  causes: WeatherCause[];
  /** What falls in the next hour, however little. */
  falling: Precipitation | null;
  dark: boolean;
  storm: 'now' | { from: string } | null;
  /** The first unsuitable hour left today, while it is suitable now. */
  worse: { from: string; causes: WeatherCause[] } | null;
  /** The first suitable daylight hour left today, while it is unsuitable now. */
  betterFrom: string | null;
}

/** The sun's height, in degrees, when its upper edge sets. */
const SUNSET = -0.833;

/** Null with no forecast, or an expired one. */
export function outlookAt(forecast: WeatherCache | null, now: number, localTime: LocalTime): Outlook | null {
  const conditions = forecast && isFresh(forecast, now) && conditionsAt(forecast.hourly, now);
  if (!conditions) return null;
  const isDark = (instant: number) => getPosition(new Date(instant), forecast.lat, forecast.lon).altitude < SUNSET;
  const today = localTime(now).day;

  const hours = hoursAhead(forecast.hourly, now).map((hour) => {
    const { falling, thunder } = describeSky(hour.symbol);
    const causes = weatherCauses({ ...hour, precipNextHourMm: hour.precipMm }, falling);
    return { start: startOfHour(hour), falling, thunder, causes };
  });

  function laterToday(matches: (hour: (typeof hours)[number]) => unknown) {
    const hour = hours.find((each) => each.start > now && matches(each));
    const local = hour && localTime(hour.start);
    return hour && local?.day === today ? { from: local.time, causes: hour.causes } : null;
  }

  const falling = hours[0]?.falling ?? (conditions.precipNextHourMm > 0 ? (hours[1]?.falling ?? 'rain') : undefined);
  const causes = weatherCauses(conditions, falling);
  const suitable = causes.length === 0;
  const better = suitable
    ? null
    : laterToday((hour) => hour.causes.length === 0 && !hour.thunder && !isDark(hour.start));
  return {
    conditions,
    causes,
    falling: falling ?? null,
    dark: isDark(now),
    storm: hours[0]?.thunder ? 'now' : laterToday(({ thunder }) => thunder),
    worse: suitable ? laterToday((hour) => hour.causes.length > 0) : null,
    betterFrom: better?.from ?? null,
  };
}

/** Equal for two outlooks that give the same scores for the same reasons. */
export const penaltyOf = (outlook: Outlook | null) => outlook?.causes.join() ?? '';
