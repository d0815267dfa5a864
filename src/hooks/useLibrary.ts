import type { Activity, ActivityDetails } from '@/data/model';
import { deleteQuestion } from '@/logic/repeatWords';
import { addActivities, addStarters, changeActivity, deleteActivity } from '@/storage/actions/library';
import { selectActivities, selectActivity } from '@/storage/selectors';
import { activitiesReordered } from '@/storage/slices/activities';
import { undoable } from '@/storage/undo';
import { useToday } from './useClock';
import { useAppDispatch, useAppSelector } from './useStore';

export const useActivities = () => useAppSelector(selectActivities);

/** The activities that are not archived, in the person's order. */
export function useActiveActivities() {
  return useActivities().filter(({ archived }) => !archived);
}

export const useActivity = (id: string) => useAppSelector((state) => selectActivity(state, id));

/** What deleting an activity would do to the days ahead, in words. */
export function useDeleteQuestion(activityId: string) {
  const today = useToday();
  return useAppSelector((state) => deleteQuestion(state, activityId, today));
}

export function useLibraryActions() {
  const dispatch = useAppDispatch();
  return {
    add: (details: ActivityDetails) => dispatch(addActivities([details])),
    addStarters: () => dispatch(addStarters()),
    change: (...change: Parameters<typeof changeActivity>) => dispatch(changeActivity(...change)),
    remove: (id: string) => dispatch(deleteActivity(id)),
    reorder: (ids: string[]) => dispatch(activitiesReordered(ids)),
  };
}

/** Archives an activity, or restores an archived one, with Undo. */
export function useToggleArchived() {
  const dispatch = useAppDispatch();
  return ({ id, name, archived }: Activity) =>
    dispatch(
      undoable(`${name} ${archived ? 'restored' : 'archived'}`, () =>
        dispatch(changeActivity(id, { archived: !archived })),
      ),
    );
}
