import { View } from 'react-native';

import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/data/limits';
import type { EnergyLevel } from '@/data/model';
import { useForm } from '@/hooks/useForm';
import { validateCheckIn, type CheckInForm } from '@/logic/forms';
import { tidy } from '@/logic/text';
import { layoutStyles } from '@/theme/tokens';
import { LevelTiles } from './LevelTiles';

type Props = {
  title: string;
  subtitle: string;
  /** What saving will do. */
  caption: string;
  initialValues: CheckInForm;
  onChoose?: (level: EnergyLevel) => void;
  onSave: (level: EnergyLevel, note: string) => void;
};

export function CheckInEditor({ title, subtitle, caption, initialValues, onChoose, onSave }: Props) {
  const form = useForm({
    initialValues,
    validate: validateCheckIn,
    onSubmit: ({ level, note }, finish) => level && finish() && onSave(level, note),
    worthKeeping: ({ note }) => tidy(note) !== initialValues.note,
  });
  const { set } = form;

  function choose(level: EnergyLevel) {
    set('level', level);
    onChoose?.(level);
  }

  return (
    <Page
      back
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <Button onPress={form.submit}>Save</Button>
          <View style={layoutStyles.footerNote}>
            <ErrorText>{form.errors.level}</ErrorText>
            {!form.errors.level && <AppText color="secondary">{caption}</AppText>}
          </View>
        </>
      }
    >
      <LevelTiles chosen={form.values.level} onChoose={choose} />
      <TextField
        label="Note (optional)"
        hint="Just for you. It is never in a shared plan."
        limit={LIMITS.note}
        multiline
        {...form.textField('note')}
      />
      <DiscardDialog guard={form.guard} />
    </Page>
  );
}
