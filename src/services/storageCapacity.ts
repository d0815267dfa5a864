import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

const MIB = 1024 * 1024;

/** About how many characters the store holds. An Android build's figure is set in plugins/withDataOnDevice.js. */
export const storageCapacity = () =>
  Platform.select({ web: 5 * MIB, android: (isRunningInExpoGo() ? 6 : 256) * MIB, default: Infinity });
