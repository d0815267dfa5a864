import { useSyncExternalStore } from 'react';

/** How long after a tap a second one counts as a slip of the same finger. */
export const HOLD_MS = 500;

let heldY: number | null = null;
let release: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setHeld(y: number | null) {
  heldY = y;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Keeps further taps off this height of the screen for a moment, whatever appears there. */
export function holdTapsAt(y: number) {
  clearTimeout(release);
  release = setTimeout(setHeld, HOLD_MS, null);
  setHeld(y);
}

export const useHeldY = () => useSyncExternalStore(subscribe, () => heldY);
