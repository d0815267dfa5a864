import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { acceptTap } from './lastTap';

/** A press handler that is deaf to the second half of a double tap. */
export function useGuardedPress(onPress: () => void, repeats = false) {
  const control = useRef(null);
  return (event?: GestureResponderEvent) => {
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    if (acceptTap({ control, point: pageY ? { x: pageX, y: pageY } : null, repeats })) onPress();
  };
}
