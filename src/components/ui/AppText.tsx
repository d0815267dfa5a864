import { createContext, use, type ComponentProps } from 'react';
import { StyleSheet, Text } from 'react-native';

import { MAX_TITLE_SCALE, textColors, textStyles } from '@/theme/tokens';

export type TextColor = keyof typeof textColors.dark;

/** What the text stands on. Cards set it, so text is readable wherever it is put. */
export const SurfaceContext = createContext<keyof typeof textColors>('dark');

export const useTextColor = (color: TextColor) => textColors[use(SurfaceContext)][color];

type Props = ComponentProps<typeof Text> & { variant?: keyof typeof textStyles; color?: TextColor };

export function AppText({ variant = 'body', color = 'primary', style, ...rest }: Props) {
  const colorStyle = useTextColor(color);
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      {...rest}
      style={[styles.fits, textStyles[variant], colorStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A word longer than the line breaks instead of running off the screen.
  fits: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
