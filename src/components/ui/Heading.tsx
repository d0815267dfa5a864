import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from './AppText';

type Props = { children: string; style?: StyleProp<TextStyle> };

export function Heading({ children, style }: Props) {
  return (
    <AppText variant="section" role="heading" aria-level={2} style={style}>
      {children}
    </AppText>
  );
}
