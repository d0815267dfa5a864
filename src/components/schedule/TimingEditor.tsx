import { StyleSheet } from 'react-native';

import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { Page } from '@/components/layout/Page';
import { Row } from '@/components/layout/Row';
import { showToast } from '@/components/toast/showToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { TextField } from '@/components/ui/TextField';
import type { Day, Timing } from '@/data/model';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { useForm } from '@/hooks/useForm';
import { useNavigate } from '@/hooks/useNavigate';
import { longDay } from '@/logic/days';
import { DURATION_HINT, readTiming, timingForm, validateTiming } from '@/logic/forms';
import { nudgeTime, readTime, twelveHourTime } from '@/logic/times';
import { spokenMinutes } from '@/logic/words';

type Props = {
  name: string;
  day: Day;
  timing: Timing;
  saveLabel: string;
  confirmation: string;
  /** Returns a refusal if nothing could be saved. */
  onSave: (timing: Timing) => string | undefined | void;
};

const NUDGES = [-60, 60, -15, 15];

/** A time is typed or stepped. A clock face would need a steady drag. */
export function TimingEditor({ name, day, timing, saveLabel, confirmation, onSave }: Props) {
  const navigate = useNavigate();
  const form = useForm({
    initialValues: timingForm(timing),
    validate: validateTiming,
    onSubmit(values, finish) {
      if (!finish(onSave(readTiming(values)) || undefined)) return;
      navigate.schedule();
      showToast(confirmation);
    },
  });
  const start = readTime(form.values.start);
  const understood = start ? `Starts at ${twelveHourTime(start)}.` : 'Such as 9:30 or 2 pm. Blank means Anytime.';
  useAnnounceChanges(understood);

  return (
    <Page
      back
      title={name}
      subtitle={longDay(day)}
      footer={
        <>
          <ErrorText>{form.refusal}</ErrorText>
          <Button onPress={form.submit}>{saveLabel}</Button>
        </>
      }
    >
      <Card>
        <TextField
          label="Start time"
          hint={understood}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.textField('start')}
        />
        <Row>
          {NUDGES.map((by) => (
            <Button
              key={by}
              repeats
              variant="outline"
              onPress={() => form.set('start', nudgeTime(start, by))}
              style={styles.nudge}
            >
              {`${by < 0 ? '−' : '+'} ${spokenMinutes(Math.abs(by))}`}
            </Button>
          ))}
        </Row>
        <Button repeats variant="outline" onPress={() => form.set('start', '')}>
          Anytime
        </Button>
      </Card>
      <Card>
        <TextField
          label="Duration in minutes"
          hint={DURATION_HINT}
          inputMode="numeric"
          {...form.textField('duration')}
        />
      </Card>
      <DiscardDialog guard={form.guard} />
    </Page>
  );
}

const styles = StyleSheet.create({
  nudge: { flexGrow: 1, minWidth: '45%' },
});
