import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Emoji } from '@/components/common/Emoji';
import { Heading } from '@/components/common/Heading';
import { StripWords } from '@/components/common/Strip';
import { Words } from '@/components/common/Words';
import type { ActivityFigures } from '@/logic/statistics';
import { figuresLine } from '@/logic/statisticsWords';
import { gap } from '@/theme/tokens';

type Props = { title: string; whenEmpty: string; figures: readonly ActivityFigures[] };

export function TopActivities({ title, whenEmpty, figures }: Props) {
  return (
    <Card>
      <Heading>{title}</Heading>
      <View testID={title} style={styles.list}>
        {figures.length === 0 && <Words tone="soft">{whenEmpty}</Words>}
        {figures.map((entry) => (
          <View key={entry.id} accessible style={styles.row}>
            <Emoji>{entry.emoji}</Emoji>
            <StripWords>
              <Words variant="row">{entry.name}</Words>
              <Words variant="small" tone="soft">
                {figuresLine(entry)}
              </Words>
            </StripWords>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: gap.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
});
