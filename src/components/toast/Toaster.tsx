import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { borderRadius, sizes, gap, palette } from '@/theme/tokens';

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View style={styles.bubble}>
        <AppText variant="strong">{text1}</AppText>
      </View>
    ),
};

/** Short confirmations. They take no taps, do not slide, and are spoken by `showToast`. */
export function Toaster() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={bottom + sizes.row + gap.xl}
        swipeable={false}
        animationConfig={{ type: 'timing', duration: 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: gap.lg,
    paddingVertical: gap.md,
    borderRadius: borderRadius.card,
    borderWidth: sizes.border,
    borderColor: palette.link,
    backgroundColor: palette.onCard,
  },
});
