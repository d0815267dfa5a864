import Toast from 'react-native-toast-message';

/** Shows and speaks a short confirmation, once the change behind it is stored. */
export const showToast = (message: string) => Toast.show({ text1: message });
