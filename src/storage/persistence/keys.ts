import AsyncStorage from '@react-native-async-storage/async-storage';

export const PREFIX = 'planner:';
export const FORMAT_KEY = `${PREFIX}format`;

const SET_ASIDE_KEY = new RegExp(`^${PREFIX}set-aside:\\d+:(.+)$`);

/** Where to keep a damaged row's text: never over an earlier one. */
export function freeSetAsideKey(key: string, text: string, texts: ReadonlyMap<string, string>): string {
  const numbered = (copy: number) => `${PREFIX}set-aside:${copy}:${key}`;
  let copy = 1;
  while ((texts.get(numbered(copy)) ?? text) !== text) copy += 1;
  return numbered(copy);
}

/** The row that a set-aside key holds the text of. Undefined for any other key. */
export const damagedKeyOf = (key: string) => SET_ASIDE_KEY.exec(key)?.[1];

export const ownKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

export async function removeKeys(keys: readonly string[]) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Rows that are there, but that the device would not hand over. */
export class UnreadRows extends Error {
  constructor(readonly keys: string[]) {
    super('Stored rows could not be read.');
  }
}

export async function readKeys(keys: readonly string[]): Promise<Map<string, string>> {
  if (keys.length === 0) return new Map();
  const pairs = await AsyncStorage.multiGet(keys).catch(async (error: unknown) => {
    // iOS drops a key from its list when the key's file fails to read.
    const listed = await ownKeys();
    const dropped = keys.filter((key) => !listed.includes(key));
    throw dropped.length > 0 ? new UnreadRows(dropped) : error;
  });
  const texts = new Map(pairs as [string, string][]);
  // A listed key that gives no text is a failed read, not an empty row.
  const unread = keys.filter((key) => typeof texts.get(key) !== 'string');
  if (unread.length > 0) throw new UnreadRows(unread);
  return texts;
}
