import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

const COPIES = 'copies';
/** Where the picker puts its own copy of the chosen file. */
const PICKED = 'DocumentPicker';
/** Android's cache of requests. Version 1.0 left forecast addresses, and so coordinates, in it. */
const REQUESTS = 'http-cache';
/** Android reports back before the receiving app has read the file. iOS waits for it. */
const ANDROID_HANDOVER_MS = 5 * 60_000;

function removeFolder(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const removeTemporaryFiles = async () => [COPIES, PICKED, REQUESTS].forEach(removeFolder);

let handover: ReturnType<typeof setTimeout> | undefined;

/** Hands a JSON file to the system's share sheet. */
export async function shareFile(name: string, text: string) {
  clearTimeout(handover);
  const file = new File(Paths.cache, COPIES, name);
  try {
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } finally {
    if (Platform.OS === 'android') handover = setTimeout(removeFolder, ANDROID_HANDOVER_MS, COPIES);
    else removeFolder(COPIES);
  }
}

/** Lets the person choose a file of any type, as mail and messengers change types. Undefined if they choose none. */
export async function readPickedFile<T>(read: (file: PickedFile) => Promise<T>): Promise<T | undefined> {
  try {
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset && (await read(new File(asset.uri)));
  } finally {
    removeFolder(PICKED);
  }
}
