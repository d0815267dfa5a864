import { finishErasing, isMarkedForErasing } from './erase';
import { ownKeys, readKeys } from './keys';
import { readData, type Loaded } from './readData';
import { isRestoreDecided, settleRestore } from './restore';

interface Options {
  /** Throws if a newer attempt has taken over. A slow load that wakes up late must change nothing. */
  checkpoint?: () => void;
  erase?: boolean;
  /** Rows that an earlier attempt could not read. iOS no longer lists them, but they are not empty. */
  unread?: readonly string[];
  /** Set once the person has chosen to open without those rows. */
  skipUnread?: boolean;
  onRestoring?: () => void;
}

/** Reads the stored data. It writes only to finish a clearing or a restore that was cut short. */
export async function load({
  checkpoint = () => {},
  erase,
  unread = [],
  skipUnread,
  onRestoring,
}: Options = {}): Promise<Loaded> {
  const listed = await ownKeys();
  const keys = skipUnread ? listed.filter((key) => !unread.includes(key)) : [...new Set([...listed, ...unread])];
  const erasing = erase || (await isMarkedForErasing(keys));
  checkpoint();
  if (erasing) {
    await finishErasing(listed);
    return readData(new Map());
  }
  if (isRestoreDecided(keys)) onRestoring?.();
  return readData(await readKeys(await settleRestore(keys, checkpoint)));
}
