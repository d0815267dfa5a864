import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from '@/components/common/Glyph';
import { GroundContext, Words } from '@/components/common/Words';
import { corner, gap, palette } from '@/theme/tokens';

type Props = { label: string; onSwiped: () => void; children: ReactNode };

// Far enough that an unsteady tap or scroll is not taken for a swipe.
const START_DISTANCE = 24;
const SWIPE_DISTANCE = 96;

export function SwipeAway({ label, onSwiped, children }: Props) {
  return (
    <ReanimatedSwipeable
      dragOffsetFromRight={-START_DISTANCE}
      rightThreshold={SWIPE_DISTANCE}
      onSwipeableWillOpen={onSwiped}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <GroundContext value="light">
            <Glyph name="archive" />
            <Words variant="tag">{label}</Words>
          </GroundContext>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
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
