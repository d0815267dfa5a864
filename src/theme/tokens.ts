import { PixelRatio, Platform, StyleSheet } from 'react-native';

import type { EnergyLevel } from '@/data/model';

export const palette = {
  screen: '#282425',
  onScreen: '#FFFFFF',
  onScreenSoft: '#D9CFD8',
  link: '#FF9ADA',
  errorOnScreen: '#FFB3BE',
  welcome: '#FFF0F7',
  accent: '#8E2A92',
  card: '#FFFFFF',
  cardBorder: '#F3C1F4',
  onCard: '#111111',
  onCardSoft: '#5C2A38',
  ticked: '#F7C7F3',
  tickedBorder: '#FF49EA',
  callout: '#F8C9FA',
  panel: '#FFE2F8',
  danger: '#A3122B',
  primary: '#B03AB4',
  onPrimary: '#FFFFFF',
  activePill: '#F3C1F4',
  headerButton: '#FF9ADA',
  warning: '#FFC857',
  rule: '#7A6F77',
  backdrop: 'rgba(0, 0, 0, 0.7)',
} as const;

/** Each level's own colour, after a lighter one for the top of its tile. */
export const levelColors: Record<EnergyLevel, readonly [light: string, base: string]> = {
  energized: ['#C2EC98', '#8BCF4E'],
  okay: ['#FFF3BC', '#FFE06D'],
  low: ['#D3E8F7', '#9EC9E8'],
  overwhelmed: ['#FFC999', '#FF9A4A'],
};

export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const borderRadius = { row: 12, card: 16, dialog: 20, pill: 28 } as const;

// In a browser, rem follows the reader's text size, as points do on a phone.
const textSize = (points: number) => (Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points);

/** A length that grows with the text in it. */
export const scaledSize = (points: number) =>
  Platform.OS === 'web' ? textSize(points) : points * PixelRatio.getFontScale();

export const sizes = {
  target: 48,
  row: 56,
  content: 480,
  border: 2,
  /** The least room that a row's words get before its buttons move to another line. */
  rowText: scaledSize(170),
  oneWord: scaledSize(68),
  twoLineBadge: scaledSize(40),
  statusBar: 70,
} as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  // Every state has room for a forecast's four lines, so that one arriving seldom moves what is below.
  weatherCard: { minHeight: scaledSize(88), borderRadius: borderRadius.card },
  footerNote: { minHeight: sizes.row, alignItems: 'center', justifyContent: 'center' },
  listGap: { marginBottom: gap.sm },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', padding: gap.lg },
});

/** A title starts large. Doubled, one word of it would not fit across a small phone. */
export const MAX_TITLE_SCALE = 1.7;
/** For text that also sets `maxFontSizeMultiplier`, which a browser ignores. */
export const cappedTextSize = (points: number, maxScale: number) =>
  Platform.OS === 'web' ? (`min(${textSize(points)}, ${points * maxScale}px)` as unknown as number) : points;

export const textStyles = StyleSheet.create({
  title: { fontSize: cappedTextSize(26, MAX_TITLE_SCALE), fontWeight: '800' },
  section: { fontSize: textSize(20), fontWeight: '800' },
  row: { fontSize: textSize(17), fontWeight: '700' },
  body: { fontSize: textSize(16) },
  strong: { fontSize: textSize(16), fontWeight: '700' },
  small: { fontSize: textSize(14) },
  tag: { fontSize: textSize(14), fontWeight: '700' },
  tab: { fontSize: textSize(12), fontWeight: '700' },
});

/** Text colours by what they stand on: the charcoal screen, or any card. */
export const textColors = {
  dark: StyleSheet.create({
    primary: { color: palette.onScreen },
    secondary: { color: palette.onScreenSoft },
    accent: { color: palette.link },
    error: { color: palette.errorOnScreen },
  }),
  light: StyleSheet.create({
    primary: { color: palette.onCard },
    secondary: { color: palette.onCardSoft },
    accent: { color: palette.accent },
    error: { color: palette.danger },
  }),
};

/** All that the Paper parts we use read. Starting from Paper's own theme would bring the whole library with it. */
export const paperTheme = {
  animation: { scale: 0 },
  colors: {
    primary: palette.primary,
    surface: palette.card,
    onSurface: palette.onCard,
  },
};
