import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/common/Emoji';
import { Flow } from '@/components/common/Flow';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { GroundContext, Words } from '@/components/common/Words';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import type { EnergyLevel } from '@/data/model';
import { corner, gap, levelTints, palette } from '@/theme/tokens';

type Props = { chosen: EnergyLevel | undefined; onChoose: (level: EnergyLevel) => void };

export function LevelTiles({ chosen, onChoose }: Props) {
  return (
    <Flow role="radiogroup" aria-label="How you feel" style={styles.tiles}>
      <GroundContext value="light">
        {LEVEL_ORDER.map((level) => (
          <Touch
            key={level}
            role="radio"
            label={LEVELS[level].label}
            checked={level === chosen}
            onPress={() => onChoose(level)}
            style={[styles.ring, level === chosen && styles.chosen]}
          >
            <LinearGradient colors={levelTints[level]} style={styles.tile}>
              <Emoji size={52}>{LEVELS[level].emoji}</Emoji>
              <Words variant="row">{LEVELS[level].label}</Words>
              {level === chosen && (
                <View style={styles.tick}>
                  <Glyph name="checkmark-circle" size={30} />
                </View>
              )}
            </LinearGradient>
          </Touch>
        ))}
      </GroundContext>
    </Flow>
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
    borderRadius: corner.card + gap.xs + RING,
  },
  chosen: { borderColor: palette.onScreen },
  tile: {
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    padding: gap.sm,
    borderRadius: corner.card,
  },
  tick: { position: 'absolute', top: gap.sm, right: gap.sm },
});
