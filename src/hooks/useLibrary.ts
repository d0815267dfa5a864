import { useMemo } from 'react';

import { showToast } from '@/components/toast/showToast';
import type { Activity, ActivityDetails } from '@/data/model';
import { upcomingItems } from '@/logic/schedule';
import { addActivities, addStarters, changeActivity, deleteActivity } from '@/storage/actions/library';
import { selectActivities, selectActivity } from '@/storage/selectors';
import { activitiesReordered } from '@/storage/slices/activities';
import { useToday } from './useClock';
import { useAppDispatch, useAppSelector } from './useStore';

export const useActivities = () => useAppSelector(selectActivities);

/** The activities that are not archived, in the person's order. */
export function useActiveActivities() {
  const activities = useActivities();
  return useMemo(() => activities.filter(({ archived }) => !archived), [activities]);
}

export const useActivity = (id: string) => useAppSelector((state) => selectActivity(state, id));

export function useUpcomingItems(activityId: string) {
  const items = useAppSelector((state) => state.items);
  return upcomingItems(items, activityId, useToday());
}

export function useLibraryActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      add: (details: ActivityDetails) => dispatch(addActivities([details])),
      addStarters: () => dispatch(addStarters()),
      change: (...change: Parameters<typeof changeActivity>) => dispatch(changeActivity(...change)),
      remove: (id: string) => dispatch(deleteActivity(id)),
      reorder: (ids: string[]) => dispatch(activitiesReordered(ids)),
    }),
    [dispatch],
  );
}

/** Archives an activity, or restores an archived one, and says so. */
export function useArchiving() {
  const { change } = useLibraryActions();
  return ({ id, name, archived }: Activity) => {
    change(id, { archived: !archived });
    showToast(archived ? `${name} restored` : `${name} moved to Archived`);
  };
}
