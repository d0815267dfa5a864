import { isFresh } from '@/logic/weather';
import { isInBackground, now } from '@/services/clock';
import { loadWeatherSource } from '@/services/forecast';
import { newId } from '@/services/ids';
import { askPermission, checkPermission, roughPosition, type Permission } from '@/services/location';
import { ForecastRefused } from '@/services/weatherSource';
import { callEnded, callStarted } from '@/storage/slices/forecastCall';
import { locationSwitchedOff, settingsChanged } from '@/storage/slices/settings';
import { forecastArrived } from '@/storage/slices/weather';
import type { RootState, Thunk } from '@/storage/store';

const BACK_OFF_MS = 10 * 60 * 1000;

function isDue({ settings, weather, forecastCall: { id, failure } }: RootState, tapped: boolean): boolean {
  if (!settings.locationEnabled || !settings.locationAsked || id !== null || isInBackground()) return false;
  if (weather && isFresh(weather, now())) return false;
  // A tap may cut the wait short, unless the provider itself asked for it.
  return !failure || Math.abs(now() - failure.at) >= BACK_OFF_MS || (tapped && !failure.refused);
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
      const permitted = justGranted || (await checkPermission()) === 'granted';
      if (dropped()) return;
      if (!permitted) return dispatch(locationSwitchedOff());
      const [source, { lat, lon }] = await Promise.all([loadWeatherSource(), roughPosition(tapped)]);
      if (dropped()) return;
      if (isInBackground()) return dispatch(callEnded(null));
      const forecast = await source.get(lat, lon);
      if (!dropped()) dispatch(forecastArrived(forecast));
    } catch (error) {
      if (!dropped()) dispatch(callEnded({ at: now(), refused: error instanceof ForecastRefused }));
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
