import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useNavigate } from '@/hooks/useNavigate';
import { sizes, layoutStyles, palette } from '@/theme/tokens';

/** The floating "+". It stays at the edge of the content, however wide the screen. */
export function AddActivityButton() {
  const navigate = useNavigate();
  return (
    <View pointerEvents="box-none" style={[layoutStyles.column, styles.corner]}>
      <Touchable label="Add activity" onPress={() => navigate.newActivity()} style={styles.button}>
        <Icon name="add" size={32} />
      </Touchable>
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
    borderWidth: sizes.border,
    borderColor: palette.onPrimary,
    backgroundColor: palette.primary,
  },
});
