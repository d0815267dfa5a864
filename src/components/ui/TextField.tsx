import { useId, useState, type ComponentProps } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { entryRefusal, lengthOf, tidy } from '@/logic/text';
import { borderRadius, gap, palette, sizes, textStyles } from '@/theme/tokens';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

type Props = Omit<ComponentProps<typeof TextInput>, 'value' | 'onChangeText'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing past the limit is kept, so that nothing is cut off unseen. */
  limit?: number;
};

export function TextField({ label, value, onChangeText, hint, error, limit, multiline, ...rest }: Props) {
  const id = useId();
  const [refusal, setRefusal] = useState<string>();
  const shown = refusal ?? error;
  const length = limit && value ? lengthOf(tidy(value)) : 0;

  function onChange(text: string) {
    const refused = entryRefusal(text);
    setRefusal(refused);
    if (!refused) onChangeText(text);
  }

  return (
    <View style={styles.field}>
      <Row spread>
        <AppText variant="strong">{label}</AppText>
        {limit && (
          <AppText variant="small" color={length > limit ? 'error' : 'secondary'}>
            {`${length} of ${limit}${length > limit ? ', too long' : ''}`}
          </AppText>
        )}
      </Row>
      <TextInput
        autoComplete="off"
        keyboardAppearance="dark"
        disableFullscreenUI
        {...rest}
        {...{ 'aria-invalid': Boolean(shown), 'aria-describedby': shown || hint ? id : undefined }}
        aria-label={label}
        accessibilityHint={shown ?? hint}
        value={value}
        onChangeText={onChange}
        multiline={multiline}
        placeholderTextColor={palette.onCardSoft}
        style={[styles.input, multiline && styles.tall, shown ? styles.wrong : null]}
      />
      <ErrorText id={id}>{shown}</ErrorText>
      {hint && !shown && (
        <AppText id={id} variant="small" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: gap.xs },
  input: {
    ...textStyles.body,
    minHeight: sizes.target,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    color: palette.onCard,
    backgroundColor: palette.card,
    borderWidth: sizes.border,
    borderColor: palette.accent,
    borderRadius: borderRadius.row,
  },
  // Longer text scrolls inside, so that the field fits above the keyboard of a phone on its side.
  tall: { minHeight: sizes.target * 2, maxHeight: sizes.target * 3, textAlignVertical: 'top' },
  wrong: { borderColor: palette.danger },
});
