import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { ListItemButton, ListItemFrame, ListItemText } from '@/components/ui/ListItemFrame';
import type { Day } from '@/data/model';
import { useNavigate } from '@/hooks/useNavigate';
import { useDayItems } from '@/hooks/useSchedule';
import { dayProgress, timeSpan } from '@/logic/schedule';
import { borderRadius, gap, palette } from '@/theme/tokens';

type Props = { today: Day };

export function PlanSummary({ today }: Props) {
  const { total, done, skipped, next } = dayProgress(useDayItems(today));
  const navigate = useNavigate();
  return (
    <Column>
      <Row spread>
        <Heading>Your plan</Heading>
        {total > 0 && (
          <Row>
            {skipped > 0 && <AppText color="secondary">{`${skipped} skipped`}</AppText>}
            <AppText variant="section" color="accent">{`${done}/${total}`}</AppText>
          </Row>
        )}
      </Row>
      {total > 0 && (
        <View
          accessible
          role="progressbar"
          aria-label={`${done} of ${total} done`}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(done * 100) / total}%` }]} />
        </View>
      )}
      {next.map((item) => (
        <ListItemFrame key={item.id}>
          <ListItemButton label={`${item.nameSnapshot}, ${timeSpan(item)}`} onPress={() => navigate.schedule()}>
            <Emoji>{item.emojiSnapshot}</Emoji>
            <ListItemText>
              <AppText variant="row">{item.nameSnapshot}</AppText>
              <AppText variant="small" color="secondary">
                {timeSpan(item)}
              </AppText>
            </ListItemText>
            <Icon name="chevron-forward" color="accent" />
          </ListItemButton>
        </ListItemFrame>
      ))}
      {next.length === 0 && (
        <AppText color="secondary">{total > 0 ? 'Nothing left to do today.' : 'Nothing planned yet.'}</AppText>
      )}
      <Button variant="outline" onPress={() => navigate.schedule()}>
        See the whole day
      </Button>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: gap.md,
    marginBottom: gap.xs,
    overflow: 'hidden',
    borderRadius: borderRadius.row,
    backgroundColor: palette.panel,
  },
  bar: { height: '100%', backgroundColor: palette.primary },
});
