import { StyleSheet } from 'react-native';

import { corner, extent, gap, palette } from '@/theme/tokens';
import { Flow, Pile } from './Flow';
import { Glyph } from './Glyph';
import { Problem } from './Problem';
import { Touch } from './Touch';
import { GroundContext, Words } from './Words';

type Props = { label: string; role: 'radio' | 'checkbox'; checked: boolean; onPress: () => void };

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

/** A chip. A tick marks the chosen one, so that colour is not the only sign. */
export function Choice({ label, role, checked, onPress }: Props) {
  return (
    <Touch
      label={label}
      role={role}
      checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      <GroundContext value="light">
        <Glyph name={MARKS[role][checked ? 'on' : 'off']} size={18} tone="accent" />
        <Words variant="tag">{label}</Words>
      </GroundContext>
    </Touch>
  );
}

type GroupProps<Value> = {
  label: string;
  hideLabel?: boolean;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  /** One value makes the group a single choice; a list, a multiple one. */
  chosen: Value | Value[];
  problem?: string;
  onChoose: (option: Value) => void;
};

export function ChoiceGroup<Value extends string | number>(props: GroupProps<Value>) {
  const { label, hideLabel, options, labelOf, chosen, problem, onChoose } = props;
  const many = Array.isArray(chosen);
  return (
    <Pile>
      {!hideLabel && <Words variant="strong">{label}</Words>}
      <Flow role={many ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Choice
            key={option}
            label={labelOf(option)}
            role={many ? 'checkbox' : 'radio'}
            checked={many ? chosen.includes(option) : chosen === option}
            onPress={() => onChoose(option)}
          />
        ))}
      </Flow>
      <Problem>{problem}</Problem>
    </Pile>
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
    borderRadius: corner.pill,
    borderWidth: extent.edge,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  checked: { backgroundColor: palette.ticked, borderColor: palette.tickedEdge },
});
