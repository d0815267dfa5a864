import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { NOT_A_DATE, NotFound } from '@/components/layout/NotFound';
import type { Day } from '@/data/model';
import { isDay } from '@/logic/days';

type Props = { page: ComponentType<{ day: Day }> };

/** Shows a page for the date in the address. That date holds past midnight, so the page saves to the day it shows. */
export function LinkedDay({ page: DayPage }: Props) {
  const { date } = useLocalSearchParams();
  return isDay(date) ? <DayPage day={date} /> : <NotFound reason={NOT_A_DATE} />;
}
