import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import Toast from 'react-native-toast-message';

import { announce, focusHeading, keepFocus } from '@/services/screenReader';

/** Speaks a message when it appears or changes. */
export function useAnnounce(message: string | null | undefined | false) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}

/** Speaks a message each time it changes, but not the first one, and not from a screen that is out of sight. */
export function useAnnounceChanges(message: string) {
  const spoken = useRef(message);
  const navigation = useNavigation();
  useEffect(() => {
    if (spoken.current !== message && navigation.isFocused()) announce(message);
    spoken.current = message;
  }, [message, navigation]);
}

/** A ref for a screen's heading. Focus goes to it whenever the screen is shown. */
export function useHeadingFocus(title: string) {
  const heading = useRef<HostInstance>(null);
  useFocusEffect(
    useCallback(() => {
      if (heading.current) focusHeading(heading.current, title);
    }, [title]),
  );
  return heading;
}

let confirming = false;

/** Shows and speaks a short confirmation. */
export function showToast(message: string) {
  confirming = true;
  Toast.show({ text1: message });
  announce(message);
}

/** Runs on every press. The person has moved on, so the last confirmation goes, and focus must not get lost. */
export function movedOn() {
  if (confirming) Toast.hide();
  confirming = false;
  keepFocus();
}
