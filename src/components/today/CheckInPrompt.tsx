import { StyleSheet } from 'react-native';

import { Grid } from '@/components/layout/Grid';
import { MoodFace } from '@/components/mood/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { Touchable } from '@/components/ui/Touchable';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import type { Day } from '@/data/model';
import { useLatestCheckIn } from '@/hooks/useCheckIn';
import { useNavigate } from '@/hooks/useNavigate';
import { oneLine } from '@/logic/text';
import { feeling, joined } from '@/logic/words';
import { borderRadius, gap } from '@/theme/tokens';

type Props = { today: Day };

export function CheckInPrompt({ today }: Props) {
  const checkIn = useLatestCheckIn(today);
  const navigate = useNavigate();

  if (checkIn) {
    const headline = `Feeling ${feeling(checkIn.level)}`;
    return (
      <Card fill="callout">
        <ListItem
          title={headline}
          label={joined([headline, checkIn.note, 'Check in again'], '. ')}
          left={<MoodFace level={checkIn.level} size={44} />}
          onPress={() => navigate.checkIn()}
        >
          {checkIn.note !== '' && (
            <AppText variant="small" numberOfLines={2}>
              {oneLine(checkIn.note)}
            </AppText>
          )}
          <AppText variant="tag" color="accent">
            Check in again
          </AppText>
        </ListItem>
        <Button onPress={navigate.suggestions}>See suggestions</Button>
      </Card>
    );
  }

  return (
    <>
      <Grid>
        {LEVEL_ORDER.map((level) => (
          <Touchable
            key={level}
            label={LEVELS[level].label}
            onPress={() => navigate.checkIn(level)}
            style={styles.circle}
          >
            <MoodFace level={level} size={60} />
            <AppText variant="tag">{LEVELS[level].label}</AppText>
          </Touchable>
        ))}
      </Grid>
      <Card fill="callout">
        <AppText color="secondary" style={styles.centred}>
          Check in for a short list that suits you.
        </AppText>
        <Button onPress={() => navigate.checkIn()}>How are you feeling?</Button>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    flexGrow: 1,
    minWidth: 80,
    alignItems: 'center',
    gap: gap.xs,
    paddingVertical: gap.xs,
    borderRadius: borderRadius.row,
  },
  centred: { textAlign: 'center' },
});
