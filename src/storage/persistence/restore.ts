import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlannerData } from '@/data/model';
import { FORMAT_KEY, ownKeys, PREFIX, readKeys, removeKeys } from './keys';
import { formatVersion } from './migrations';
import { eachWithProgress, type OnProgress } from './progress';
import { storableText, toRows } from './rows';

// The new rows are written beside the old ones. One last write, of their list, then decides which of the two stand.
const DECIDED_KEY = `${PREFIX}restoring`;
const STAGED_PREFIX = `${PREFIX}staged:`;
/** Holds the room that moving the largest row into place will need. */
const RESERVE_KEY = `${STAGED_PREFIX}reserve`;

const isStaged = (key: string) => key.startsWith(STAGED_PREFIX);

export const isRestoreDecided = (keys: readonly string[]) => keys.includes(DECIDED_KEY);

/** Leaves the old data whole if it fails. Once it succeeds, the next load gives the new data. */
export async function stageRestore(data: PlannerData, onProgress: OnProgress) {
  const rows = toRows(data).set(FORMAT_KEY, formatVersion());
  let largest = 0;
  try {
    await eachWithProgress([...rows], onProgress, async ([key, value]) => {
      const text = storableText(value);
      largest = Math.max(largest, text.length + key.length);
      await AsyncStorage.setItem(STAGED_PREFIX + key, text);
    });
    await AsyncStorage.setItem(RESERVE_KEY, ' '.repeat(largest));
    await AsyncStorage.setItem(DECIDED_KEY, JSON.stringify([...rows.keys()]));
  } catch (error) {
    await AsyncStorage.removeItem(DECIDED_KEY);
    await removeKeys((await ownKeys()).filter(isStaged));
    throw error;
  }
}

/** Carries a decided restore through, or sweeps an undecided one away. It can be cut short and run again. Gives the keys left. */
export async function settleRestore(keys: readonly string[], checkpoint: () => void): Promise<readonly string[]> {
  if (!isRestoreDecided(keys)) {
    await removeKeys(keys.filter(isStaged));
    return keys.filter((key) => !isStaged(key));
  }
  const wanted: string[] = JSON.parse((await readKeys([DECIDED_KEY])).get(DECIDED_KEY) ?? '');
  const waiting = wanted.map((key) => STAGED_PREFIX + key).filter((key) => keys.includes(key));
  const texts = await readKeys(waiting);
  const kept = new Set([DECIDED_KEY, ...wanted, ...waiting]);
  const targetOf = (staged: string) => staged.slice(STAGED_PREFIX.length);
  checkpoint();
  await removeKeys([...keys.filter((key) => !kept.has(key)), ...waiting.map(targetOf)]);
  for (const [staged, text] of texts) {
    checkpoint();
    await AsyncStorage.setItem(targetOf(staged), text);
    await AsyncStorage.removeItem(staged);
  }
  await AsyncStorage.removeItem(DECIDED_KEY);
  return wanted;
}
