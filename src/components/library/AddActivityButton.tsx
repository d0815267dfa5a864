import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { useGo } from '@/hooks/useGo';
import { extent, frame, palette } from '@/theme/tokens';

/** The floating "+". It stays at the edge of the content, however wide the screen. */
export function AddActivityButton() {
  const go = useGo();
  return (
    <View pointerEvents="box-none" style={[frame.column, styles.corner]}>
      <Touch label="Add activity" onPress={() => go.newActivity()} style={styles.button}>
        <Glyph name="add" size={32} />
      </Touch>
    </View>
  );
}

const SIZE = 60;

const styles = StyleSheet.create({
  corner: { position: 'absolute', bottom: 0, alignItems: 'flex-end' },
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: extent.edge,
    borderColor: palette.onMain,
    backgroundColor: palette.main,
  },
});
