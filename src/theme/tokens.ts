import { PixelRatio, Platform, StyleSheet } from 'react-native';

import type { EnergyLevel } from '@/data/model';

export const palette = {
  screen: '#282425',
  onScreen: '#FFFFFF',
  onScreenSoft: '#D9CFD8',
  link: '#FF9ADA',
  problemOnScreen: '#FFB3BE',
  welcome: '#FFF0F7',
  accent: '#8E2A92',
  card: '#FFFFFF',
  cardEdge: '#F3C1F4',
  ink: '#111111',
  inkSoft: '#5C2A38',
  ticked: '#F7C7F3',
  tickedEdge: '#FF49EA',
  invitation: '#F8C9FA',
  panel: '#FFE2F8',
  danger: '#A3122B',
  main: '#B03AB4',
  onMain: '#FFFFFF',
  activePill: '#F3C1F4',
  headerButton: '#FF9ADA',
  warning: '#FFC857',
  rule: '#7A6F77',
  backdrop: 'rgba(0, 0, 0, 0.7)',
} as const;

/** Each level's own colour, after a lighter one for the top of its tile. */
export const levelTints: Record<EnergyLevel, readonly [light: string, base: string]> = {
  energized: ['#C2EC98', '#8BCF4E'],
  okay: ['#FFF3BC', '#FFE06D'],
  low: ['#D3E8F7', '#9EC9E8'],
  overwhelmed: ['#FFC999', '#FF9A4A'],
};

export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { row: 12, card: 16, dialog: 20, pill: 28 } as const;

// In a browser, rem follows the reader's text size, as points do on a phone.
const textSize = (points: number) => (Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points);

/** A length that grows with the text in it. */
const withText = (points: number) => (Platform.OS === 'web' ? textSize(points) : points * PixelRatio.getFontScale());

export const extent = {
  target: 48,
  row: 56,
  content: 480,
  edge: 2,
  /** The least room that a row's words get before its buttons move to another line. */
  rowWords: withText(170),
  oneWord: withText(68),
  weatherCard: withText(76),
} as const;

export const frame = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: extent.content, alignSelf: 'center', padding: gap.lg },
});

/** A title starts large. Doubled, one word of it would not fit across a small phone. */
export const TITLE_GROWTH = 1.7;
const titleSize = (points: number) =>
  Platform.OS === 'web' ? (`min(${textSize(points)}, ${points * TITLE_GROWTH}px)` as unknown as number) : points;

export const lettering = StyleSheet.create({
  title: { fontSize: titleSize(26), fontWeight: '800' },
  section: { fontSize: textSize(20), fontWeight: '800' },
  row: { fontSize: textSize(17), fontWeight: '700' },
  body: { fontSize: textSize(16) },
  strong: { fontSize: textSize(16), fontWeight: '700' },
  small: { fontSize: textSize(14) },
  tag: { fontSize: textSize(14), fontWeight: '700' },
  tab: { fontSize: textSize(12), fontWeight: '700' },
});

/** Text colours by what they stand on: the charcoal screen, or any card. */
export const inks = {
  dark: StyleSheet.create({
    plain: { color: palette.onScreen },
    soft: { color: palette.onScreenSoft },
    accent: { color: palette.link },
    problem: { color: palette.problemOnScreen },
  }),
  light: StyleSheet.create({
    plain: { color: palette.ink },
    soft: { color: palette.inkSoft },
    accent: { color: palette.accent },
    problem: { color: palette.danger },
  }),
};

/** All that the Paper parts we use read. Starting from Paper's own theme would bring the whole library with it. */
export const paperTheme = {
  colors: {
    primary: palette.main,
    surface: palette.card,
    onSurface: palette.ink,
    backdrop: palette.backdrop,
    elevation: { level0: 'transparent', level1: palette.panel, level3: palette.panel },
  },
};
