import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: TextColor };

/** An icon beside words that say the same. Its box keeps its size while the font loads. */
export function Icon({ name, size = 22, color = 'primary' }: Props) {
  const colorStyle = useTextColor(color);
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={colorStyle.color} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
