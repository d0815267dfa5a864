import { StyleSheet, View, type ViewProps } from 'react-native';

import { gap } from '@/theme/tokens';

type Props = ViewProps & { spread?: boolean };

/** Things side by side that wrap when the text is large. */
export function Row({ spread, style, ...rest }: Props) {
  return <View {...rest} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.sm },
  spread: { justifyContent: 'space-between' },
});
