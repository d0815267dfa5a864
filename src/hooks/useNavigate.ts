import { useRouter, type Href } from 'expo-router';
import { useMemo } from 'react';

import type { Day, EnergyLevel, ScheduleItem } from '@/data/model';
import { currentDay } from '@/services/clock';

// Today is kept out of the address, so that the Schedule follows it past midnight.
const unlessToday = (day?: Day) => (day === currentDay() ? undefined : day);

/** Every way between screens, so that paths are written once. */
export function useNavigate() {
  const router = useRouter();
  return useMemo(() => {
    function toTab(href: Href) {
      // Two steps, so that Back from the tab leads to the tab before it.
      if (router.canDismiss()) router.dismissAll();
      router.navigate(href);
    }
    return {
      back: () => (router.canGoBack() ? router.back() : router.replace('/')),
      today: () => toTab('/'),
      library: () => toTab('/library'),
      schedule: (day?: Day) => toTab(unlessToday(day) ? `/schedule?date=${day}` : '/schedule'),
      showDay: (day: Day) => router.setParams({ date: unlessToday(day) }),
      checkIn: (level?: EnergyLevel) => router.push(level ? `/check-in?level=${level}` : '/check-in'),
      checkInInstead: (level?: EnergyLevel) => router.replace(level ? `/check-in?level=${level}` : '/check-in'),
      suggestions: () => router.push('/suggestions'),
      suggestionsInstead: () => router.replace('/suggestions'),
      newActivity: (level?: EnergyLevel) => router.push(level ? `/activity/new?level=${level}` : '/activity/new'),
      activity: (id: string) => router.push(`/activity/${encodeURIComponent(id)}`),
      reorderLibrary: () => router.push('/reorder-library'),
      addToDay: (day: Day) => router.push(`/day/${day}/add`),
      newItem: (day: Day, activityId: string) =>
        router.push(`/day/${day}/time?activity=${encodeURIComponent(activityId)}`),
      reorderDay: (day: Day) => router.push(`/day/${day}/reorder`),
      itemTime: ({ date, id }: ScheduleItem) => router.push(`/day/${date}/time?item=${encodeURIComponent(id)}`),
      weather: () => router.push('/weather'),
      settings: () => router.push('/settings'),
    };
  }, [router]);
}
