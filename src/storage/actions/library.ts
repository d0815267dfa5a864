import { LIMITS } from '@/data/limits';
import type { Activity, ActivityDetails } from '@/data/model';
import { nextSortOrder } from '@/logic/order';
import { relabel, unplan } from '@/logic/planChanges';
import { missingStarters } from '@/logic/starters';
import { currentDay, timestamp } from '@/services/clock';
import { newId } from '@/services/ids';
import { selectActivity } from '@/storage/selectors';
import { activitiesAdded, activityChanged, activityDeleted } from '@/storage/slices/activities';
import { planChanged } from '@/storage/slices/items';
import type { Thunk } from '@/storage/store';
import type { Outcome } from './outcome';

export const addActivities =
  (list: readonly ActivityDetails[]): Thunk<Outcome> =>
  (dispatch, getState) => {
    const { activities } = getState();
    if (activities.length + list.length > LIMITS.activities) {
      return { refusal: `Your Library can hold ${LIMITS.activities} activities. Delete some to make room.` };
    }
    const [first, at] = [nextSortOrder(activities), timestamp()];
    const added = list.map((details, index) => ({
      id: newId(),
      ...details,
      favorite: false,
      sortOrder: first + index,
      archived: false,
      createdAt: at,
      updatedAt: at,
    }));
    if (added.length > 0) dispatch(activitiesAdded(added));
    return { added };
  };

export const addStarters = (): Thunk<Outcome> => (dispatch, getState) =>
  dispatch(addActivities(missingStarters(getState().activities)));

export const changeActivity =
  (id: string, changes: Partial<ActivityDetails & Pick<Activity, 'favorite' | 'archived'>>): Thunk =>
  (dispatch, getState) => {
    const before = selectActivity(getState(), id);
    if (!before) return;
    dispatch(activityChanged({ id, changes: { ...changes, updatedAt: timestamp() } }));
    const after = { ...before, ...changes };
    if (after.name !== before.name || after.emoji !== before.emoji) {
      dispatch(planChanged(relabel(getState(), after, currentDay())));
    }
  };

export const deleteActivity =
  (id: string): Thunk =>
  (dispatch, getState) => {
    dispatch(planChanged(unplan(getState(), id, currentDay())));
    dispatch(activityDeleted({ id }));
  };
