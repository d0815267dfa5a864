import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from '@/components/common/Glyph';
import { SwipingContext } from '@/components/common/Touch';
import { GroundContext, Words } from '@/components/common/Words';
import { corner, gap, palette } from '@/theme/tokens';

type Props = { label: string; onSwiped: () => void; children: ReactNode };

// Far enough that an unsteady tap or scroll is not taken for a swipe.
const START_DISTANCE = 24;
const SWIPE_DISTANCE = 96;

export function SwipeAway({ label, onSwiped, children }: Props) {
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
              <GroundContext value="light">
                <Glyph name="archive" />
                <Words variant="tag">{label}</Words>
              </GroundContext>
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
    borderRadius: corner.row,
    backgroundColor: palette.warning,
  },
});
