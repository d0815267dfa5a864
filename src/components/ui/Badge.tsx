import { StyleSheet, View } from 'react-native';

import { borderRadius, gap, palette } from '@/theme/tokens';
import { AppText, SurfaceContext } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; warning?: boolean; children: string };

export function Badge({ icon, warning, children }: Props) {
  return (
    <View style={[styles.tag, warning && styles.warning]}>
      <SurfaceContext value="light">
        <Icon name={icon} size={16} />
        <AppText variant="tag">{children}</AppText>
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: gap.xs,
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xs / 2,
    borderRadius: borderRadius.row,
    backgroundColor: palette.panel,
  },
  warning: { backgroundColor: palette.warning },
});
