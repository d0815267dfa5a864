import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import { Heading } from '@/components/ui/Heading';
import { useLazyModule } from '@/hooks/useLazyModule';
import { borderRadius, gap, palette, sizes } from '@/theme/tokens';
import { lazyPlots } from './lazyPlots';
import type * as Plots from './plots';

type Props = {
  title: string;
  /** From the top down, evenly spaced. */
  scale: string[];
  top: number;
  /** One under each bar, when there are few enough. */
  ticks?: string[];
  /** Spread from the left edge to the right. */
  span?: string[];
  /** Everything that the chart shows, in words. */
  lines: () => string[];
  draw: (plots: typeof Plots, size: Plots.PlotSize) => ReactNode;
  children: ReactNode;
};

// A chart grows with a phone's text size, so that each label stays beside its line.
const TEXT_SCALE = Math.max(1, PixelRatio.getFontScale());
const HEIGHT = 140 * TEXT_SCALE;
const DIGIT_WIDTH = 10 * TEXT_SCALE;
const LABEL_HEIGHT = 20 * TEXT_SCALE;
const OVERHANG = 10;

function Lines({ lines }: Pick<Props, 'lines'>) {
  return lines().map((line) => <AppText key={line}>{line}</AppText>);
}

export function ChartFrame({ title, scale, top, ticks, span, lines, draw, children }: Props) {
  const scaleWidth = DIGIT_WIDTH * (scale[0]?.length ?? 1);
  const { module: plots, failed } = useLazyModule(lazyPlots);
  // Right at the usual text size, so that the chart is drawn once, with the rest of the screen.
  const expectedWidth = Math.min(useWindowDimensions().width, sizes.content) - 4 * gap.lg - gap.xs - scaleWidth;
  const [width, setWidth] = useState(expectedWidth);
  const label = (text: string, index: number, style?: object) => (
    <AppText key={index} variant="small" color="secondary" style={style}>
      {text}
    </AppText>
  );
  return (
    <Card>
      <Heading>{title}</Heading>
      {children}
      <View accessible role="img" aria-label={`${title} chart. Its figures follow as text.`}>
        <View aria-hidden style={styles.chart}>
          <View style={[styles.scale, { minWidth: scaleWidth }]}>{scale.map((text, index) => label(text, index))}</View>
          <View style={styles.body}>
            <View
              testID="plot"

              style={styles.plot}
              onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
            >
              {plots &&
                width > 0 &&
                draw(plots, { width, height: HEIGHT, overhang: OVERHANG, top, bands: scale.length - 1 })}
            </View>
            {ticks && <View style={styles.ticks}>{ticks.map((text, index) => label(text, index, styles.tick))}</View>}
            {span && <Row spread>{span.map((text, index) => label(text, index))}</Row>}
          </View>
        </View>
      </View>
      {failed && <AppText>The chart could not load. Its figures are below.</AppText>}
      <Collapsible title="Show as text" label={`Show as text: ${title}`}>
        <Lines lines={lines} />
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: gap.xs },
  scale: { height: HEIGHT + LABEL_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  body: { flex: 1, paddingTop: LABEL_HEIGHT / 2 - OVERHANG },
  plot: {
    height: HEIGHT + 2 * OVERHANG,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: borderRadius.row / 3,
    // The four level colours are too pale to be seen on white.
    backgroundColor: palette.screen,
  },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1, textAlign: 'center' },
});
