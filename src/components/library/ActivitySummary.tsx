import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/common/Emoji';
import { Flow } from '@/components/common/Flow';
import { Glyph } from '@/components/common/Glyph';
import { StripBody, StripWords } from '@/components/common/Strip';
import { Words } from '@/components/common/Words';
import { LEVELS } from '@/data/levels';
import type { Activity } from '@/data/model';
import { joined } from '@/logic/words';
import { corner, gap, levelTints } from '@/theme/tokens';

type Props = { activity: Activity; onPress: () => void };

export function ActivitySummary({ activity: { emoji, name, energyLevels, outdoor }, onPress }: Props) {
  const label = joined([name, ...energyLevels.map((level) => LEVELS[level].label), outdoor && 'Outdoor']);
  return (
    <StripBody label={label} onPress={onPress} style={styles.body}>
      <Emoji>{emoji}</Emoji>
      <StripWords>
        <View style={styles.name}>
          <Words variant="row">{name}</Words>
          {outdoor && <Glyph name="leaf" size={18} tone="accent" />}
        </View>
        <Flow style={styles.tags}>
          {energyLevels.map((level) => (
            <Words key={level} variant="small" style={[styles.tag, { backgroundColor: levelTints[level][0] }]}>
              {LEVELS[level].label}
            </Words>
          ))}
        </Flow>
      </StripWords>
    </StripBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: gap.sm, paddingRight: 0 },
  name: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
  tags: { gap: gap.xs, marginTop: gap.xs },
  tag: { overflow: 'hidden', paddingHorizontal: gap.xs + 2, paddingVertical: 1, borderRadius: corner.row },
});
