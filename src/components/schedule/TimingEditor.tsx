import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { DiscardQuestion } from '@/components/common/DiscardQuestion';
import { Field } from '@/components/common/Field';
import { Flow } from '@/components/common/Flow';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { Problem } from '@/components/common/Problem';
import type { Day, Timing } from '@/data/model';
import { confirmDone, useAnnounceChanges } from '@/hooks/useAnnouncements';
import { useForm } from '@/hooks/useForm';
import { useGo } from '@/hooks/useGo';
import { longDay } from '@/logic/days';
import { DURATION_HINT, readTiming, timingForm, timingProblems } from '@/logic/forms';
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
  const go = useGo();
  const form = useForm({
    initial: timingForm(timing),
    problemsOf: timingProblems,
    save: (values) => onSave(readTiming(values)),
    onSaved() {
      go.schedule(day);
      confirmDone(confirmation);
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
          <Problem>{form.refusal}</Problem>
          <Pill onPress={form.submit}>{saveLabel}</Pill>
        </>
      }
    >
      <Card>
        <Field
          label="Start time"
          hint={understood}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('start')}
        />
        <Flow>
          {NUDGES.map((by) => (
            <Pill
              key={by}
              repeats
              kind="outline"
              onPress={() => form.set('start', nudgeTime(start, by))}
              style={styles.nudge}
            >
              {`${by < 0 ? '−' : '+'} ${spokenMinutes(Math.abs(by))}`}
            </Pill>
          ))}
        </Flow>
        <Pill repeats kind="outline" onPress={() => form.set('start', '')}>
          Anytime
        </Pill>
      </Card>
      <Card>
        <Field label="Duration in minutes" hint={DURATION_HINT} inputMode="numeric" {...form.field('duration')} />
      </Card>
      <DiscardQuestion guard={form.guard} />
    </Page>
  );
}

const styles = StyleSheet.create({
  nudge: { flexGrow: 1, minWidth: '45%' },
});
