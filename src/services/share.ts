import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** False when there is no share sheet to open. Closing the sheet is not a failure. */
export const openShareSheet = (message: string): Promise<boolean> =>
  Share.share({ message }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );

export const copyText = (text: string): Promise<boolean> => setStringAsync(text);
