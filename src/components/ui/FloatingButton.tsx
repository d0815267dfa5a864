import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';

import { useGuardedPress } from '@/components/tapGuard/useGuardedPress';
import { layoutStyles, palette, sizes } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

type Props = { label: string; icon: IconName; onPress: () => void };

const SIZE = 60;

/** It stays at the edge of the content, however wide the screen. */
export function FloatingButton({ label, icon, onPress }: Props) {
  return (
    <View style={[layoutStyles.column, styles.corner]}>
      <View style={styles.ring}>
        <FAB
          mode="flat"
          animated={false}
          customSize={SIZE}
          accessibilityLabel={label}
          icon={({ size }) => <Icon name={icon} size={size} />}
          onPress={useGuardedPress(onPress)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', bottom: 0, alignItems: 'flex-end', pointerEvents: 'box-none' },
  ring: { borderRadius: SIZE, borderWidth: sizes.border, borderColor: palette.onPrimary },
  button: { borderRadius: SIZE / 2, backgroundColor: palette.primary },
});
