import AsyncStorage from '@react-native-async-storage/async-storage';

import { damagedKeyOf, FORMAT_KEY } from './keys';
import { formatVersion } from './migrations';
import type { Loaded } from './readData';
import { storableText, toRows } from './rows';

const RETRY_MS = 5000;

/** Keeps storage equal to the latest rows, writing only those whose reference changed, until it succeeds. */
export function createRowWriter({ data, stored }: Loaded, onResult: (saved: boolean, size: number) => void) {
  let wanted = toRows(data);
  let queue = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function writeRow(key: string, value: unknown) {
    // Until the write is confirmed, the row could hold either value.
    stored.set(key, { value: undefined, size: stored.get(key)?.size ?? 0 });
    if (value === undefined) {
      await AsyncStorage.removeItem(key);
      stored.delete(key);
      return;
    }
    const text = storableText(value);
    await AsyncStorage.setItem(key, text);
    stored.set(key, { value, size: text.length });
  }

  async function writeChanges() {
    const rows = wanted;
    const removed = [...stored.keys()].filter((key) => key !== FORMAT_KEY && !rows.has(key));
    const changed = [...rows.keys()].filter((key) => rows.get(key) !== stored.get(key)?.value);
    const setAside = changed.filter(damagedKeyOf);
    const failed: string[] = [];
    // Removals come early, as they make room. One failing row does not hold up the others.
    for (const key of new Set([...setAside, ...removed, ...changed])) {
      // A damaged row stays as it is until its text is safe.
      if (stopped || failed.some((other) => damagedKeyOf(other) === key)) continue;
      await writeRow(key, rows.get(key)).catch(() => failed.push(key));
    }
    // The version goes last, so that a migration that is cut short runs again.
    if (!stopped && failed.length === 0 && rows.size > 0 && stored.get(FORMAT_KEY)?.value !== formatVersion()) {
      await writeRow(FORMAT_KEY, formatVersion()).catch(() => failed.push(FORMAT_KEY));
    }
    if (stopped) return;
    clearTimeout(retry);
    if (failed.length > 0) retry = setTimeout(write, RETRY_MS);
    onResult(
      failed.length === 0,
      [...stored].reduce((sum, [key, { size }]) => sum + key.length + size, 0),
    );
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
