import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { NotFound, NOT_A_DATE } from '@/components/layout/NotFound';
import type { Day } from '@/data/model';
import { isDay } from '@/logic/days';

/** Makes a page for the date in its address. That date holds past midnight, so the page saves to the day it shows. */
export function forLinkedDay(DayPage: ComponentType<{ day: Day }>) {
  return function LinkedDay() {
    const { date } = useLocalSearchParams();
    return isDay(date) ? <DayPage day={date} /> : <NotFound reason={NOT_A_DATE} />;
  };
}
