// Drives the real app, through its real router and store, the way a person would.
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { device } from './device';
import { fromStorage, reply, toStorage } from './records';

// The router's test kit swaps in a mock of Reanimated that is too thin for swipeable rows.
jest.dontMock('react-native-reanimated');

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Long enough for a screen to settle, and for the next tap not to count as half of a double tap. */
export async function pause() {
  await wait(300);
  await wait(300);
}

/** `data` is a set of records, or storage's own texts. With none, storage is left as it is. */
export async function launch(data, initialUrl = '/') {
  if (data) device.texts = data['planner:format'] ? { ...data } : toStorage(data);
  if (data?.weather || data?.settings?.locationEnabled) device.permission = { status: 'granted', canAskAgain: true };
  await renderRouter('./app', { initialUrl });
  await pause();
}

/** Kills the app: nothing that it tries to write on the way out is kept. */
export async function restart(initialUrl) {
  const texts = { ...device.texts };
  await screen.unmount();
  await pause();
  device.texts = texts;
  await launch(undefined, initialUrl);
}

export const control = (name, role = 'button') =>
  role === 'tab' && Platform.OS === 'ios'
    ? screen.getByRole('button', { name: new RegExp(`^${name}, tab, `) })
    : screen.getByRole(role, { name });

export async function tap(name, role) {
  await fireEvent.press(control(name, role));
  await pause();
}

export async function doubleTap(name, role) {
  const button = control(name, role);
  await fireEvent.press(button);
  await fireEvent.press(button);
  await pause();
}

export async function type(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await pause();
}

export async function goBack() {
  await act(() => router.back());
  await pause();
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...device.appStateListeners].forEach((listener) => listener(state)));
}

/** Leaves the app, and comes back to it at another time. */
export async function comeBackAt(instant) {
  await setAppState('background');
  jest.setSystemTime(instant);
  await setAppState('active');
  await pause();
}

export const see = (text) => expect(screen.queryAllByText(text)).not.toHaveLength(0);
export const notSee = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

/** What a screen reader says for each control of a role, in order. */
export const labels = (role, options) =>
  screen.queryAllByRole(role, options).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

/** The names on the rows of Suggestions or the Schedule. */
export const rows = (options) => labels('checkbox', options).map((label) => label.split(/[.,] /)[0]);

/** The names on the rows of the Library. */
export const libraryRows = () => labels('button', { name: /^Options for/ }).map((label) => label.slice(12));

export const stored = () => fromStorage(device.texts);

/** Picks from a row's menu. */
export async function choose(name, option) {
  await tap(`Options for ${name}`);
  await tap(option);
}

export async function checkInAs(level) {
  await tap(level);
  await tap('Save');
}

/** Has the provider answer with this weather, by the hour from `start`. */
export function serveWeather(weather, start) {
  device.provider = async () => {
    if ((await weather) === 'offline') throw new Error('Network Error');
    return { status: 200, data: reply(start ?? Date.now(), await weather) };
  };
}

export async function clearAllData(word = ' DELETE ') {
  await tap('Clear all data');
  await type('Type DELETE to confirm', word);
  await tap('Clear everything');
}

export { screen };
