import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform, StyleSheet, Text } from 'react-native';

import { useTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: TextColor };

/** True once icons can be drawn. A browser draws them when their font comes, but a phone needs it first. */
export function useIconFont() {
  const [loaded, error] = useFonts(Ionicons.font);
  return Platform.OS === 'web' || loaded || error !== null;
}

/** An icon beside words that say the same. It is one Text of a fixed size, as a screen has dozens. */
export function Icon({ name, size = 22, color = 'primary' }: Props) {
  const colorStyle = useTextColor(color);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, colorStyle, { width: size, fontSize: size, lineHeight: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), flexShrink: 0, textAlign: 'center' },
});
