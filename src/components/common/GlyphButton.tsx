import { StyleSheet } from 'react-native';

import { corner } from '@/theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Touch, type TouchProps } from './Touch';

type Props = Omit<TouchProps, 'children'> & { icon: GlyphName };

export function GlyphButton({ icon, style, ...rest }: Props) {
  return (
    <Touch {...rest} style={[styles.button, style]}>
      <Glyph name={icon} size={26} tone="accent" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.row },
});
