import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useKeepFocus } from '@/hooks/useAnnouncements';
import { getLastTap, SLIP_DISTANCE, watchTaps } from './lastTap';

// In a browser, a click on the patch would take focus from the field that the first tap led to.
const KEEPS_FOCUS = Platform.select<object>({ web: { onMouseDown: (event: Event) => event.preventDefault() } });

/** An unseen patch under the finger. It keeps a double tap from text fields too, which no press handler can. */
export function TapGuard() {
  // As an external store, the guard's ending would be urgent, and would restart whatever the tap left drawing.
  const [tap, setTap] = useState(getLastTap);
  useEffect(() => watchTaps(() => setTap(getLastTap())), []);
  useKeepFocus(tap);
  if (!tap?.point || tap.repeats) return null;
  return (
    <View
      testID="tap-guard"
      {...KEEPS_FOCUS}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.patch, { left: tap.point.x - SLIP_DISTANCE, top: tap.point.y - SLIP_DISTANCE }]}
    />
  );
}

const styles = StyleSheet.create({
  patch: { position: 'absolute', width: 2 * SLIP_DISTANCE, height: 2 * SLIP_DISTANCE, zIndex: 1 },
});
