import { useSyncExternalStore } from 'react';

import { currentDay, watchClock } from '@/services/clock';

/** Today's date. It rolls over at local midnight and on coming back to the app. */
export const useToday = () => useSyncExternalStore(watchClock, currentDay);
