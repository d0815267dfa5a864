import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '@/theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

type Props = { icon: GlyphName; warning?: boolean; children: string };

export function Tag({ icon, warning, children }: Props) {
  return (
    <View style={[styles.tag, warning && styles.warning]}>
      <Glyph name={icon} size={16} />
      <Words variant="tag">{children}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: gap.xs,
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xs / 2,
    borderRadius: corner.row,
    backgroundColor: palette.panel,
  },
  warning: { backgroundColor: palette.warning },
});
