import { AppState } from 'react-native';
import { lruMemoize } from 'reselect';

import type { Day } from '@/data/model';
import type { LocalTime } from '@/logic/days';
import { localTimeIn, systemTimeZone } from './timeZone';

const MINUTE_MS = 60_000;

let zone: { name: string | undefined; localTime: LocalTime } | undefined;

function readTimeZone() {
  const name = systemTimeZone();
  if (!zone || zone.name !== name) zone = { name, localTime: localTimeIn(name) };
  return zone;
}

/** The same function until the device's time zone changes. */
export const getLocalTime = () => (zone ?? readTimeZone()).localTime;

export const now = () => Date.now();
/** The instant at which this minute began. */
export const currentMinute = () => Math.floor(now() / MINUTE_MS) * MINUTE_MS;
export const timestamp = () => new Date(now()).toISOString();

// Screens ask for the date on every render, and it can change only with the minute or the zone.
const dayAt = lruMemoize((minute: number, localTime: LocalTime) => localTime(minute).day);

export const currentDay = (): Day => dayAt(currentMinute(), getLocalTime());

export const isInBackground = () => AppState.currentState === 'background';

/** Calls back when the app comes to the front, or leaves it. Returns the way to stop. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  readTimeZone();
  const subscription = AppState.addEventListener('change', (state) => {
    readTimeZone();
    onChange(state === 'active');
  });
  return () => subscription.remove();
}

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let stopWatching: (() => void) | undefined;

function waitForMinute() {
  clearTimeout(timer);
  timer = setTimeout(tick, MINUTE_MS - (now() % MINUTE_MS));
}

function tick() {
  waitForMinute();
  listeners.forEach((listener) => listener());
}

/** Calls back on each minute, and so at midnight in any zone, and on coming back to the app. */
export function watchClock(onTick: () => void): () => void {
  if (listeners.size === 0) {
    waitForMinute();
    stopWatching = watchForeground((inFront) => inFront && tick());
  }
  listeners.add(onTick);
  return () => {
    listeners.delete(onTick);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    stopWatching?.();
  };
}
