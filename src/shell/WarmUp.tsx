import { router, usePathname } from 'expo-router';
import { Activity, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { lazyGestures } from '@/components/gestures/useGestureParts';
import { lazyPlots } from '@/components/statistics/lazyPlots';
import { lazyPages } from './lazyPage';

/** Long enough for the step before to be drawn, and for a tap to get in first. */
const PAUSE_MS = 400;
const pause = (ms = PAUSE_MS) => new Promise((resolve) => setTimeout(resolve, ms));

/** While Today is being read, loads and runs the code of the next screens, the likeliest first. It shows nothing. */
export function WarmUp() {
  const [rehearsal, setRehearsal] = useState<ReactNode>();
  const onToday = usePathname() === '/';
  // "Add to today" ends there. From any screen but Today, this would disturb the screens that are open.
  const prepareSchedule = useEffectEvent(() => onToday && router.prefetch('/schedule'));

  useEffect(() => {
    async function warmUp() {
      await pause(50);
      const { CheckInFlow } = await lazyPages.load();
      setRehearsal(<CheckInFlow startOnList={false} />);
      await pause();
      prepareSchedule();
      await pause(4 * PAUSE_MS);
      const { SwipeableRow } = await lazyGestures.load();
      setRehearsal(
        <SwipeableRow label="" onSwiped={() => {}}>
          {null}
        </SwipeableRow>,
      );
      await pause();
      const { SamplePlots } = await lazyPlots.load();
      setRehearsal(<SamplePlots />);
      await pause(4 * PAUSE_MS);
      setRehearsal(null);
    }
    // Whatever fails here is loaded again, and reported, by the screen that needs it.
    warmUp().catch(() => undefined);
  }, []);

  return <Activity mode="hidden">{rehearsal}</Activity>;
}
