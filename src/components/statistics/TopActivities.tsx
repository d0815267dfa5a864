import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Emoji } from '@/components/ui/Emoji';
import { Heading } from '@/components/ui/Heading';
import type { ActivityFigures } from '@/logic/statistics';
import { figuresLine } from '@/logic/statisticsWords';
import { gap, layoutStyles } from '@/theme/tokens';

type Props = { title: string; whenEmpty: string; figures: readonly ActivityFigures[] };

export function TopActivities({ title, whenEmpty, figures }: Props) {
  return (
    <Card>
      <Heading>{title}</Heading>
      <View testID={title} style={styles.list}>
        {figures.length === 0 && <AppText color="secondary">{whenEmpty}</AppText>}
        {figures.map((entry) => (
          <View key={entry.id} accessible style={styles.row}>
            <Emoji>{entry.emoji}</Emoji>
            <View style={layoutStyles.fill}>
              <AppText variant="row">{entry.name}</AppText>
              <AppText variant="small" color="secondary">
                {figuresLine(entry)}
              </AppText>
            </View>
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
