import { useSyncExternalStore } from 'react';

import { currentDay, currentMinute, watchClock } from '@/services/clock';

/** Today's date. It rolls over at local midnight and on coming back to the app. */
export const useToday = () => useSyncExternalStore(watchClock, currentDay);

/** A number that changes each minute. */
export const useMinute = () => useSyncExternalStore(watchClock, currentMinute);
