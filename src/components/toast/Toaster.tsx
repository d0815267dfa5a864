import { useEffect, useLayoutEffect, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getLastTap, watchTaps } from '@/components/tapGuard/lastTap';
import { AppText } from '@/components/ui/AppText';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { useSaveConfirmed } from '@/hooks/useStoredData';
import { borderRadius, gap, palette, sizes } from '@/theme/tokens';
import { getToastAnchor } from './toastAnchor';

function Bubble({ message }: { message: string | undefined }) {
  const saved = useSaveConfirmed();
  const [marginBottom, setMarginBottom] = useState(0);
  useAnnounce(saved && message);
  useEffect(() => watchTaps(() => getLastTap() && Toast.hide()), []);
  useLayoutEffect(() => {
    if (saved) getToastAnchor()?.measureInWindow((_x, y) => setMarginBottom(Dimensions.get('window').height - y));
  }, [saved]);
  if (!saved) return null;
  return (
    <View testID="toast" style={[styles.bubble, { marginBottom }]}>
      <AppText variant="strong">{message}</AppText>
    </View>
  );
}

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Bubble key={text1} message={text1} />,
};

/** Draws the toasts. They take no taps, do not slide, and go with the next press. */
export function Toaster() {
  return (
    <View aria-hidden style={styles.layer}>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={gap.md}
        swipeable={false}
        animationConfig={{ type: 'timing', duration: 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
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
