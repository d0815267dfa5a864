import { Linking } from 'react-native';

import {
  clearAllData,
  comeBackAt,
  control,
  launch,
  notSee,
  pause,
  restart,
  screen,
  see,
  serveWeather,
  setAppState,
  stored,
  tap,
  wait,
} from '../support/app';
import { device, gate } from '../support/device';
import { forecast, HOUR, MINUTE, MORNING, reply, WEATHER_ON } from '../support/records';

const ASK = /^Tap to see the weather/;
const OFF = 'Weather off — enable in Settings';
const UNAVAILABLE = 'Weather unavailable offline.';
const answering = (status, data) => () => (device.provider = async () => ({ status, data }));

async function switchLocation() {
  await tap('Settings');
  await tap('Use my location', 'switch');
}

test('only a tap on the card asks, and only the rough position is sent or kept', async () => {
  process.env.EXPO_PUBLIC_WEATHER_CONTACT = 'planner@example.org';
  await launch({});
  expect([device.prompts, device.requests.length]).toEqual([0, 0]);
  await tap(ASK);
  see('21°C, Mostly clear');
  const [{ url, config }] = device.requests;
  expect(url).toBe('https://api.met.no/weatherapi/locationforecast/2.0/compact?lat=-33.87&lon=151.21');
  expect(config.headers['User-Agent']).toMatch(/^MoodBasedDayPlanner\/[\d.]+ planner@example.org$/);
  expect(config.headers['Cache-Control']).toBe('no-store');
  expect(config).toMatchObject({ withCredentials: false, timeout: 8000 });
  expect(JSON.stringify(device.texts)).not.toMatch(/33\.868|151\.209/);
});

test('a forecast lasts an hour, through taps and restarts, and none is fetched in the background', async () => {
  device.position = jest.fn(device.position);
  await launch({ settings: WEATHER_ON });
  await tap(/Updated/);
  await restart();
  await wait(58 * MINUTE);
  expect(device.requests).toHaveLength(1);
  await setAppState('background');
  await wait(30 * MINUTE);
  expect(device.requests).toHaveLength(1);
  await setAppState('active');
  await pause();
  expect(device.requests).toHaveLength(2);
  expect(device.position).toHaveBeenLastCalledWith({ accuracy: 2, mayShowUserSettingsDialog: false, maximumAge: 0 });
});

