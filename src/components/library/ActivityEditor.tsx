import { Card } from '@/components/common/Card';
import { ChoiceGroup } from '@/components/common/Choice';
import { DiscardQuestion } from '@/components/common/DiscardQuestion';
import { Field } from '@/components/common/Field';
import { FurtherDown } from '@/components/common/FurtherDown';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { Problem } from '@/components/common/Problem';
import { Toggle } from '@/components/common/Toggle';
import { CATEGORIES } from '@/data/categories';
import { DEFAULT_EMOJI } from '@/data/defaults';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import { LIMITS } from '@/data/limits';
import type { Activity, EnergyLevel } from '@/data/model';
import { confirmDone } from '@/hooks/useAnnouncements';
import { useForm } from '@/hooks/useForm';
import { useGo } from '@/hooks/useGo';
import { useLibraryActions } from '@/hooks/useLibrary';
import { activityForm, activityProblems, DURATION_HINT, readActivity, readDuration } from '@/logic/forms';
import { toggled } from '@/logic/order';
import { isTooLong } from '@/logic/suggestions';
import { listed } from '@/logic/words';
import { DeleteActivity } from './DeleteActivity';

/** `level` is the one that an empty list of suggestions asked for. */
type Props = { activity?: Activity; level?: EnergyLevel };

const FIELD_NAMES: Record<string, string> = { energyLevels: 'energy levels' };
const TOO_LONG = `Over ${LEVELS.overwhelmed.maxMinutes} minutes, so it will not be suggested when you are overwhelmed.`;

export function ActivityEditor({ activity, level }: Props) {
  const go = useGo();
  const { add, change } = useLibraryActions();
  const form = useForm({
    initial: activityForm(activity ?? { energyLevels: level && [level] }),
    problemsOf: activityProblems,
    save: (values) => (activity ? change(activity.id, readActivity(values)) : add(readActivity(values)).refusal),
    onSaved() {
      if (level) go.back();
      else go.library();
      confirmDone('Activity saved');
    },
  });
  const { values, problems, field, set } = form;
  const wrong = Object.keys(problems).map((name) => FIELD_NAMES[name] ?? name);
  const tooLong = isTooLong(readDuration(values.duration) ?? null, 'overwhelmed');

  function onDeleted() {
    form.guard.release();
    go.library();
  }

  return (
    <Page
      back
      title={activity ? 'Edit activity' : 'New activity'}
      footer={
        <>
          <Problem>{wrong.length > 0 ? `Not saved yet. Check the ${listed(wrong)}.` : form.refusal}</Problem>
          <Pill onPress={form.submit}>Save</Pill>
        </>
      }
    >
      <Card>
        <Field label="Name" limit={LIMITS.name} {...field('name')} />
        <Field
          label="Emoji"
          hint={`One from your emoji keyboard. Blank gives ${DEFAULT_EMOJI}.`}
          selectTextOnFocus
          {...field('emoji')}
        />
        <Field label="Description (optional)" limit={LIMITS.description} multiline {...field('description')} />
      </Card>
      <Card>
        <ChoiceGroup
          label="Suits these energy levels"
          options={LEVEL_ORDER}
          labelOf={(option) => LEVELS[option].label}
          chosen={values.energyLevels}
          problem={problems.energyLevels}
          onChoose={(option) => set('energyLevels', toggled(values.energyLevels, option))}
        />
        <Toggle label="Outdoor" on={values.outdoor} onToggle={() => set('outdoor', !values.outdoor)} />
        <Field
          label="Duration in minutes"
          hint={tooLong ? TOO_LONG : DURATION_HINT}
          inputMode="numeric"
          {...field('duration')}
        />
      </Card>
      <FurtherDown>
        <Card>
          <ChoiceGroup<string>
            label="Category"
            options={CATEGORIES}
            labelOf={String}
            chosen={values.category}
            onChoose={(option) => set('category', option)}
          />
        </Card>
        {activity && <DeleteActivity activity={activity} onDeleted={onDeleted} />}
      </FurtherDown>
      <DiscardQuestion guard={form.guard} />
    </Page>
  );
}
