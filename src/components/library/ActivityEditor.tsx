import { useState } from 'react';

import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { Page } from '@/components/layout/Page';
import { showToast } from '@/components/toast/showToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorText } from '@/components/ui/ErrorText';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { CATEGORIES } from '@/data/categories';
import { DEFAULT_EMOJI } from '@/data/defaults';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import { LIMITS } from '@/data/limits';
import type { Activity } from '@/data/model';
import { useForm } from '@/hooks/useForm';
import { useActivities, useLibraryActions } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { useChangeView } from '@/hooks/useViewState';
import { activityForm, readActivity, readDuration, validateActivity, type ActivityPreset } from '@/logic/forms';
import { toggled } from '@/logic/order';
import { isTooLong } from '@/logic/suggestions';
import { listed } from '@/logic/words';
import { ActivityRepeats, ArchivedNotice } from './ActivityStatus';
import { DeleteActivity } from './DeleteActivity';
import { DurationField } from './DurationField';
import { SuggestSwitch } from './SuggestSwitch';

type Props = { activity?: Activity; preset?: ActivityPreset };

const FIELD_NAMES: Record<string, string> = { energyLevels: 'energy levels' };
const TOO_LONG = `Over ${LEVELS.overwhelmed.maxMinutes} minutes, so it will not be suggested when you are overwhelmed.`;

export function ActivityEditor({ activity, preset }: Props) {
  const navigate = useNavigate();
  const changeView = useChangeView();
  const { add, change } = useLibraryActions();
  // As they were on opening, so that the activity is not its own twin once it is saved.
  const [library] = useState(useActivities());

  function moveOn(id: string) {
    if (preset?.day) return navigate.newItem(preset.day, id, 'replace');
    showToast('Activity saved');
    if (preset?.level) return navigate.back();
    changeView({ savedActivity: { id, isNew: !activity } });
    navigate.library();
  }

  const form = useForm({
    initialValues: activityForm(activity ?? { name: preset?.name, energyLevels: preset?.level && [preset.level] }),
    validate: (values) => validateActivity(values, library, activity),
    onSubmit(values, finish) {
      if (activity) change(activity.id, readActivity(values));
      const outcome = activity ? { added: [activity] } : add(readActivity(values));
      if (finish(outcome.refusal) && outcome.added?.[0]) moveOn(outcome.added[0].id);
    },
  });
  const { values, errors, textField, control, set, pageRef } = form;
  const wrong = Object.keys(errors).map((name) => FIELD_NAMES[name] ?? name);
  const tooLong = isTooLong(readDuration(values.duration) ?? null, 'overwhelmed');

  function onDeleted() {
    form.guard.release();
    navigate.library();
  }

  return (
    <Page
      back
      ref={pageRef}
      title={activity ? 'Edit activity' : 'New activity'}
      footer={
        <>
          <ErrorText>{wrong.length > 0 ? `Not saved yet. Check the ${listed(wrong)}.` : form.refusal}</ErrorText>
          <Button onPress={form.submit}>Save</Button>
        </>
      }
    >
      {activity?.archived && <ArchivedNotice id={activity.id} />}
      <Card>
        <TextField label="Name" limit={LIMITS.name} {...textField('name')} />
        <TextField
          label="Emoji"
          hint={`One from your emoji keyboard. Blank gives ${DEFAULT_EMOJI}.`}
          selectTextOnFocus
          {...textField('emoji')}
        />
        <TextField label="Description (optional)" limit={LIMITS.description} multiline {...textField('description')} />
      </Card>
      <Card>
        <ChipGroup
          label="Suits these energy levels"
          options={LEVEL_ORDER}
          labelOf={(option) => LEVELS[option].label}
          chosen={values.energyLevels}
          {...control('energyLevels')}
          onChoose={(option) => set('energyLevels', toggled(values.energyLevels, option))}
        />
        <SwitchRow label="Outdoor" value={values.outdoor} onValueChange={() => set('outdoor', !values.outdoor)} />
        <DurationField hint={tooLong ? TOO_LONG : undefined} {...textField('duration')} />
        <SuggestSwitch value={values.suggest} onValueChange={(suggest) => set('suggest', suggest)} />
      </Card>
      <Card>
        <ChipGroup<string>
          label="Category"
          options={CATEGORIES}
          labelOf={String}
          chosen={values.category}
          onChoose={(option) => set('category', option)}
        />
      </Card>
      {activity && <ActivityRepeats id={activity.id} />}
      {activity && <DeleteActivity activity={activity} onDeleted={onDeleted} />}
      <DiscardDialog guard={form.guard} />
    </Page>
  );
}
