import { AppState } from 'react-native';

import { dayOf } from '@/logic/days';

const MINUTE_MS = 60_000;

export const now = () => Date.now();
export const currentDay = () => dayOf(now());
export const timestamp = () => new Date(now()).toISOString();

export const isInBackground = () => AppState.currentState === 'background';

/** Calls back when the app comes to the front, or leaves it. Returns the way to stop. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}

/** Calls back on each minute, and so at midnight in any zone, and on coming back to the app. */
export function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now() % MINUTE_MS));
  }
  function tick() {
    wait();
    onTick();
  }
  wait();
  const stopWatching = watchForeground((inFront) => inFront && tick());
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
