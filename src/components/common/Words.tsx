import { createContext, use, type ComponentProps } from 'react';
import { StyleSheet, Text } from 'react-native';

import { inks, lettering, TITLE_GROWTH } from '@/theme/tokens';

export type Tone = keyof typeof inks.dark;

/** What the text stands on. Cards set it, so text is readable wherever it is put. */
export const GroundContext = createContext<keyof typeof inks>('dark');

export const useInk = (tone: Tone) => inks[use(GroundContext)][tone];

type Props = ComponentProps<typeof Text> & { variant?: keyof typeof lettering; tone?: Tone };

export function Words({ variant = 'body', tone = 'plain', style, ...rest }: Props) {
  const ink = useInk(tone);
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={variant === 'title' ? TITLE_GROWTH : undefined}
      style={[styles.fits, lettering[variant], ink, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A word longer than the line breaks instead of running off the screen.
  fits: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
