import { Stack } from 'expo-router';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TapGuard } from '@/components/tapGuard/TapGuard';
import { Toaster } from '@/components/toast/Toaster';
import { useSetting } from '@/hooks/useSettings';
import { layoutStyles, palette } from '@/theme/tokens';
import { StorageNotices } from './StorageNotices';

// Screens change without motion: it is calmer, and nothing is on the move under a finger.
const OPTIONS = {
  headerShown: false,
  animation: 'none',
  // From iOS 26, a drag to the right anywhere would go Back, and an unsteady tap is such a drag.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: palette.screen },
} as const;

export function ScreenStack() {
  const { top, left, right } = useSafeAreaInsets();
  const started = useSetting('onboardingDone');
  return (
    <View style={[layoutStyles.fill, { backgroundColor: started ? palette.screen : palette.welcome }]}>
      <StatusBar barStyle={started ? 'light-content' : 'dark-content'} />
      <View role="main" style={[layoutStyles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <StorageNotices />
        <Stack screenOptions={OPTIONS} />
      </View>
      <Toaster />
      <TapGuard />
    </View>
  );
}
