import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Row } from '@/components/layout/Row';
import { MoodFace } from '@/components/mood/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Collapsible } from '@/components/ui/Collapsible';
import { Heading } from '@/components/ui/Heading';
import { ListItem } from '@/components/ui/ListItem';
import { LEVELS } from '@/data/levels';
import type { CheckIn, Day } from '@/data/model';
import { useCheckInActions, useDayCheckIns } from '@/hooks/useCheckIn';
import { useLocalTime } from '@/hooks/useClock';
import { useNavigate } from '@/hooks/useNavigate';
import { counted, feeling, joined } from '@/logic/words';
import { gap } from '@/theme/tokens';

function CheckInRow({ checkIn }: { checkIn: CheckIn }) {
  const { remove } = useCheckInActions();
  const localTime = useLocalTime();
  const navigate = useNavigate();
  const [asking, setAsking] = useState(false);
  const instant = Date.parse(checkIn.createdAt);
  const title = joined([!Number.isNaN(instant) && localTime(instant).time, LEVELS[checkIn.level].label]);
  return (
    <>
      <ListItem
        title={title}
        left={<MoodFace level={checkIn.level} size={36} />}
        footer={
          <Row spread>
            <Button
              variant="text"
              icon="pencil"
              label={`Edit check-in: ${title}`}
              onPress={() => navigate.editCheckIn(checkIn)}
            >
              Edit
            </Button>
            <Button variant="danger" label={`Remove check-in: ${title}`} onPress={() => setAsking(true)}>
              Remove
            </Button>
          </Row>
        }
      >
        {checkIn.note !== '' && <AppText selectable>{checkIn.note}</AppText>}
      </ListItem>
      {/* Without a question, the next check-in's Remove would slide under the finger. */}
      {asking && (
        <ConfirmDialog
          title="Remove this check-in?"
          emphasis={title}
          detail="Its note goes with it."
          cancelLabel="Keep it"
          confirmLabel="Remove"
          onCancel={() => setAsking(false)}
          onConfirm={() => remove(checkIn)}
        />
      )}
    </>
  );
}

type Props = { day: Day };

export function DayCheckIns({ day }: Props) {
  const checkIns = useDayCheckIns(day);
  const latest = checkIns.at(-1);
  if (!latest) return null;
  return (
    <View style={styles.section}>
      <Row>
        <MoodFace level={latest.level} size={36} />
        <Heading>{`Feeling ${feeling(latest.level)}`}</Heading>
      </Row>
      <Collapsible title={counted(checkIns.length, 'check-in')}>
        {checkIns.map((checkIn) => (
          <CheckInRow key={checkIn.id} checkIn={checkIn} />
        ))}
      </Collapsible>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: gap.sm },
});
