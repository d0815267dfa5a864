import AsyncStorage from '@react-native-async-storage/async-storage';

import { formatVersion } from './migrations';
import { FORMAT_KEY, type Rows } from './rows';

const RETRY_MS = 5000;
// Android writes a row over 2 MiB but can never read it again.
const MAX_ROW_BYTES = 1_900_000;
const MAX_BYTES_PER_UNIT = 3;
/** Stands for a row whose write has not been confirmed. */
const UNSURE = Symbol('unsure');

function serialize(value: unknown): string {
  const text = JSON.stringify(value);
  if (text.length * MAX_BYTES_PER_UNIT > MAX_ROW_BYTES && new TextEncoder().encode(text).length > MAX_ROW_BYTES) {
    throw new Error('The row is too large to read back.');
  }
  return text;
}

/** Keeps storage equal to the latest rows, writing only those whose reference changed, until it succeeds. */
export function createRowWriter(loaded: Rows, onResult: (saved: boolean) => void) {
  const stored = new Map(loaded);
  let formatStored = stored.delete(FORMAT_KEY);
  let wanted: Rows = new Map(stored);
  let queue = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function writeRow(key: string, value: unknown) {
    stored.set(key, UNSURE);
    if (value === undefined) {
      await AsyncStorage.removeItem(key);
      stored.delete(key);
      return;
    }
    if (!formatStored) await AsyncStorage.setItem(FORMAT_KEY, String(formatVersion()));
    formatStored = true;
    await AsyncStorage.setItem(key, serialize(value));
    stored.set(key, value);
  }

  async function writeChanges() {
    const rows = wanted;
    // Removals go first, as they make room. One failing row does not hold up the others.
    const removed = [...stored.keys()].filter((key) => !rows.has(key));
    const changed = [...rows.keys()].filter((key) => rows.get(key) !== stored.get(key));
    let saved = true;
    for (const key of [...removed, ...changed]) {
      if (!stopped) await writeRow(key, rows.get(key)).catch(() => (saved = false));
    }
    if (stopped) return;
    clearTimeout(retry);
    if (!saved) retry = setTimeout(write, RETRY_MS);
    onResult(saved);
  }

  function write(rows = wanted): Promise<void> {
    wanted = rows;
    return (queue = queue.then(writeChanges));
  }

  /** Resolves once the write under way has ended. None follows it. */
  function stop(): Promise<void> {
    stopped = true;
    clearTimeout(retry);
    return queue;
  }

  return { write, stop };
}
