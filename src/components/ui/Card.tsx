import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';

import { borderRadius, gap, palette } from '@/theme/tokens';
import { SurfaceContext } from './AppText';

type Props = { fill?: 'panel' | 'callout' | 'warning'; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Card({ fill = 'panel', style, children }: Props) {
  return (
    <Surface elevation={0} style={[styles.card, { backgroundColor: palette[fill] }, style]}>
      <SurfaceContext value="light">{children}</SurfaceContext>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: gap.lg, gap: gap.md, borderRadius: borderRadius.card },
});
