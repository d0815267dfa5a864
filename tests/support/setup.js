import axios from 'axios';
import { AccessibilityInfo, AppState, Dimensions, Share } from 'react-native';

import { device, network, resetDevice } from './device';
import { MORNING } from './records';

jest.mock('@react-native-async-storage/async-storage', () => require('./device').storage);
jest.mock('expo-location', () => require('./device').location);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () => require('./keyboard'));
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-sharing', () => require('./files').sharing);
jest.mock('expo-document-picker', () => require('./files').picker);
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: global.systemTimeZone }] }));
// Dragging needs real layout, so it is tested in the browser.
jest.mock('react-native-sortables', () => ({
  Grid: ({ data, renderItem }) =>
    data.map((item) => require('react').cloneElement(renderItem({ item }), { key: item.id })),
  Handle: ({ children }) => children,
}));

axios.defaults.adapter = network;

afterEach(() => device.mend?.());

beforeEach(() => {
  setTimeZone('Australia/Sydney');
  jest.useFakeTimers({ now: MORNING });
  resetDevice();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  delete process.env.EXPO_PUBLIC_WEATHER_CONTACT;
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    device.appStateListeners.add(listener);
    return { remove: () => device.appStateListeners.delete(listener) };
  };
  Share.share = async ({ message }) => device.shared.push(message);
  AccessibilityInfo.announceForAccessibilityWithOptions = (message) => device.spoken.push(message);
});
