import { createContext, use, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useGuardedPress } from '@/components/tapGuard/useGuardedPress';
import { sizes } from '@/theme/tokens';

export type TouchableProps = {
  onPress: () => void;
  label: string;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  checked?: boolean;
  selected?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  /** Disabled but not dimmed, for a row that still has to be read. */
  locked?: boolean;
  /** For a stepper or an arrow, which is meant to be tapped again and again. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

type KeyPress = { key: string; repeat: boolean; preventDefault(): void };

/** True around a row that is being swiped: letting go must not also press it. */
export const SwipingContext = createContext(false);

/** The base of every control: named, thumb-sized, and deaf to the second half of a double tap. */
export function Touchable(props: TouchableProps) {
  const { onPress, label, role = 'button', checked, selected, expanded, locked, repeats, style, children } = props;
  const disabled = props.disabled ?? locked;
  const swiping = use(SwipingContext);
  const [pressed, setPressed] = useState(false);
  const press = useGuardedPress(onPress, repeats);
  const acts = role === 'button' || role === 'link';

  // The web build gives Space to buttons alone.
  function onKeyDown(event: KeyPress) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) press();
  }

  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      aria-expanded={expanded}
      disabled={disabled}
      rippleColor="transparent"
      underlayColor="transparent"
      onPress={(event) => swiping || press(event)}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...(Platform.OS === 'web' && !acts ? ({ onKeyDown } as object) : null)}
      style={[styles.target, style, (pressed || (disabled && !locked)) && styles.dimmed]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target, backgroundColor: 'transparent' },
  dimmed: { opacity: 0.6 },
});
