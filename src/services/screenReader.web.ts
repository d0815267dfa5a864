import type { HostInstance } from 'react-native';

import { APP_NAME } from '@/data/about';

const KEEP_MS = 5000;
const SETTLE_MS = 150;

/** Speaks through the live region in public/index.html. A new node is read even when its words repeat. */
export function announce(message: string) {
  const line = Object.assign(document.createElement('p'), { textContent: message });
  document.getElementById('announcements')?.append(line);
  setTimeout(() => line.remove(), KEEP_MS);
}

let currentHeading: HTMLElement | undefined;

export function focusHeading(heading: HostInstance, title: string) {
  const element = heading as unknown as HTMLElement;
  document.title = `${title} – ${APP_NAME}`;
  currentHeading = element;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/** A press can remove the control that had focus. Focus then goes to the heading, not back to the top of the browser. */
export function keepFocus() {
  setTimeout(
    () => document.activeElement === document.body && currentHeading?.focus({ preventScroll: true }),
    SETTLE_MS,
  );
}
