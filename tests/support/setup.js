import axios from 'axios';
import { AccessibilityInfo, AppState, Share } from 'react-native';

import { device, network, resetDevice } from './device';
import { MORNING } from './records';

jest.mock('@react-native-async-storage/async-storage', () => require('./device').storage);
jest.mock('expo-location', () => require('./device').location);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () => require('./keyboard'));
// Dragging needs real layout, so it is tested in the browser.
jest.mock('react-native-sortables', () => ({
  Grid: ({ data, renderItem }) =>
    data.map((item) => require('react').cloneElement(renderItem({ item }), { key: item.id })),
  Handle: ({ children }) => children,
}));

axios.defaults.adapter = network;

beforeEach(() => {
  setTimeZone('Australia/Sydney');
  jest.useFakeTimers({ now: MORNING });
  resetDevice();
  delete process.env.EXPO_PUBLIC_WEATHER_CONTACT;
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    device.appStateListeners.add(listener);
    return { remove: () => device.appStateListeners.delete(listener) };
  };
  Share.share = async ({ message }) => device.shared.push(message);
  AccessibilityInfo.announceForAccessibilityWithOptions = (message) => device.spoken.push(message);
});
