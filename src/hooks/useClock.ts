import { useSyncExternalStore } from 'react';

import { currentDay, getLocalTime, watchClock } from '@/services/clock';

/** Today's date. It rolls over at local midnight and on coming back to the app. */
export const useToday = () => useSyncExternalStore(watchClock, currentDay);

export const useLocalTime = () => useSyncExternalStore(watchClock, getLocalTime);
