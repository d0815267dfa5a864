import { useLocalSearchParams } from 'expo-router';

import { DiscardQuestion } from '@/components/common/DiscardQuestion';
import { Field } from '@/components/common/Field';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { Problem } from '@/components/common/Problem';
import { LevelTiles } from '@/components/mood/LevelTiles';
import { LIMITS } from '@/data/limits';
import { useSaveCheckIn } from '@/hooks/useCheckIn';
import { useForm } from '@/hooks/useForm';
import { useGo } from '@/hooks/useGo';
import { useForecastAhead } from '@/hooks/useWeather';
import { checkInProblems, readLevel, type CheckInForm } from '@/logic/forms';
import { tidy } from '@/logic/text';

export function CheckInPage() {
  const params = useLocalSearchParams();
  const saveCheckIn = useSaveCheckIn();
  const go = useGo();
  useForecastAhead();
  const form = useForm<CheckInForm>({
    initial: { level: readLevel(params.level), note: '' },
    problemsOf: checkInProblems,
    save: ({ level, note }) => level && saveCheckIn(level, note),
    onSaved: go.suggestionsInstead,
    worthKeeping: ({ note }) => tidy(note) !== '',
  });
  return (
    <Page
      back
      title="How are you feeling?"
      subtitle="Pick the closest. You can change it any time."
      footer={
        <>
          <Problem>{form.problems.level}</Problem>
          <Pill onPress={form.submit}>Save</Pill>
        </>
      }
    >
      <LevelTiles chosen={form.values.level} onChoose={(level) => form.set('level', level)} />
      <Field
        label="Note (optional)"
        hint="Just for you. It is never shared."
        limit={LIMITS.note}
        multiline
        {...form.field('note')}
      />
      <DiscardQuestion guard={form.guard} />
    </Page>
  );
}
