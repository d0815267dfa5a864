import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useInk, type Tone } from './Words';

export type GlyphName = keyof typeof Ionicons.glyphMap;

type Props = { name: GlyphName; size?: number; tone?: Tone };

/** An icon beside words that say the same. Its box keeps its size while the font loads. */
export function Glyph({ name, size = 22, tone = 'plain' }: Props) {
  const { color } = useInk(tone);
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
