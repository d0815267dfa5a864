import type { CheckIn, Day, EnergyLevel } from '@/data/model';
import { checkIn, editCheckIn } from '@/storage/actions/checkIns';
import { selectDayCheckIns, selectLatestCheckIn } from '@/storage/selectors';
import { checkInRemoved } from '@/storage/slices/checkIns';
import { undoable } from '@/storage/undo';
import { useAppDispatch, useAppSelector } from './useStore';

export const useLatestCheckIn = (day: Day) => useAppSelector((state) => selectLatestCheckIn(state, day));

export const useDayCheckIns = (day: Day) => useAppSelector((state) => selectDayCheckIns(state, day));

/** Each day's latest level. */
export function useMonthLevels(month: string) {
  const checkIns = useAppSelector((state) => state.checkIns[month]);
  return new Map(checkIns?.map(({ date, level }) => [date, level]));
}

export function useCheckInActions() {
  const dispatch = useAppDispatch();
  return {
    add: (level: EnergyLevel, note: string) => dispatch(checkIn(level, note)),
    edit: (before: CheckIn, level: EnergyLevel, note: string) => dispatch(editCheckIn(before, level, note)),
    remove: (mistaken: CheckIn) => dispatch(undoable('Check-in removed', () => dispatch(checkInRemoved(mistaken)))),
  };
}
