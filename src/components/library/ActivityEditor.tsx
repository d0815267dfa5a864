import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { Deferred } from '@/components/layout/Deferred';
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
import type { Activity, EnergyLevel } from '@/data/model';
import { useForm } from '@/hooks/useForm';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { activityForm, DURATION_HINT, readActivity, readDuration, validateActivity } from '@/logic/forms';
import { toggled } from '@/logic/order';
import { isTooLong } from '@/logic/suggestions';
import { listed } from '@/logic/words';
import { DeleteActivity } from './DeleteActivity';

/** `level` is the one that an empty list of suggestions asked for. */
type Props = { activity?: Activity; level?: EnergyLevel };

const FIELD_NAMES: Record<string, string> = { energyLevels: 'energy levels' };
const TOO_LONG = `Over ${LEVELS.overwhelmed.maxMinutes} minutes, so it will not be suggested when you are overwhelmed.`;

export function ActivityEditor({ activity, level }: Props) {
  const navigate = useNavigate();
  const { add, change } = useLibraryActions();
  const form = useForm({
    initialValues: activityForm(activity ?? { energyLevels: level && [level] }),
    validate: validateActivity,
    onSubmit(values, finish) {
      if (!finish(activity ? void change(activity.id, readActivity(values)) : add(readActivity(values)).refusal))
        return;
      if (level) navigate.back();
      else navigate.library();
      showToast('Activity saved');
    },
  });
  const { values, errors, textField, set } = form;
  const wrong = Object.keys(errors).map((name) => FIELD_NAMES[name] ?? name);
  const tooLong = isTooLong(readDuration(values.duration) ?? null, 'overwhelmed');

  function onDeleted() {
    form.guard.release();
    navigate.library();
  }

  return (
    <Page
      back
      title={activity ? 'Edit activity' : 'New activity'}
      footer={
        <>
          <ErrorText>{wrong.length > 0 ? `Not saved yet. Check the ${listed(wrong)}.` : form.refusal}</ErrorText>
          <Button onPress={form.submit}>Save</Button>
        </>
      }
    >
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
          error={errors.energyLevels}
          onChoose={(option) => set('energyLevels', toggled(values.energyLevels, option))}
        />
        <SwitchRow label="Outdoor" value={values.outdoor} onValueChange={() => set('outdoor', !values.outdoor)} />
        <TextField
          label="Duration in minutes"
          hint={tooLong ? TOO_LONG : DURATION_HINT}
          inputMode="numeric"
          {...textField('duration')}
        />
      </Card>
      <Deferred>
        <Card>
          <ChipGroup<string>
            label="Category"
            options={CATEGORIES}
            labelOf={String}
            chosen={values.category}
            onChoose={(option) => set('category', option)}
          />
        </Card>
        {activity && <DeleteActivity activity={activity} onDeleted={onDeleted} />}
      </Deferred>
      <DiscardDialog guard={form.guard} />
    </Page>
  );
}
