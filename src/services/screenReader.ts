import { AccessibilityInfo, type HostInstance } from 'react-native';

export const announce = (message: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

/** Takes the reader to the heading of the screen that has just opened. */
export const focusHeading = (heading: HostInstance, _title: string) =>
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');

/** A phone's screen reader finds the next control by itself when one disappears. */
export const keepFocus = () => {};
