import { Stack } from 'expo-router';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Confirmations } from '@/components/common/Confirmations';
import { TapShield } from '@/components/common/TapShield';
import { useSetting } from '@/hooks/useSettings';
import { frame, palette } from '@/theme/tokens';
import { StorageNotices } from './StorageNotices';

// Screens change without motion: it is calmer, and nothing is on the move under a finger.
const OPTIONS = { headerShown: false, animation: 'none', contentStyle: { backgroundColor: palette.screen } } as const;

export function ScreenStack() {
  const { top, left, right } = useSafeAreaInsets();
  const started = useSetting('onboardingDone');
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[frame.fill, { backgroundColor: started ? palette.screen : palette.welcome }]}
    >
      <StatusBar barStyle={started ? 'light-content' : 'dark-content'} />
      <View role="main" style={[frame.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <StorageNotices />
        <Stack screenOptions={OPTIONS} />
      </View>
      <Confirmations />
      <TapShield />
    </KeyboardAvoidingView>
  );
}
