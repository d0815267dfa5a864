import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeepFocus } from '@/hooks/useAnnouncements';
import { getLastTap, SLIP_DISTANCE, watchTaps } from './lastTap';

/** An unseen patch under the finger. It keeps a double tap from text fields too, which no press handler can. */
export function TapGuard() {
  const tap = useSyncExternalStore(watchTaps, getLastTap);
  useKeepFocus(tap);
  if (!tap?.point || tap.repeats) return null;
  return (
    <View
      testID="tap-guard"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.patch, { left: tap.point.x - SLIP_DISTANCE, top: tap.point.y - SLIP_DISTANCE }]}
    />
  );
}

const styles = StyleSheet.create({
  patch: { position: 'absolute', width: 2 * SLIP_DISTANCE, height: 2 * SLIP_DISTANCE, zIndex: 1 },
});
