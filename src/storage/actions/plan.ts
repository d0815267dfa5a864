import { LIMITS } from '@/data/limits';
import type { Activity, Day, Repeat, ScheduleItem, Timing } from '@/data/model';
import { shortDay } from '@/logic/days';
import { nextSortOrder, rearranged } from '@/logic/order';
import {
  changeRepeat,
  firstOverfullDay,
  removeItem,
  startRepeat,
  stopRepeat,
  type PlanChange,
  type Scope,
} from '@/logic/planChanges';
import { repeatOf } from '@/logic/repeats';
import { timestamp } from '@/services/clock';
import { newId } from '@/services/ids';
import { selectDayItems } from '@/storage/selectors';
import { itemsSlice, planChanged } from '@/storage/slices/items';
import type { Thunk } from '@/storage/store';

type Refusal = string | undefined;

export const newItem = (
  date: Day,
  activity: Activity,
  timing: Timing,
  source: ScheduleItem['source'],
): ScheduleItem => ({
  id: newId(),
  date,
  activityId: activity.id,
  nameSnapshot: activity.name,
  emojiSnapshot: activity.emoji,
  ...timing,
  sortOrder: 0,
  status: 'planned',
  rating: null,
  completedAt: null,
  source,
});

/** Puts new items at the end of a day: all of them, or none. */
export const addItems =
  (date: Day, items: readonly ScheduleItem[]): Thunk<Refusal> =>
  (dispatch, getState) => {
    if (items.length === 0) return undefined;
    const existing = selectDayItems(getState(), date);
    if (existing.length + items.length > LIMITS.itemsPerDay) {
      return `A day can hold ${LIMITS.itemsPerDay} items, and this one has ${existing.length}. Nothing was added.`;
    }
    const first = nextSortOrder(existing);
    dispatch(planChanged({ put: items.map((item, index) => ({ ...item, sortOrder: first + index })) }));
    return undefined;
  };

const changeWithinLimit =
  (change: PlanChange & { repeats: Repeat[] }, first: Day): Thunk<Refusal> =>
  (dispatch, getState) => {
    const items = itemsSlice.reducer(getState().items, planChanged(change));
    const full = firstOverfullDay({ items, repeats: change.repeats }, first);
    if (full) return `A day can hold ${LIMITS.itemsPerDay} items, and ${shortDay(full)} is full. Nothing was changed.`;
    dispatch(planChanged(change));
    return undefined;
  };

/** Plans an activity by hand: on that day, or on the chosen weekdays from that day on. */
export const planActivity =
  (date: Day, activity: Activity, timing: Timing, weekdays: readonly number[] = []): Thunk<Refusal> =>
  (dispatch, getState) => {
    const item = newItem(date, activity, timing, 'manual');
    if (weekdays.length === 0) return dispatch(addItems(date, [item]));
    return dispatch(changeWithinLimit({ repeats: startRepeat(getState(), newId(), item, weekdays) }, date));
  };

export const changeItem = (item: ScheduleItem, changes: Partial<ScheduleItem>) =>
  planChanged({ put: [{ ...item, ...changes }] });

/** Gives an item its time and its weekdays, on its day and all later ones. */
export const replanFrom =
  (item: ScheduleItem, timing: Timing, weekdays: readonly number[]): Thunk<Refusal> =>
  (dispatch, getState) => {
    const plan = getState();
    if (repeatOf(plan.repeats, item))
      return dispatch(changeWithinLimit(changeRepeat(plan, item, timing, weekdays), item.date));
    if (weekdays.length === 0) return void dispatch(changeItem(item, timing));
    // An item can be the last day of a stopped repeat, which must not fill the place that it leaves.
    const { repeats } = removeItem(plan, item);
    const first = { ...item, ...timing, source: 'manual' as const, repeatId: newId() };
    const change = { put: [first], repeats: startRepeat({ ...plan, repeats }, first.repeatId, first, weekdays) };
    return dispatch(changeWithinLimit(change, item.date));
  };

export const takeOffPlan =
  (item: ScheduleItem, scope: Scope): Thunk =>
  (dispatch, getState) => {
    dispatch(planChanged((scope === 'day' ? removeItem : stopRepeat)(getState(), item)));
  };

/** Only a done item has a rating or a completion time. */
export const setStatus = (item: ScheduleItem, status: ScheduleItem['status']) =>
  changeItem(item, {
    status,
    rating: null,
    completedAt: status === 'done' ? timestamp() : null,
    wasSkipped: (status === 'done' && item.status === 'skipped') || undefined,
  });

export const reorderDay =
  (date: Day, ids: readonly string[]): Thunk =>
  (dispatch, getState) => {
    const items = selectDayItems(getState(), date);
    dispatch(planChanged({ put: rearranged(items, ids).filter((item) => !items.includes(item)) }));
  };
