import { LIMITS } from '@/data/limits';
import type { Activity, ActivityDetails } from '@/data/model';
import { missingStarters } from '@/logic/library';
import { nextSortOrder } from '@/logic/order';
import { plannedFrom, upcomingItems } from '@/logic/schedule';
import { currentDay, timestamp } from '@/services/clock';
import { newId } from '@/services/ids';
import { activitiesAdded, activityChanged, activityDeleted } from '@/storage/slices/activities';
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
    return { added: added.length };
  };

export const addStarters = (): Thunk<Outcome> => (dispatch, getState) =>
  dispatch(addActivities(missingStarters(getState().activities)));

export const changeActivity =
  (id: string, changes: Partial<ActivityDetails & Pick<Activity, 'favorite' | 'archived'>>): Thunk =>
  (dispatch, getState) => {
    const relabelled = changes.name !== undefined || changes.emoji !== undefined;
    const affected = relabelled ? plannedFrom(getState().items, id, currentDay()) : [];
    dispatch(activityChanged({ id, changes: { ...changes, updatedAt: timestamp() }, affected }));
  };

export const deleteActivity =
  (id: string): Thunk =>
  (dispatch, getState) => {
    dispatch(activityDeleted({ id, affected: upcomingItems(getState().items, id, currentDay()) }));
  };
