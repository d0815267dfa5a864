import { useId, useState, type ComponentProps } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { entryRefusal, lengthOf, tidy } from '@/logic/text';
import { corner, extent, gap, lettering, palette } from '@/theme/tokens';
import { Flow } from './Flow';
import { Problem } from './Problem';
import { Words } from './Words';

type Props = Omit<ComponentProps<typeof TextInput>, 'value' | 'onChangeText'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  problem?: string;
  /** Shows a counter. Typing past the limit is kept, so that nothing is cut off unseen. */
  limit?: number;
};

export function Field({ label, value, onChangeText, hint, problem, limit, multiline, ...rest }: Props) {
  const id = useId();
  const [refusal, setRefusal] = useState<string>();
  const shown = refusal ?? problem;
  const length = limit && value ? lengthOf(tidy(value)) : 0;

  function onChange(text: string) {
    const refused = entryRefusal(text);
    setRefusal(refused);
    if (!refused) onChangeText(text);
  }

  return (
    <View style={styles.field}>
      <Flow spread>
        <Words variant="strong">{label}</Words>
        {limit && (
          <Words variant="small" tone={length > limit ? 'problem' : 'soft'}>
            {`${length} of ${limit}${length > limit ? ', too long' : ''}`}
          </Words>
        )}
      </Flow>
      <TextInput
        autoComplete="off"
        {...rest}
        {...{ 'aria-invalid': Boolean(shown), 'aria-describedby': shown || hint ? id : undefined }}
        aria-label={label}
        accessibilityHint={shown ?? hint}
        value={value}
        onChangeText={onChange}
        multiline={multiline}
        placeholderTextColor={palette.inkSoft}
        style={[styles.input, multiline && styles.tall, shown ? styles.wrong : null]}
      />
      <Problem id={id}>{shown}</Problem>
      {hint && !shown && (
        <Words id={id} variant="small" tone="soft">
          {hint}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: gap.xs },
  input: {
    ...lettering.body,
    minHeight: extent.target,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    color: palette.ink,
    backgroundColor: palette.card,
    borderWidth: extent.edge,
    borderColor: palette.accent,
    borderRadius: corner.row,
  },
  tall: { minHeight: extent.target * 2, textAlignVertical: 'top' },
  wrong: { borderColor: palette.danger },
});
