import { LIMITS } from '@/data/limits';
import type { Activity, Day, EnergyLevel, ScheduleItem, Timing } from '@/data/model';
import { nextSortOrder } from '@/logic/order';
import { tidy } from '@/logic/text';
import { currentDay, timestamp } from '@/services/clock';
import { newId } from '@/services/ids';
import { selectDayItems } from '@/storage/selectors';
import { checkedIn } from '@/storage/slices/checkIns';
import { itemChanged, itemsAdded } from '@/storage/slices/items';
import type { Thunk } from '@/storage/store';
import type { Outcome } from './outcome';

export const checkIn = (level: EnergyLevel, note: string) =>
  checkedIn({ id: newId(), date: currentDay(), level, note: tidy(note), createdAt: timestamp() });

export const addItems =
  (date: Day, picks: readonly (Timing & { activity: Activity })[], source: ScheduleItem['source']): Thunk<Outcome> =>
  (dispatch, getState) => {
    const existing = selectDayItems(getState(), date);
    if (existing.length + picks.length > LIMITS.itemsPerDay) {
      return {
        refusal: `A day can hold ${LIMITS.itemsPerDay} items, and this one has ${existing.length}. Nothing was added.`,
      };
    }
    const first = nextSortOrder(existing);
    const items = picks.map(({ activity, startTime, durationMin }, index): ScheduleItem => ({
      id: newId(),
      date,
      activityId: activity.id,
      nameSnapshot: activity.name,
      emojiSnapshot: activity.emoji,
      startTime,
      durationMin,
      sortOrder: first + index,
      status: 'planned',
      rating: null,
      completedAt: null,
      source,
    }));
    if (items.length > 0) dispatch(itemsAdded({ date, items }));
    return { added: items.length };
  };

/** Appends to Anytime, leaving out what is already planned. A list made on another day adds nothing. */
export const addSuggested =
  (listDay: Day, activities: readonly Activity[]): Thunk<Outcome> =>
  (dispatch, getState) => {
    if (listDay !== currentDay()) return { refusal: "It's a new day. Check in again for a new list." };
    const planned = selectDayItems(getState(), listDay).filter(({ status }) => status === 'planned');
    const picks = activities
      .filter(({ id }) => !planned.some(({ activityId }) => activityId === id))
      .map((activity) => ({ activity, startTime: null, durationMin: activity.durationMin }));
    return dispatch(addItems(listDay, picks, 'suggestion'));
  };

/** Only a done item has a rating or a completion time. */
export const setStatus = (item: ScheduleItem, status: ScheduleItem['status']) =>
  itemChanged({ item, changes: { status, rating: null, completedAt: status === 'done' ? timestamp() : null } });

export const rate = (item: ScheduleItem, rating: number) => itemChanged({ item, changes: { rating } });

export const retime = (item: ScheduleItem, timing: Timing) => itemChanged({ item, changes: timing });
