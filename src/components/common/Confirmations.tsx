import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { corner, extent, gap, palette } from '@/theme/tokens';
import { Words } from './Words';

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View style={styles.bubble}>
        <Words variant="strong">{text1}</Words>
      </View>
    ),
};

/** Short confirmations. They take no taps, do not slide, and are spoken by `confirmDone`. */
export function Confirmations() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={bottom + extent.row + gap.xl}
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
    borderRadius: corner.card,
    borderWidth: extent.edge,
    borderColor: palette.link,
    backgroundColor: palette.ink,
  },
});
