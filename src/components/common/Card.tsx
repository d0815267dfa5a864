import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';

import { corner, gap, palette } from '@/theme/tokens';
import { GroundContext } from './Words';

type Props = { fill?: 'panel' | 'invitation' | 'warning'; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Card({ fill = 'panel', style, children }: Props) {
  return (
    <Surface elevation={0} style={[styles.card, { backgroundColor: palette[fill] }, style]}>
      <GroundContext value="light">{children}</GroundContext>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: gap.lg, gap: gap.md, borderRadius: corner.card },
});
