import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * Runs an effect while its screen is showing, and again when `key` changes. The router's `useFocusEffect` renders
 * every screen a second time as it opens, and this does not.
 */
export function useWhileFocused(effect: () => void | (() => void), key?: unknown) {
  const navigation = useNavigation();
  const onFocus = useEffectEvent(effect);
  useEffect(() => {
    let running: { cleanUp: void | (() => void) } | null = null;
    function start() {
      if (!running) running = { cleanUp: onFocus() };
    }
    function stop() {
      running?.cleanUp?.();
      running = null;
    }
    if (navigation.isFocused()) start();
    const endings = [navigation.addListener('focus', start), navigation.addListener('blur', stop), stop];
    return () => endings.forEach((end) => end());
  }, [navigation, key]);
}
