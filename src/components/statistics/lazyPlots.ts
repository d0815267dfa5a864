import { lazyModule } from '@/hooks/useLazyModule';

export const lazyPlots = lazyModule(() => import('./plots'));
