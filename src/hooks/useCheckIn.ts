import type { Day, EnergyLevel } from '@/data/model';
import { checkIn } from '@/storage/actions/plan';
import { selectLatestCheckIn } from '@/storage/selectors';
import { useAppSelector, useAppDispatch } from './useStore';

export const useLatestCheckIn = (day: Day) => useAppSelector((state) => selectLatestCheckIn(state, day));

export function useSaveCheckIn() {
  const dispatch = useAppDispatch();
  return (level: EnergyLevel, note: string) => void dispatch(checkIn(level, note));
}
