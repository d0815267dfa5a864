import { useState } from 'react';

import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { MenuDialog } from '@/components/dialogs/MenuDialog';
import { Page } from '@/components/layout/Page';
import { DurationField } from '@/components/library/DurationField';
import { SuggestSwitch } from '@/components/library/SuggestSwitch';
import { showToast } from '@/components/toast/showToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import type { Activity, Day, ScheduleItem } from '@/data/model';
import { useForm } from '@/hooks/useForm';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { useRepeats, useScheduleActions } from '@/hooks/useSchedule';
import { useUndoable } from '@/hooks/useUndo';
import { longDay, shortDay } from '@/logic/days';
import { readTiming, timingForm, validateTiming, type TimingForm } from '@/logic/forms';
import type { Scope } from '@/logic/planChanges';
import { weekdaysOfItem } from '@/logic/repeats';
import { repeatHint } from '@/logic/repeatWords';
import { RepeatField } from './RepeatField';
import { scopeMenuItems } from './scopeMenuItems';
import { StartTimeField } from './StartTimeField';

/** An item that is on the day, whose activity may be deleted, or an activity that is about to go on it. */
type Props = { day: Day } & ({ item: ScheduleItem; activity?: Activity } | { item?: undefined; activity: Activity });

export function TimingEditor({ day, item, activity }: Props) {
  const navigate = useNavigate();
  const { add, retime, replanFrom } = useScheduleActions();
  const { change } = useLibraryActions();
  const undoable = useUndoable();
  const repeats = useRepeats();
  const [asking, setAsking] = useState(false);
  const name = item ? item.nameSnapshot : activity.name;
  const [initialValues] = useState(() =>
    timingForm(
      item ?? { startTime: null, durationMin: activity.durationMin },
      item ? weekdaysOfItem(repeats, item) : [],
      activity,
    ),
  );

  function save(values: TimingForm, scope: Scope, finish: (refusal?: string) => boolean) {
    const { weekdays, suggest } = values;
    const timing = readTiming(values);
    const apply = () => {
      const refusal = !item
        ? add(day, activity, timing, weekdays)
        : scope === 'day'
          ? retime(item, timing)
          : replanFrom(item, timing, weekdays);
      if (!finish(refusal)) return false;
      if (activity && weekdays.length > 0 && suggest !== initialValues.suggest) change(activity.id, { suggest });
      navigate.schedule();
      return true;
    };
    // A change to a repeat can take items off later days.
    if (item) undoable(`${name} changed`, apply, { onNextScreen: true });
    else if (apply())
      showToast(
        weekdays.length > 0 ? `${name} added. ${repeatHint(weekdays, day)}` : `${name} added to ${shortDay(day)}`,
      );
  }

  const form = useForm({
    initialValues,
    validate: validateTiming,
    onSubmit: (values, finish) => (initialValues.weekdays.length > 0 ? setAsking(true) : save(values, 'later', finish)),
  });
  const { values, set, textField, pageRef } = form;
  const sameWeekdays = values.weekdays.join() === initialValues.weekdays.join();

  return (
    <Page
      back
      ref={pageRef}
      title={name}
      windowTitle="Time and repeat"
      subtitle={longDay(day)}
      footer={
        <>
          <ErrorText>{form.refusal}</ErrorText>
          <Button onPress={form.submit}>{item ? 'Save' : 'Add to plan'}</Button>
        </>
      }
    >
      <StartTimeField {...textField('start')} />
      <Card>
        <DurationField {...textField('duration')} />
      </Card>
      <RepeatField weekdays={values.weekdays} from={day} onChange={(weekdays) => set('weekdays', weekdays)}>
        {activity && <SuggestSwitch value={values.suggest} onValueChange={(suggest) => set('suggest', suggest)} />}
      </RepeatField>
      {asking && (
        <MenuDialog
          title={`Change ${name}?`}
          detail="It repeats. Earlier days stay as they are."
          // New weekdays cannot apply to one day alone.
          items={scopeMenuItems((scope) => save(values, scope, form.finish)).slice(sameWeekdays ? 0 : 1)}
          closeLabel="Keep editing"
          onClose={() => setAsking(false)}
        />
      )}
      <DiscardDialog guard={form.guard} />
    </Page>
  );
}
