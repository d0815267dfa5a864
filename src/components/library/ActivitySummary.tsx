import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { ListItemButton, ListItemText } from '@/components/ui/ListItemFrame';
import { LEVELS } from '@/data/levels';
import type { Activity } from '@/data/model';
import { joined } from '@/logic/words';
import { borderRadius, gap, levelColors } from '@/theme/tokens';

type Props = { activity: Activity; onPress: () => void };

export function ActivitySummary({ activity: { emoji, name, energyLevels, outdoor }, onPress }: Props) {
  const label = joined([name, ...energyLevels.map((level) => LEVELS[level].label), outdoor && 'Outdoor']);
  return (
    <ListItemButton label={label} onPress={onPress} style={styles.body}>
      <Emoji>{emoji}</Emoji>
      <ListItemText>
        <View style={styles.name}>
          <AppText variant="row">{name}</AppText>
          {outdoor && <Icon name="leaf" size={18} color="accent" />}
        </View>
        <Row style={styles.tags}>
          {energyLevels.map((level) => (
            <AppText key={level} variant="small" style={[styles.tag, { backgroundColor: levelColors[level][0] }]}>
              {LEVELS[level].label}
            </AppText>
          ))}
        </Row>
      </ListItemText>
    </ListItemButton>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: gap.sm, paddingRight: 0 },
  name: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
  tags: { gap: gap.xs, marginTop: gap.xs },
  tag: { overflow: 'hidden', paddingHorizontal: gap.xs + 2, paddingVertical: 1, borderRadius: borderRadius.row },
});
