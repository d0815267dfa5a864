import { useState } from 'react';

import type { CheckIn, Day, EnergyLevel } from '@/data/model';
import { newId } from '@/services/ids';
import { checkIn, editCheckIn } from '@/storage/actions/checkIns';
import { selectDayCheckIns, selectLatestCheckIn } from '@/storage/selectors';
import { checkInRemoved } from '@/storage/slices/checkIns';
import { undoable } from '@/storage/undo';
import { useAppDispatch, useAppSelector, useVisibleSelector } from './useStore';

export const useLatestCheckIn = (day: Day) => useVisibleSelector((state) => selectLatestCheckIn(state, day));

export const useDayCheckIns = (day: Day) => useVisibleSelector((state) => selectDayCheckIns(state, day));

/** Each day's latest level. */
export function useMonthLevels(month: string) {
  const checkIns = useAppSelector((state) => state.checkIns[month]);
  return new Map(checkIns?.map(({ date, level }) => [date, level]));
}

/** The id of the next check-in, known ahead so that its list can be drawn ahead. */
export function useNewCheckIn() {
  const dispatch = useAppDispatch();
  const [id, setId] = useState(newId);
  return {
    id,
    add: (level: EnergyLevel, note: string) => dispatch(checkIn(level, note, id)),
    renew: () => setId(newId()),
  };
}

export function useCheckInActions() {
  const dispatch = useAppDispatch();
  return {
    edit: (before: CheckIn, level: EnergyLevel, note: string) => dispatch(editCheckIn(before, level, note)),
    remove: (mistaken: CheckIn) => dispatch(undoable('Check-in removed', () => dispatch(checkInRemoved(mistaken)))),
  };
}
