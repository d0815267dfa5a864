import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText, SurfaceContext } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SwipingContext } from '@/components/ui/Touchable';
import { borderRadius, gap, palette } from '@/theme/tokens';

type Props = { label: string; onSwiped: () => void; children: ReactNode };

// Far enough that an unsteady tap or scroll is not taken for a swipe.
const START_DISTANCE = 24;
const SWIPE_DISTANCE = 96;

/** The row follows the finger and nothing else moves, so it needs none of the library Swipeable's animated views. */
export function SwipeableRow({ label, onSwiped, children }: Props) {
  const [shift, setShift] = useState<number | null>(null);
  const pan = usePanGesture({
    disableReanimated: true,

    activeOffsetX: -START_DISTANCE,
    failOffsetY: [-START_DISTANCE, START_DISTANCE],
    onUpdate: ({ translationX }) => setShift(Math.min(0, translationX)),
    onDeactivate({ translationX, canceled }) {
      if (!canceled && translationX < -SWIPE_DISTANCE) onSwiped();
      // A browser sends its click just after this, and that must still find the row swiping.
      setTimeout(() => setShift(null), 0);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View testID="swipe-row" collapsable={false}>
        {shift !== null && (
          <View aria-hidden style={styles.behind}>
            <SurfaceContext value="light">
              <Icon name="archive" />
              <AppText variant="tag">{label}</AppText>
            </SurfaceContext>
          </View>
        )}
        <View collapsable={false} style={shift !== null && { transform: [{ translateX: shift }] }}>
          <SwipingContext value={shift !== null}>{children}</SwipingContext>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: gap.xs,
    paddingRight: gap.md,
    borderRadius: borderRadius.row,
    backgroundColor: palette.warning,
  },
});
