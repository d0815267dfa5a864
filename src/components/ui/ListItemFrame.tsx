import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { borderRadius, gap, palette, sizes } from '@/theme/tokens';
import { SurfaceContext } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

type Props = { ticked?: boolean; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A white list row that turns pink when ticked. With large text, its side buttons drop to a line of their own. */
export function ListItemFrame({ ticked, style, children }: Props) {
  return (
    <View style={[styles.strip, ticked && styles.ticked, style]}>
      <SurfaceContext value="light">{children}</SurfaceContext>
    </View>
  );
}

/** The main, tappable part of a row. */
export function ListItemButton({ style, ...rest }: TouchableProps) {
  return <Touchable {...rest} style={[styles.body, style]} />;
}

/** The column of words in a row. */
export function ListItemText({ children }: Pick<Props, 'children'>) {
  return <View style={styles.words}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.card,
    borderColor: palette.cardBorder,
    borderWidth: sizes.border,
    borderRadius: borderRadius.row,
  },
  ticked: { backgroundColor: palette.ticked, borderColor: palette.tickedBorder },
  body: {
    flexGrow: 1,
    flexBasis: sizes.rowText,
    maxWidth: '100%',
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: borderRadius.row,
  },
  words: { flex: 1, alignItems: 'stretch' },
});
