import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_MS = 60_000;

/** A browser keeps no file of ours. */
export const removeTemporaryFiles = async () => {};

export async function shareFile(name: string, text: string) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

export async function readPickedFile<T>(read: (file: File) => Promise<T>): Promise<T | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (asset) URL.revokeObjectURL(asset.uri);
  return asset?.file && read(asset.file);
}
