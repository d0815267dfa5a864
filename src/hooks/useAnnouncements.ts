import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { announce, focusHeading, keepFocus } from '@/services/screenReader';
import { useWhileFocused } from './useWhileFocused';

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
  useWhileFocused(() => {
    if (heading.current) focusHeading(heading.current, title);
  }, title);
  return heading;
}

/** A press can remove the control that had focus, and focus must not get lost with it. */
export function useKeepFocus(press: object | null) {
  useEffect(() => {
    if (press) keepFocus();
  }, [press]);
}
