import type { Activity, Day, ScheduleItem } from '@/data/model';
import { isSettled, itemOnPlan } from '@/logic/suggestions';
import { currentDay } from '@/services/clock';
import { selectDayItems } from '@/storage/selectors';
import type { Thunk } from '@/storage/store';
import type { Outcome } from './outcome';
import { addItems, newItem, setStatus } from './plan';

/**
 * Appends to Anytime. Nothing goes on the day twice, except what is done and named in `again`, and what was skipped is
 * put back. A list made on another day adds nothing.
 */
export const addSuggested =
  (listDay: Day, activities: readonly Activity[], again: readonly string[] = []): Thunk<Outcome> =>
  (dispatch, getState) => {
    if (listDay !== currentDay()) return { refusal: "It's a new day. Check in again for a new list." };
    const dayItems = selectDayItems(getState(), listDay);
    const added: ScheduleItem[] = [];
    const skipped: ScheduleItem[] = [];
    for (const activity of activities) {
      const onPlan = itemOnPlan(dayItems, activity.id);
      if (onPlan?.status === 'skipped') skipped.push(onPlan);
      else if (!isSettled(onPlan, again)) {
        added.push(newItem(listDay, activity, { startTime: null, durationMin: activity.durationMin }, 'suggestion'));
      }
    }
    const refusal = dispatch(addItems(listDay, added));
    if (refusal) return { refusal };
    for (const item of skipped) dispatch(setStatus(item, 'planned'));
    return { added: [...added, ...skipped] };
  };
