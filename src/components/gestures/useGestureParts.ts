import { createLazyModuleHook } from '@/hooks/useLazyModule';

export const useGestureParts = createLazyModuleHook(() => import('./gestureParts'));
