import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { SurfaceContext, AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import type { EnergyLevel } from '@/data/model';
import { borderRadius, gap, levelColors, palette } from '@/theme/tokens';

type Props = { chosen: EnergyLevel | undefined; onChoose: (level: EnergyLevel) => void };

export function LevelTiles({ chosen, onChoose }: Props) {
  return (
    <Row role="radiogroup" aria-label="How you feel" style={styles.tiles}>
      <SurfaceContext value="light">
        {LEVEL_ORDER.map((level) => (
          <Touchable
            key={level}
            role="radio"
            label={LEVELS[level].label}
            checked={level === chosen}
            onPress={() => onChoose(level)}
            style={[styles.ring, level === chosen && styles.chosen]}
          >
            <LinearGradient colors={levelColors[level]} style={styles.tile}>
              <Emoji size={52}>{LEVELS[level].emoji}</Emoji>
              <AppText variant="row">{LEVELS[level].label}</AppText>
              {level === chosen && (
                <View style={styles.tick}>
                  <Icon name="checkmark-circle" size={30} />
                </View>
              )}
            </LinearGradient>
          </Touchable>
        ))}
      </SurfaceContext>
    </Row>
  );
}

const RING = 4;

const styles = StyleSheet.create({
  tiles: { gap: 0, margin: -gap.sm, alignItems: 'stretch' },
  ring: {
    flexGrow: 1,
    minWidth: '49.9%',
    maxWidth: '100%',
    padding: gap.xs,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: borderRadius.card + gap.xs + RING,
  },
  chosen: { borderColor: palette.onScreen },
  tile: {
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    padding: gap.sm,
    borderRadius: borderRadius.card,
  },
  tick: { position: 'absolute', top: gap.sm, right: gap.sm },
});
