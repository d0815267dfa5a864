import { useIsFocused } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFingerPosition } from '@/components/tapGuard/useFingerPosition';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { gap } from '@/theme/tokens';
import { Row } from './Row';

type Props = { message: string; onUndo: () => void };

export function UndoBar({ message, onUndo }: Props) {
  const { width, height } = useWindowDimensions();
  const finger = useFingerPosition();
  const focused = useIsFocused();
  useAnnounce(focused && `${message}. Undo is at the bottom of the screen.`);
  if (!focused) return null;
  // The bar can appear under the finger that caused it, and its button must not.
  const fingerInCorner = finger !== null && finger.x > width / 2 && finger.y > (height * 2) / 3;
  return (
    <Row style={[styles.bar, fingerInCorner && styles.mirrored]}>
      <AppText variant="strong" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      <Button variant="header" icon="arrow-undo" onPress={onUndo}>
        Undo
      </Button>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'nowrap', paddingVertical: gap.sm },
  mirrored: { flexDirection: 'row-reverse' },
  message: { flex: 1 },
});
