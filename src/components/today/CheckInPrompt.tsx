import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Fours } from '@/components/common/Flow';
import { Pill } from '@/components/common/Pill';
import { Strip, StripBody, StripWords } from '@/components/common/Strip';
import { Touch } from '@/components/common/Touch';
import { Words } from '@/components/common/Words';
import { Face } from '@/components/mood/Face';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import type { Day } from '@/data/model';
import { useLatestCheckIn } from '@/hooks/useCheckIn';
import { useGo } from '@/hooks/useGo';
import { feeling, joined } from '@/logic/words';
import { corner, gap } from '@/theme/tokens';

type Props = { today: Day };

export function CheckInPrompt({ today }: Props) {
  const checkIn = useLatestCheckIn(today);
  const go = useGo();

  if (checkIn) {
    const headline = `Feeling ${feeling(checkIn.level)}`;
    return (
      <Card fill="invitation">
        <Strip>
          <StripBody
            label={joined([headline, checkIn.note, 'Check in again'], '. ')}
            onPress={() => go.checkIn()}
            style={styles.chip}
          >
            <Face level={checkIn.level} size={44} />
            <StripWords>
              <Words variant="row">{headline}</Words>
              {checkIn.note !== '' && <Words variant="small">{checkIn.note}</Words>}
              <Words variant="tag" tone="accent">
                Check in again
              </Words>
            </StripWords>
          </StripBody>
        </Strip>
        <Pill onPress={go.suggestions}>See suggestions</Pill>
      </Card>
    );
  }

  return (
    <>
      <Fours>
        {LEVEL_ORDER.map((level) => (
          <Touch key={level} label={LEVELS[level].label} onPress={() => go.checkIn(level)} style={styles.circle}>
            <Face level={level} size={60} />
            <Words variant="tag">{LEVELS[level].label}</Words>
          </Touch>
        ))}
      </Fours>
      <Card fill="invitation">
        <Words tone="soft" style={styles.centred}>
          Check in for a short list that suits you.
        </Words>
        <Pill onPress={() => go.checkIn()}>How are you feeling?</Pill>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { paddingVertical: gap.sm },
  circle: {
    flexGrow: 1,
    minWidth: 80,
    alignItems: 'center',
    gap: gap.xs,
    paddingVertical: gap.xs,
    borderRadius: corner.row,
  },
  centred: { textAlign: 'center' },
});
