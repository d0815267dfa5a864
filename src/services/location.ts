import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { HOUR_MS } from '@/logic/forecast';
import { rounded } from '@/logic/numbers';

/** `blocked`: the system will no longer ask, so only the phone's settings can allow it. */
export type Permission = 'granted' | 'denied' | 'blocked';

const LAST_KNOWN_WAIT_MS = 2000;
const POSITION_WAIT_MS = 8000;

// A browser's permission calls can throw, and only its `status` is to be trusted.
const asPermission = (answer: Promise<Location.LocationPermissionResponse>): Promise<Permission> =>
  answer.then(
    ({ status, canAskAgain }) => (status === 'granted' ? 'granted' : canAskAgain ? 'denied' : 'blocked'),
    () => 'denied',
  );

export const checkPermission = () => asPermission(Location.getForegroundPermissionsAsync());
export const askPermission = () => asPermission(Location.requestForegroundPermissionsAsync());
export const openPhoneSettings = () => Linking.openSettings();

// Position calls have no timeout of their own, and are known to hang.
function within<T>(waitMs: number, call: Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, waitMs, null);
    call.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

export class NoPosition extends Error {}

// A browser would otherwise answer with a position of any age. Phones ignore `maximumAge`.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false, maximumAge: 0 };

async function currentPosition(mayPrompt: boolean) {
  // Android's "turn on location" dialog is asked apart, so that time spent reading it is not timed. No is an answer too.
  if (mayPrompt) await Location.enableNetworkProviderAsync().catch(() => undefined);
  return within(POSITION_WAIT_MS, Location.getCurrentPositionAsync(POSITION_OPTIONS));
}

/** The position to about 1 km. The precise one never leaves this function. */
export async function roughPosition(mayPrompt: boolean): Promise<{ lat: number; lon: number }> {
  const position =
    (await within(LAST_KNOWN_WAIT_MS, Location.getLastKnownPositionAsync({ maxAge: HOUR_MS }))) ??
    (await currentPosition(mayPrompt));
  if (!position) throw new NoPosition();
  return { lat: rounded(position.coords.latitude, 2), lon: rounded(position.coords.longitude, 2) };
}
