import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/theme/tokens';

/** Things one under another, closer than a page's sections. */
export function Column({ style, ...rest }: ComponentProps<typeof View>) {
  return <View {...rest} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: { gap: gap.sm },
});
