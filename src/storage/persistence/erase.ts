import AsyncStorage from '@react-native-async-storage/async-storage';

import { CLEARING_KEY, PREFIX } from './rows';

export const ownKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** Removes the given keys, then the marker that tells the next launch to finish the job. */
export async function finishErasing(keys: readonly string[]) {
  const rows = keys.filter((key) => key !== CLEARING_KEY);
  if (rows.length > 0) await AsyncStorage.multiRemove(rows);
  await AsyncStorage.removeItem(CLEARING_KEY);
}

/** A full store has no room for the marker. That must not stop the one thing that makes room, so it is no error. */
export const markForErasing = () => AsyncStorage.setItem(CLEARING_KEY, '1').catch(() => undefined);
