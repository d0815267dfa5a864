import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { borderRadius, gap, palette } from '@/theme/tokens';

type Props = { label: string; value: number; max: number };

/** Paper's bar always tells a screen reader that it is busy, so the wrapper speaks for it. */
export function ProgressBar({ label, value, max }: Props) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={max} aria-valuenow={value}>
      <View aria-hidden style={styles.track}>
        <PaperProgressBar progress={value / max} style={styles.track} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: gap.md, borderRadius: borderRadius.row, backgroundColor: palette.panel },
});
