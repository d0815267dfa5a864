import { useRef, useState } from 'react';
import { Dimensions, type ScrollViewProps } from 'react-native';

import { getLastTap, watchTaps } from '@/components/tapGuard/lastTap';
import { useWhileFocused } from '@/hooks/useWhileFocused';

/**
 * A list that is scrolled to its end slides down when it gets shorter or its window gets taller. At each tap this
 * gives the content a least height that leaves it where it is, whatever the tap takes away.
 */
export function useSteadyScroll() {
  const offset = useRef(0);
  const tallestWindow = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  useWhileFocused(() =>
    watchTaps(() => getLastTap() && setMinHeight(offset.current > 0 ? offset.current + tallestWindow.current : 0)),
  );
  const handlers: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'scrollEventThrottle'> = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      const tallest = Math.max(tallestWindow.current, nativeEvent.layout.height);
      tallestWindow.current = Math.min(tallest, Dimensions.get('window').height);
    },
  };
  return { minHeight, handlers };
}
