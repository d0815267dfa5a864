import { createContext, use, type ComponentProps } from 'react';
import { Text } from 'react-native';

import { inks, lettering } from '@/theme/tokens';

export type Tone = keyof typeof inks.dark;

/** What the text stands on. Cards set it, so text is readable wherever it is put. */
export const GroundContext = createContext<keyof typeof inks>('dark');

export const useInk = (tone: Tone) => inks[use(GroundContext)][tone];

// A word longer than the line breaks instead of running off the screen.
const FITS = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;

type Props = ComponentProps<typeof Text> & { variant?: keyof typeof lettering; tone?: Tone };

export function Words({ variant = 'body', tone = 'plain', style, ...rest }: Props) {
  return <Text {...rest} style={[lettering[variant], { color: useInk(tone), ...FITS }, style]} />;
}
