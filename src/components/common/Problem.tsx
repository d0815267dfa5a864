import { StyleSheet, View } from 'react-native';

import { useAnnounce } from '@/hooks/useAnnouncements';
import { gap } from '@/theme/tokens';
import { Glyph } from './Glyph';
import { Words } from './Words';

type Props = { children: string | undefined | false; id?: string };

/** An error, shown and spoken. Nothing when there is none. */
export function Problem({ children, id }: Props) {
  useAnnounce(children);
  if (!children) return null;
  return (
    <View style={styles.row}>
      <Glyph name="alert-circle" tone="problem" />
      <Words id={id} variant="strong" tone="problem">
        {children}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
});
