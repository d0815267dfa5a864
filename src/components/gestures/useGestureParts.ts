import { lazyModule, useLazyModule } from '@/hooks/useLazyModule';

export const lazyGestures = lazyModule(() => import('./gestureParts'));

export const useGestureParts = () => useLazyModule(lazyGestures);
