import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import type { Activity } from '@/data/model';
import { joined } from '@/logic/words';
import { borderRadius, gap, levelColors } from '@/theme/tokens';

type Props = Pick<ComponentProps<typeof ListItem>, 'onPress' | 'actions' | 'style'> & { activity: Activity };

/** An activity with its energy tags, in the Library and in the picker. */
export function ActivityItem({ activity: { emoji, name, energyLevels, outdoor }, ...rest }: Props) {
  return (
    <ListItem
      {...rest}
      title={name}
      titleNote={outdoor && <Icon name="leaf" size={18} color="accent" />}
      label={joined([name, ...energyLevels.map((level) => LEVELS[level].label), outdoor && 'Outdoor'])}
      left={<Emoji>{emoji}</Emoji>}
    >
      <Row style={styles.tags}>
        {energyLevels.map((level) => (
          <AppText key={level} variant="small" style={[styles.tag, levelFills[level]]}>
            {LEVELS[level].label}
          </AppText>
        ))}
      </Row>
    </ListItem>
  );
}

const levelFills = StyleSheet.create(
  Object.fromEntries(LEVEL_ORDER.map((level) => [level, { backgroundColor: levelColors[level][0] }])),
);

const styles = StyleSheet.create({
  tags: { gap: gap.xs, marginTop: gap.xs, marginBottom: 2 },
  tag: { overflow: 'hidden', paddingHorizontal: gap.xs + 2, paddingVertical: 1, borderRadius: borderRadius.row },
});
