import { isFresh } from '@/logic/forecast';
import { isInBackground, now, timestamp } from '@/services/clock';
import { loadWeatherSource } from '@/services/forecast';
import { newId } from '@/services/ids';
import { askPermission, checkPermission, NoPosition, roughPosition, type Permission } from '@/services/location';
import { ForecastRefused } from '@/services/weatherSource';
import { deviceStateChanged } from '@/storage/slices/device';
import { callEnded, callStarted } from '@/storage/slices/forecastCall';
import { locationGrantLapsed, locationSwitchedOff, settingsChanged } from '@/storage/slices/settings';
import { forecastArrived } from '@/storage/slices/weather';
import type { RootState, Thunk } from '@/storage/store';

const BACK_OFF_MS = 10 * 60 * 1000;

const isRecent = (instant: number) => Math.abs(now() - instant) < BACK_OFF_MS;

/** When the wait that the provider asked for ends. Null if there is none. Nothing cuts it short, not even a restart. */
export function providerWaitEnd(refusedAt: string | null): number | null {
  return refusedAt !== null && isRecent(Date.parse(refusedAt)) ? Date.parse(refusedAt) + BACK_OFF_MS : null;
}

function isDue({ settings, weather, device, forecastCall: { id, failure } }: RootState, tapped: boolean): boolean {
  if (!settings.locationEnabled || !settings.locationAsked || id !== null || isInBackground()) return false;
  if ((weather && isFresh(weather, now())) || providerWaitEnd(device.forecastRefusedAt) !== null) return false;
  return tapped || !failure || !isRecent(failure.at);
}

/** Fetches the forecast if one is due. `justGranted` spares a second look at the permission. */
export const refreshForecast =
  ({ tapped = false, justGranted = false } = {}): Thunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    if (!isDue(getState(), tapped)) return;
    const id = newId();
    const dropped = () => getState().forecastCall.id !== id;
    dispatch(callStarted(id));
    try {
      const permission = justGranted ? 'granted' : await checkPermission();
      if (dropped()) return;
      if (permission !== 'granted')
        return dispatch(permission === 'blocked' ? locationSwitchedOff() : locationGrantLapsed());
      const [source, { lat, lon }] = await Promise.all([loadWeatherSource(), roughPosition(tapped)]);
      if (dropped()) return;
      if (isInBackground()) return dispatch(callEnded(null));
      const forecast = await source.get(lat, lon);
      if (!dropped()) dispatch(forecastArrived(forecast));
    } catch (error) {
      if (error instanceof ForecastRefused) dispatch(deviceStateChanged({ forecastRefusedAt: timestamp() }));
      if (!dropped()) dispatch(callEnded({ at: now(), cause: error instanceof NoPosition ? 'noPosition' : 'offline' }));
    }
  };

/** The only place that asks for the permission. */
export const askForWeather = (): Thunk<Promise<unknown>> => async (dispatch) => {
  if ((await askPermission()) !== 'granted') return dispatch(locationSwitchedOff());
  dispatch(settingsChanged({ locationEnabled: true, locationAsked: true }));
  return dispatch(refreshForecast({ tapped: true, justGranted: true }));
};

/** Never prompts. Without the permission, it leaves the weather card ready to ask. */
export const switchLocationOn = (): Thunk<Promise<Permission>> => async (dispatch, getState) => {
  dispatch(settingsChanged({ locationEnabled: true, locationAsked: false }));
  const permission = await checkPermission();
  if (permission === 'granted' && getState().settings.locationEnabled)
    dispatch(settingsChanged({ locationAsked: true }));
  return permission;
};
