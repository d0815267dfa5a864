import type { HostInstance } from 'react-native';

let anchor: HostInstance | null = null;

/** The footer of the screen that is showing. A toast stands above it. */
export const getToastAnchor = () => anchor;

export function setToastAnchor(footer: HostInstance | null) {
  anchor = footer;
}
