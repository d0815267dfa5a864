import type { Day, EnergyLevel } from '@/data/model';
import { checkIn } from '@/storage/actions/plan';
import { selectLatestCheckIn } from '@/storage/selectors';
import { usePlanner, usePlannerDispatch } from './useStore';

export const useLatestCheckIn = (day: Day) => usePlanner((state) => selectLatestCheckIn(state, day));

export function useSaveCheckIn() {
  const dispatch = usePlannerDispatch();
  return (level: EnergyLevel, note: string) => void dispatch(checkIn(level, note));
}
