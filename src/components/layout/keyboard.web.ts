// A browser brings a field into view by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

export const useKeyboardVisible = () => false;
