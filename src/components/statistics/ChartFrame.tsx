import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Flow } from '@/components/common/Flow';
import { Folded } from '@/components/common/Folded';
import { Heading } from '@/components/common/Heading';
import { Words } from '@/components/common/Words';
import { loadedLater } from '@/hooks/useLater';
import { corner, gap, palette } from '@/theme/tokens';
import type * as Plots from './plots';

const usePlots = loadedLater(() => import('./plots'));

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

const HEIGHT = 140;
const OVERHANG = 10;

function Lines({ lines }: Pick<Props, 'lines'>) {
  return lines().map((line) => <Words key={line}>{line}</Words>);
}

export function ChartFrame({ title, scale, top, ticks, span, lines, draw, children }: Props) {
  const { module: plots, failed } = usePlots();
  const [width, setWidth] = useState(0);
  const label = (text: string, index: number, style?: object) => (
    <Words key={index} variant="small" tone="soft" style={style}>
      {text}
    </Words>
  );
  return (
    <Card>
      <Heading>{title}</Heading>
      {children}
      <View accessible role="img" aria-label={`${title} chart. Its figures follow as text.`}>
        <View aria-hidden style={styles.chart}>
          <View style={styles.scale}>{scale.map((text, index) => label(text, index))}</View>
          <View style={styles.body}>
            <View
              testID="plot"
              pointerEvents="none"
              style={styles.plot}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
              {plots && width > 0 && draw(plots, { width, height: HEIGHT, top, bands: scale.length - 1 })}
            </View>
            {ticks && <View style={styles.ticks}>{ticks.map((text, index) => label(text, index, styles.tick))}</View>}
            {span && <Flow spread>{span.map((text, index) => label(text, index))}</Flow>}
          </View>
        </View>
      </View>
      {failed && <Words>The chart could not load. Its figures are below.</Words>}
      <Folded title="Show as text" label={`Show as text: ${title}`}>
        <Lines lines={lines} />
      </Folded>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: gap.xs },
  scale: { height: HEIGHT + 2 * OVERHANG, alignItems: 'flex-end', justifyContent: 'space-between' },
  body: { flex: 1 },
  plot: {
    height: HEIGHT + 2 * OVERHANG,
    overflow: 'hidden',
    borderRadius: corner.row / 3,
    // The four level colours are too pale to be seen on white.
    backgroundColor: palette.screen,
  },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1, textAlign: 'center' },
});
