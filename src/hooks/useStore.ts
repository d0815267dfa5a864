import { useDispatch, useSelector, useStore } from 'react-redux';

import type { PlannerDispatch, PlannerState } from '@/storage/store';

export const usePlanner = useSelector.withTypes<PlannerState>();
export const usePlannerDispatch = useDispatch.withTypes<PlannerDispatch>();
export const usePlannerStore = useStore<PlannerState>;
