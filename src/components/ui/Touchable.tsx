import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { HOLD_MS, holdTapsAt } from '@/components/tapGuard/lastTap';
import { movedOn } from '@/hooks/useAnnouncements';
import { sizes } from '@/theme/tokens';

export type TouchableProps = {
  onPress: () => void;
  label: string;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  checked?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  /** Disabled but not dimmed, for a row that still has to be read. */
  locked?: boolean;
  /** For a button that is meant to be tapped again and again. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

type KeyPress = { key: string; repeat: boolean; preventDefault(): void };

/** True around a row that is being swiped: letting go must not also press it. */
export const SwipingContext = createContext(false);

/** The base of every control: named, thumb-sized, and deaf to the second half of a double tap. */
export function Touchable(props: TouchableProps) {
  const { onPress, label, role = 'button', checked, expanded, locked, repeats, style, children } = props;
  const disabled = props.disabled ?? locked;
  const swiping = use(SwipingContext);
  const [pressed, setPressed] = useState(false);
  const resting = useRef(false);
  const acts = role === 'button' || role === 'link';

  function press(y: number | undefined) {
    if (swiping) return;
    if (acts && !repeats) {
      if (resting.current) return;
      resting.current = true;
      setTimeout(() => (resting.current = false), HOLD_MS);
      // A key press has no position.
      if (y) holdTapsAt(y);
    }
    movedOn();
    onPress();
  }

  // The web build gives Space to buttons alone.
  function onKeyDown(event: KeyPress) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={role === 'tab' ? undefined : checked}
      aria-selected={role === 'tab' ? checked : undefined}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={(event) => press(event?.nativeEvent?.pageY)}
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
