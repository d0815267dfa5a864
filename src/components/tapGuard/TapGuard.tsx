import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme/tokens';
import { useHeldY } from './lastTap';

/** An unseen band under the finger that takes the second half of a double tap. */
export function TapGuard() {
  const y = useHeldY();
  if (y === null) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.band, { top: y - sizes.target / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, height: sizes.target, zIndex: 1 },
});
