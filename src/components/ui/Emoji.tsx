import { Text } from 'react-native';

type Props = { children: string; size?: number };

/** A picture, so it keeps its size and leaves the room to the words. */
export function Emoji({ children, size = 26 }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size }}>
      {children}
    </Text>
  );
}
