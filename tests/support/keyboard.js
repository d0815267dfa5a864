// The keyboard library's own mock, with its views marked and a keyboard that tests can raise.
const { createElement, useSyncExternalStore } = require('react');
const { ScrollView, View } = require('react-native');

const { device } = require('./device');

function watch(listener) {
  device.keyboardListeners.add(listener);
  return () => device.keyboardListeners.delete(listener);
}

module.exports = {
  ...require('react-native-keyboard-controller/jest'),
  KeyboardProvider: ({ children }) => children,
  KeyboardAwareScrollView: (props) => createElement(ScrollView, { ...props, followsKeyboard: true }),
  KeyboardAvoidingView: (props) => createElement(View, { ...props, followsKeyboard: true }),
  useKeyboardState: (select) => useSyncExternalStore(watch, () => select({ isVisible: device.keyboardVisible })),
};
