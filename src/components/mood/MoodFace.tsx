import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { LEVELS } from '@/data/levels';
import type { EnergyLevel } from '@/data/model';
import { levelColors } from '@/theme/tokens';

type Props = { level: EnergyLevel; size?: number };

export function MoodFace({ level, size = 56 }: Props) {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: levelColors[level][1] },
      ]}
    >
      <Emoji size={size * 0.56}>{LEVELS[level].emoji}</Emoji>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
