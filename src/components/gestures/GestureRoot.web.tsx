// A browser needs no root for gestures, and importing one would load the gesture libraries at start-up.
export { View as GestureRoot } from 'react-native';
