import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type HostInstance, type ScrollViewInstance } from 'react-native';

const LABEL_ROOM = 64;

/** Refs for a scroll view and its content. When the keyboard opens, the field being typed in is brought into view. */
export function useFieldInView() {
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<HostInstance>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - LABEL_ROOM), animated: false }),
        // The field is on another screen or in a dialog.
        () => {},
      );
    });
    return () => subscription.remove();
  }, []);
  return { scroller, content };
}
