import { Platform, StyleSheet, Text } from 'react-native';

type Props = { children: string; size?: number };

/** A picture, so it keeps its size and leaves the room to the words. */
export function Emoji({ children, size = 26 }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.emoji, { fontSize: size }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A browser's text font can hold outline faces of its own, and would use those first.
  emoji: Platform.select({
    web: { fontFamily: '"Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", sans-serif' },
    default: {},
  }),
});
