import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SurfaceContext, AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SwipingContext } from '@/components/ui/Touchable';
import { borderRadius, gap, palette } from '@/theme/tokens';

type Props = { label: string; onSwiped: () => void; children: ReactNode };

// Far enough that an unsteady tap or scroll is not taken for a swipe.
const START_DISTANCE = 24;
const SWIPE_DISTANCE = 96;

export function SwipeableRow({ label, onSwiped, children }: Props) {
  const [swiping, setSwiping] = useState(false);
  return (
    // public/index.html finds this wrapper by its testID, to let a browser scroll the list by touch.
    <View testID="swipe-row">
      <ReanimatedSwipeable
        dragOffsetFromRight={-START_DISTANCE}
        rightThreshold={SWIPE_DISTANCE}
        onSwipeableOpenStartDrag={() => setSwiping(true)}
        onSwipeableClose={() => setSwiping(false)}
        onSwipeableWillOpen={onSwiped}
        renderRightActions={() => (
          <View aria-hidden style={styles.behind}>
            {swiping && (
              <SurfaceContext value="light">
                <Icon name="archive" />
                <AppText variant="tag">{label}</AppText>
              </SurfaceContext>
            )}
          </View>
        )}
      >
        <SwipingContext value={swiping}>{children}</SwipingContext>
      </ReanimatedSwipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    minWidth: SWIPE_DISTANCE + gap.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: borderRadius.row,
    backgroundColor: palette.warning,
  },
});
