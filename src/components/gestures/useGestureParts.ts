import { loadedLater } from '@/hooks/useLater';

export const useGestureParts = loadedLater(() => import('./gestureParts'));
