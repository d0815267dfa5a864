/** How long after a tap a second one counts as a slip of the same finger. */
const DOUBLE_TAP_MS = 500;
/** How far to one side that slip can land. The middles of two controls are always further apart. */
export const SLIP_DISTANCE = 40;

export interface Point {
  x: number;
  y: number;
}

interface Tap {
  control: object;
  /** Null for a key press or a screen reader. */
  point: Point | null;
  repeats: boolean;
}

let lastTap: Tap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setLastTap(tap: Tap | null) {
  lastTap = tap;
  listeners.forEach((listener) => listener());
}

/** The tap of a moment ago, if there was one. */
export const getLastTap = () => lastTap;

export function watchTaps(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function guardLastTapFor(ms: number) {
  clearTimeout(timer);
  timer = setTimeout(setLastTap, ms, null);
}

const isNear = (a: Point | null, b: Point | null) =>
  a !== null && b !== null && Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < SLIP_DISTANCE;

/** False for the second half of a double tap. */
export function acceptTap(tap: Tap): boolean {
  if (lastTap && (lastTap.control === tap.control ? !tap.repeats : isNear(lastTap.point, tap.point))) return false;
  guardLastTapFor(DOUBLE_TAP_MS);
  setLastTap(tap);
  return true;
}
