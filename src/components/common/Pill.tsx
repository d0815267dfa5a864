import { use } from 'react';
import { StyleSheet } from 'react-native';

import { corner, extent, gap, inks, palette } from '@/theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Touch, type TouchProps } from './Touch';
import { GroundContext, Words, type Tone } from './Words';

type Kind = 'main' | 'header' | 'outline' | 'plain' | 'danger';

type Props = Omit<TouchProps, 'children' | 'label'> & {
  children: string;
  /** A fuller name for screen readers. It should hold the visible words. */
  label?: string;
  kind?: Kind;
  icon?: GlyphName;
};

const LOOKS: Record<Kind, { tone: Tone; ground?: keyof typeof inks }> = {
  main: { tone: 'plain', ground: 'dark' },
  header: { tone: 'plain', ground: 'light' },
  outline: { tone: 'accent' },
  plain: { tone: 'accent' },
  danger: { tone: 'problem' },
};

/** A button. Paper's own Button cuts its label to one line, which large text cannot afford. */
export function Pill({ children, label, kind = 'main', icon, style, ...rest }: Props) {
  const around = use(GroundContext);
  const { tone } = LOOKS[kind];
  const ground = LOOKS[kind].ground ?? around;
  const edge = kind === 'outline' && { borderColor: inks[ground].accent.color };
  return (
    <Touch {...rest} label={label ?? children} style={[styles.pill, styles[kind], edge, style]}>
      <GroundContext value={ground}>
        {icon && <Glyph name={icon} tone={tone} />}
        <Words variant={kind === 'main' ? 'row' : 'strong'} tone={tone} style={styles.label}>
          {children}
        </Words>
      </GroundContext>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    maxWidth: '100%',
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm,
    borderRadius: corner.pill,
  },
  label: { textAlign: 'center' },
  main: { backgroundColor: palette.main, minHeight: extent.row },
  header: { backgroundColor: palette.headerButton, borderRadius: corner.row, paddingHorizontal: gap.md },
  outline: { borderWidth: extent.edge },
  plain: { paddingHorizontal: 0, borderRadius: corner.row },
  danger: {},
});