test('the detail shows twelve local hours, in the chosen unit, with the credit', async () => {
  setTimeZone('Australia/Adelaide');
  await launch({ weather: forecast(MORNING, { tempC: 36, windMs: 4.5, rain: 0.2 }) });
  await tap('Settings');
  await tap('°F Fahrenheit', 'radio');
  await tap('Back');
  await tap(/^97°F/);
  for (const text of ['Not outdoor-friendly: heat', 'Wind: 10 mph', 'Rain in the next hour: 0.01 in', 'Updated 07:30'])
    see(text);
  expect(screen.getAllByText(/^\d\d:30$/)).toHaveLength(12);
  notSee(/°C/);
  see(/data from MET Norway/);
  await tap(/CC BY 4.0/, 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://creativecommons.org/licenses/by/4.0/');
});

describe.each([
  ['a timeout', () => (device.provider = () => gate().opened)],

  ['500', answering(500, 'Oops')],
  ['a captive portal', answering(200, '<html>Sign in</html>')],
  ['an empty series', answering(200, { properties: { timeseries: [] } })],
  ['missing fields', answering(200, { properties: { timeseries: [{ time: '2027-01-13T21:00:00Z', data: {} }] } })],
  ['a position that never comes', () => (device.position = () => gate().opened)],
])('after %s', (fault, breakIt) => {
  test('the card says so, and tries again only after ten minutes', async () => {
    breakIt();
    const position = (device.position = jest.fn(device.position));
    await launch({ settings: WEATHER_ON });
    await wait(8000);
    see(fault.includes('position') ? 'Your location could not be found' : UNAVAILABLE);
    expect(screen.queryByTestId('dialog')).toBeNull();
    await wait(9 * MINUTE);
    expect(position).toHaveBeenCalledTimes(1);
    await wait(2 * MINUTE);
    expect(position).toHaveBeenCalledTimes(2);
  });

  test('an old forecast stays, with its time and no verdict', async () => {
    breakIt();
    await launch({ weather: forecast(MORNING - 2 * HOUR) });
    await wait(8000);
    see('Updated 06:00');
    await tap(/Updated/);
    for (const text of [/outdoor-friendly/i, /in the next hour:/, '06:00', '07:00']) notSee(text);
    see('08:00');
  });
});

test('after a failure, a tap on the card tries again at once', async () => {
  answering(500, '')();
  await launch({ settings: WEATHER_ON });
  await tap(/^Weather unavailable/);
  expect(device.requests).toHaveLength(2);
});

test.each([403, 429])('after a %d the card says how long the wait is, and a restart keeps to it', async (status) => {
  answering(status, '')();
  await launch({ settings: WEATHER_ON });
  await wait(5 * MINUTE);
  await restart();
  see('The app will try again after 08:10.');
  notSee(/Tap to try again/);
  expect(device.requests).toHaveLength(1);
  serveWeather({});
  await wait(6 * MINUTE);
  see('Outdoor-friendly');
});

test.each(['undetermined', 'denied'])('a one-time grant that lapses to %s lets the card ask again', async (status) => {
  await launch({ weather: forecast(MORNING) });
  device.permission = { status, canAskAgain: true };
  await comeBackAt(MORNING + 2 * HOUR);
  expect([device.prompts, stored().weather]).toEqual([0, undefined]);
  await tap(ASK);
  see('Outdoor-friendly');
});

test('time spent in the "turn on location" dialog is no failure, and only a tap opens it', async () => {
  const dialog = gate();
  device.locationDialog = jest.fn(() => dialog.opened);
  await launch({});
  await tap(ASK);
  await wait(30_000);
  see('Getting the weather…');
  dialog.open();
  await pause();
  see('Outdoor-friendly');
  await comeBackAt(MORNING + 2 * HOUR);
  expect([device.requests.length, device.locationDialog.mock.calls.length]).toEqual([2, 1]);
});

test('203 is a good reply', async () => {
  answering(203, reply(MORNING))();
  await launch({ settings: WEATHER_ON });
  see('Outdoor-friendly');
});

test('a permission withdrawn later switches weather off and forgets the place', async () => {
  await launch({ weather: forecast(MORNING) });
  device.permission = { status: 'denied', canAskAgain: false };
  await comeBackAt(MORNING + 2 * HOUR);
  see(OFF);
  expect([device.prompts, device.requests.length, stored().weather]).toEqual([0, 0, undefined]);
});

test('switching location off drops the reply on its way', async () => {
  const network = gate();
  device.provider = () => network.opened;
  await launch({ weather: forecast(MORNING - 2 * HOUR) });
  await switchLocation();
  network.open({ status: 200, data: reply(MORNING) });
  await tap('Back');
  see(OFF);
  expect(JSON.stringify(device.texts)).not.toContain('151.21');
});

test.each([
  ['switching location off', () => tap('Use my location', 'switch')],
  ['clearing all data', clearAllData],
])('a position that comes after %s is never sent', async (_, act) => {
  const position = gate();
  device.position = () => position.opened;
  await launch({ settings: WEATHER_ON });
  await tap('Settings');
  await act();
  position.open({ coords: { latitude: 1, longitude: 2 } });
  await pause();
  expect(device.requests).toEqual([]);
});

test('switching location on never prompts, and lets the card ask again', async () => {
  await launch({ settings: { locationAsked: true } });
  await switchLocation();
  expect(control('Use my location', 'switch')).toBeChecked();
  await tap('Back');
  expect(device.prompts).toBe(0);
  await tap(ASK);
  see('Outdoor-friendly');
});

test("when the system will no longer ask, Settings offers the phone's own", async () => {
  device.permission = { status: 'denied', canAskAgain: false };
  await launch({ settings: { locationAsked: true } });
  await switchLocation();
  await tap('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
