import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/theme/tokens';

type Props = ComponentProps<typeof View> & { spread?: boolean };

/** Things side by side that wrap when the text is large. */
export function Flow({ spread, style, ...rest }: Props) {
  return <View {...rest} style={[styles.flow, spread && styles.spread, style]} />;
}

/** Things one under another, closer than a page's sections. */
export function Pile({ style, ...rest }: ComponentProps<typeof View>) {
  return <View {...rest} style={[styles.pile, style]} />;
}

/** Four things in a line, or two by two, or one under another: never three and one. */
export function Fours({ children, ...rest }: ComponentProps<typeof View> & { children: React.ReactNode[] }) {
  return (
    <View {...rest} style={[styles.fours, rest.style]}>
      <View style={[styles.fours, styles.pair]}>{children.slice(0, 2)}</View>
      <View style={[styles.fours, styles.pair]}>{children.slice(2)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.sm },
  spread: { justifyContent: 'space-between' },
  pile: { gap: gap.sm },
  fours: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { flexGrow: 1, maxWidth: '100%' },
});
