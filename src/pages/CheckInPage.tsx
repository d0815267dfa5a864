import { useLocalSearchParams } from 'expo-router';

import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { Page } from '@/components/layout/Page';
import { LevelTiles } from '@/components/mood/LevelTiles';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/data/limits';
import { useSaveCheckIn } from '@/hooks/useCheckIn';
import { useForm } from '@/hooks/useForm';
import { useNavigate } from '@/hooks/useNavigate';
import { useForecastAhead } from '@/hooks/useWeather';
import { readLevel, validateCheckIn, type CheckInForm } from '@/logic/forms';
import { tidy } from '@/logic/text';

export function CheckInPage() {
  const params = useLocalSearchParams();
  const saveCheckIn = useSaveCheckIn();
  const navigate = useNavigate();
  useForecastAhead();
  const form = useForm<CheckInForm>({
    initialValues: { level: readLevel(params.level), note: '' },
    validate: validateCheckIn,
    onSubmit({ level, note }, finish) {
      if (level) saveCheckIn(level, note);
      finish();
      navigate.suggestionsInstead();
    },
    worthKeeping: ({ note }) => tidy(note) !== '',
  });
  return (
    <Page
      back
      title="How are you feeling?"
      subtitle="Pick the closest. You can change it any time."
      footer={
        <>
          <ErrorText>{form.errors.level}</ErrorText>
          <Button onPress={form.submit}>Save</Button>
        </>
      }
    >
      <LevelTiles chosen={form.values.level} onChoose={(level) => form.set('level', level)} />
      <TextField
        label="Note (optional)"
        hint="Just for you. It is never shared."
        limit={LIMITS.note}
        multiline
        {...form.textField('note')}
      />
      <DiscardDialog guard={form.guard} />
    </Page>
  );
}
