import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChip } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { ANYTIME } from '@/logic/schedule';
import { tidy } from '@/logic/text';
import { inHalf, isAmbiguousTime, nudgeTime, readTime, twelveHourTime } from '@/logic/times';
import { spokenMinutes } from '@/logic/words';

type Props = Pick<ComponentProps<typeof TextField>, 'value' | 'error' | 'onChangeText' | 'ref'>;

const NUDGES = [-60, 60, -15, 15];

/** A time is typed or stepped. A clock face would need a steady drag. */
export function StartTimeField(field: Props) {
  const { value, onChangeText } = field;
  const start = readTime(value);
  const certain = isAmbiguousTime(value) ? null : start;
  const understood = certain
    ? `Starts at ${twelveHourTime(certain)}.`
    : start
      ? 'Is that am or pm?'
      : 'Such as 9:30 or 2 pm.';
  useAnnounceChanges(understood);
  return (
    <Card>
      <TextField
        label="Start time"
        hint={understood}
        placeholder={ANYTIME}
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
      />
      <Row role="radiogroup" aria-label="Time of day">
        {(['am', 'pm'] as const).map((half) => (
          <ChoiceChip
            key={half}
            role="radio"
            label={half}
            checked={certain !== null && inHalf(certain, half) === certain}
            disabled={!start}
            onPress={() => start && onChangeText(inHalf(start, half))}
          />
        ))}
        <ChoiceChip role="radio" label={ANYTIME} checked={tidy(value) === ''} onPress={() => onChangeText('')} />
      </Row>
      <Row>
        {NUDGES.map((by) => (
          <Button
            key={by}
            repeats
            variant="outline"
            disabled={start !== certain}
            onPress={() => onChangeText(nudgeTime(start, by))}
            style={styles.nudge}
          >
            {`${by < 0 ? '−' : '+'} ${spokenMinutes(Math.abs(by))}`}
          </Button>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  nudge: { flexGrow: 1, minWidth: '45%' },
});
