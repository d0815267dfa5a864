import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '@/components/layout/keyboard';
import { guardLastTapFor, SLIP_DISTANCE } from '@/components/tapGuard/lastTap';
import { TapGuard } from '@/components/tapGuard/TapGuard';
import { useFingerPosition } from '@/components/tapGuard/useFingerPosition';
import { SurfaceContext } from '@/components/ui/AppText';
import { useBrowserBack } from '@/hooks/useBrowserBack';
import { borderRadius, gap, palette, sizes } from '@/theme/tokens';

export type DialogProps = { title: string; onClose: () => void; children: ReactNode };

// An iPhone's Modal stays upright unless it is told otherwise.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;
/** A dialog too tall to avoid the finger is still safe from it, for about as long as its title takes to read. */
const OPENING_GUARD_MS = 1000;

/** Stands in the larger space above or below the finger, so that a late second tap finds no button. */
function AwayFromFinger({ children }: Pick<DialogProps, 'children'>) {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const finger = useFingerPosition();
  useEffect(() => {
    if (finger) guardLastTapFor(OPENING_GUARD_MS);
  }, [finger]);
  const above = finger !== null && finger.y > height / 2;
  const keptClear = finger ? (above ? height - bottom - finger.y : finger.y - top) + SLIP_DISTANCE : 0;
  return (
    <View style={[styles.space, above && styles.above]}>
      <View style={{ height: keptClear, flexShrink: 1 }} />
      <View testID="dialog" style={styles.dialog}>
        <SurfaceContext value="light">{children}</SurfaceContext>
      </View>
    </View>
  );
}

/**
 * The Modal holds focus and hands it back. A stray tap outside does not close it; Back and Escape do.
 * Paper's own Dialog is not used: on iOS it cuts its content short, and VoiceOver stops on its backdrop.
 */
export function DialogFrame({ title, onClose, children }: DialogProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  useBrowserBack(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.safeArea, { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }]}
        >
          <AwayFromFinger key={title}>{children}</AwayFromFinger>
        </View>
      </KeyboardAvoidingView>
      <TapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  safeArea: { flex: 1, padding: gap.md },
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  above: { flexDirection: 'column-reverse' },
  dialog: {
    width: '100%',
    maxWidth: sizes.content - gap.xxl,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: borderRadius.dialog,
    backgroundColor: palette.panel,
  },
});
