import type { Ref } from 'react';
import { StyleSheet, type HostInstance } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { borderRadius, gap, palette, sizes } from '@/theme/tokens';
import { AppText, SurfaceContext } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Shown in place of the label. */ shortLabel?: string;
  disabled?: boolean;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
};

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

/** A chip. A tick marks the chosen one, so that colour is not the only sign. */
export function ChoiceChip({ label, shortLabel = label, disabled, role, checked, onPress }: Props) {
  return (
    <Touchable
      label={label}
      role={role}
      disabled={disabled}
      checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      <SurfaceContext value="light">
        <Icon name={MARKS[role][checked ? 'on' : 'off']} size={18} color="accent" />
        <AppText variant="tag">{shortLabel}</AppText>
      </SurfaceContext>
    </Touchable>
  );
}

type GroupProps<Value> = {
  label: string;
  hideLabel?: boolean;
  ref?: Ref<HostInstance>;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  /** One value makes the group a single choice; a list, a multiple one. */
  chosen: Value | Value[];
  error?: string;
  onChoose: (option: Value) => void;
};

export function ChipGroup<Value extends string | number>(props: GroupProps<Value>) {
  const { label, hideLabel, ref, options, labelOf, chosen, error, onChoose } = props;
  const many = Array.isArray(chosen);
  return (
    <Column ref={ref} collapsable={false}>
      {!hideLabel && <AppText variant="strong">{label}</AppText>}
      <Row role={many ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <ChoiceChip
            key={option}
            label={labelOf(option)}
            role={many ? 'checkbox' : 'radio'}
            checked={many ? chosen.includes(option) : chosen === option}
            onPress={() => onChoose(option)}
          />
        ))}
      </Row>
      <ErrorText>{error}</ErrorText>
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: gap.xs,
    paddingLeft: gap.sm,
    paddingRight: gap.md,
    borderRadius: borderRadius.pill,
    borderWidth: sizes.border,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  checked: { backgroundColor: palette.ticked, borderColor: palette.tickedBorder },
});
