import { StyleSheet, View } from 'react-native';

import { useHeldY } from '@/hooks/useTapHold';
import { extent } from '@/theme/tokens';

/** An unseen band under the finger that takes the second half of a double tap. */
export function TapShield() {
  const y = useHeldY();
  if (y === null) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.band, { top: y - extent.target / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, height: extent.target, zIndex: 1 },
});
