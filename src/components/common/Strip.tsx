import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, extent, gap, palette } from '@/theme/tokens';
import { Touch, type TouchProps } from './Touch';
import { GroundContext } from './Words';

type Props = { ticked?: boolean; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A white list row that turns pink when ticked. With large text, its side buttons drop to a line of their own. */
export function Strip({ ticked, style, children }: Props) {
  return (
    <View style={[styles.strip, ticked && styles.ticked, style]}>
      <GroundContext value="light">{children}</GroundContext>
    </View>
  );
}

/** The main, tappable part of a row. */
export function StripBody({ style, ...rest }: TouchProps) {
  return <Touch {...rest} style={[styles.body, style]} />;
}

/** The column of words in a row. */
export function StripWords({ children }: Pick<Props, 'children'>) {
  return <View style={styles.words}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.card,
    borderColor: palette.cardEdge,
    borderWidth: extent.edge,
    borderRadius: corner.row,
  },
  ticked: { backgroundColor: palette.ticked, borderColor: palette.tickedEdge },
  body: {
    flexGrow: 1,
    flexBasis: extent.rowWords,
    maxWidth: '100%',
    minHeight: extent.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.row,
  },
  words: { flex: 1, alignItems: 'stretch' },
});
