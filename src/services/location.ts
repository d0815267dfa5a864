import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { HOUR_MS, twoDecimals } from '@/logic/weather';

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

/** The position to about 1 km. The precise one never leaves this function. */
export async function roughPosition(mayShowUserSettingsDialog: boolean): Promise<{ lat: number; lon: number }> {
  const position =
    (await within(LAST_KNOWN_WAIT_MS, Location.getLastKnownPositionAsync({ maxAge: HOUR_MS }))) ??
    (await within(
      POSITION_WAIT_MS,
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog }),
    ));
  if (!position) throw new Error('No position is available.');
  return { lat: twoDecimals(position.coords.latitude), lon: twoDecimals(position.coords.longitude) };
}
