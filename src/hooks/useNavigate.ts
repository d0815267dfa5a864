import { router, type Href } from 'expo-router';

import type { CheckInRef, Day, EnergyLevel, ScheduleItem } from '@/data/model';
import type { ActivityPreset } from '@/logic/forms';
import { useChangeView } from './useViewState';

/** Every way between screens, so that paths are written once. */
export function useNavigate() {
  const changeView = useChangeView();

  function toTab(href: Href) {
    // Two steps, so that Back from the tab leads to the tab before it.
    if (router.canDismiss()) router.dismissAll();
    router.navigate(href);
  }

  return {
    back: () => (router.canGoBack() ? router.back() : router.replace('/')),
    today: () => toTab('/'),
    library: () => toTab('/library'),
    /** On whichever day it shows. */
    schedule: () => toTab('/schedule'),
    todaysPlan() {
      changeView({ scheduleDay: undefined });
      toTab('/schedule');
    },
    checkIn(checkInLevel?: EnergyLevel) {
      changeView({ checkInLevel });
      router.push('/check-in');
    },
    editCheckIn: ({ date, id }: CheckInRef) => router.push({ pathname: '/day/[date]/check-in', params: { date, id } }),
    suggestions: () => router.push('/suggestions'),
    newActivity(activityPreset?: ActivityPreset) {
      changeView({ activityPreset });
      router.push('/activity/new');
    },
    activity: (id: string) => router.push({ pathname: '/activity/[id]', params: { id } }),
    reorderLibrary: () => router.push('/reorder-library'),
    addToDay: (date: Day) => router.push({ pathname: '/day/[date]/add', params: { date } }),
    newItem: (date: Day, activity: string, how: 'push' | 'replace' = 'push') =>
      router[how]({ pathname: '/day/[date]/time', params: { date, activity } }),
    reorderDay: (date: Day) => router.push({ pathname: '/day/[date]/reorder', params: { date } }),
    itemTime: ({ date, id }: ScheduleItem) => router.push({ pathname: '/day/[date]/time', params: { date, item: id } }),
    weather: () => router.push('/weather'),
    settings: () => router.push('/settings'),
    makeRoom: () => router.navigate('/make-room'),
  };
}
