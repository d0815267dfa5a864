// What a phone needs and neither Jest nor a browser can show. These check what is handed to the native side.
import { act, fireEvent } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';

import { control, labels, launch, screen } from '../support/app';
import { device } from '../support/device';
import { phone } from '../support/phone';
import { PLACES, visit } from '../support/places';

const hosts = (type) => screen.container.queryAll((element) => element.type === type);
const keyboardFollower = (element) =>
  element && (element.props.followsKeyboard ? element : element.type !== 'Modal' && keyboardFollower(element.parent));

test('a tab has a role that the screen reader knows, and says whether it is selected', async () => {
  await launch({}, '/library');
  const [role, name] = Platform.select({ ios: ['button', 'Library, tab, 3 of 4'], android: ['tab', 'Library'] });
  expect(labels(role, { selected: true })).toEqual([name]);
});

test('a dialog turns with the phone, starts at its title, and closes on the escape gesture', async () => {
  await visit(phone, PLACES['delete question']);
  const [modal] = hosts('Modal');
  expect(modal.props.supportedOrientations).toEqual(expect.arrayContaining(['portrait', 'landscape']));
  const stops = modal.queryAll(({ type, props }) => props.accessible || type === 'Text');
  expect(stops[0]).toHaveTextContent(/^Delete Physio/);
  await fireEvent(modal.queryAll(({ props }) => props.accessibilityViewIsModal)[0], 'accessibilityEscape');
  expect(hosts('Modal')).toEqual([]);
});

test('a drag away from the edge does not go Back', async () => {
  await launch({}, '/settings');
  expect(String(hosts('RNSScreen').at(-1).props.fullScreenSwipeEnabled)).toBe('false');
});

test.each(['check-in', 'editor', 'item time', 'library', 'picker', 'settings', 'clear question'])(
  'in %s, every field gets a dark keyboard and is kept clear of it',
  async (name) => {
    await visit(phone, PLACES[name]);
    expect(hosts('TextInput')).not.toEqual([]);
    for (const field of hosts('TextInput')) {
      expect([field.props.keyboardAppearance, Boolean(keyboardFollower(field))]).toEqual(['dark', true]);
    }
  },
);

test('with the keyboard up Save scrolls with the form, and on its side the phone gives the field all the room', async () => {
  await visit(phone, PLACES['check-in']);
  expect(keyboardFollower(control('Save'))).toBeFalsy();
  device.keyboardVisible = true;
  await act(() => device.keyboardListeners.forEach((listener) => listener()));
  expect(keyboardFollower(control('Save')).props.bottomOffset).toBeGreaterThan(100);
  await act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 667, height: 375 } }));
  expect(keyboardFollower(control('Save')).props.bottomOffset).toBeLessThan(16);
});
