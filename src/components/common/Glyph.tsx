import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useInk, type Tone } from './Words';

export type GlyphName = keyof typeof Ionicons.glyphMap;

type Props = { name: GlyphName; size?: number; tone?: Tone };

/** An icon beside words that say the same. Its box keeps its size while the font loads. */
export function Glyph({ name, size = 22, tone = 'plain' }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={useInk(tone)} />
    </View>
  );
}
