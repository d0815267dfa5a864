import { StyleSheet, View, type ViewProps } from 'react-native';

import { gap } from '@/theme/tokens';

/** Things one under another, closer than a page's sections. */
export function Column({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: { gap: gap.sm },
});
