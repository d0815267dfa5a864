import type { HostInstance } from 'react-native';

import { APP_NAME } from '@/data/about';

const KEEP_MS = 5000;

/** Speaks through the live region in public/index.html. A new node is read even when its words repeat. */
export function announce(message: string) {
  const line = Object.assign(document.createElement('p'), { textContent: message });
  document.getElementById('announcements')?.append(line);
  setTimeout(() => line.remove(), KEEP_MS);
}

export function arriveAt(heading: HostInstance, title: string) {
  const element = heading as unknown as HTMLElement;
  document.title = `${title} – ${APP_NAME}`;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}
