import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type Props = ViewProps & { children: ReactNode[] };

/** Four things in a line, or two by two, or one under another: never three and one. */
export function Grid({ children, style, ...rest }: Props) {
  return (
    <View {...rest} style={[styles.wrapping, style]}>
      <View style={[styles.wrapping, styles.pair]}>{children.slice(0, 2)}</View>
      <View style={[styles.wrapping, styles.pair]}>{children.slice(2)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { flexGrow: 1, maxWidth: '100%' },
});
