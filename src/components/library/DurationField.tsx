import type { ComponentProps } from 'react';

import { TextField } from '@/components/ui/TextField';
import { DURATION_HINT } from '@/logic/forms';

export function DurationField(field: Omit<ComponentProps<typeof TextField>, 'label'>) {
  return (
    <TextField
      label="Duration in minutes"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
      hint={field.hint ?? DURATION_HINT}
    />
  );
}
