import AsyncStorage from '@react-native-async-storage/async-storage';

import { FORMAT_KEY, PREFIX, readKeys, removeKeys } from './keys';

/** Takes the version's place. It is no longer than the version, so even a full store has room for it. */
const ERASING = 'X';
/** Format 1's marker. */
const CLEARING_KEY = `${PREFIX}clearing`;
const MARKERS = [FORMAT_KEY, CLEARING_KEY];

/** A store that takes no write at all must still be erasable, so a failure here is no error. */
export const markForErasing = () => AsyncStorage.setItem(FORMAT_KEY, ERASING).catch(() => undefined);

export const isMarkedForErasing = async (keys: readonly string[]) =>
  keys.includes(CLEARING_KEY) ||
  (keys.includes(FORMAT_KEY) && (await readKeys([FORMAT_KEY])).get(FORMAT_KEY) === ERASING);

/** Removes the given keys, then the marker that tells the next launch to finish the job. */
export async function finishErasing(keys: readonly string[]) {
  await removeKeys(keys.filter((key) => !MARKERS.includes(key)));
  await removeKeys(MARKERS);
}
