import { StyleSheet } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import Svg, { Circle } from 'react-native-svg';

import { LEVEL_ORDER } from '@/data/levels';
import { percentOf, type Completion, type MoodDay } from '@/logic/statistics';
import { levelColors, palette } from '@/theme/tokens';

export interface PlotSize {
  width: number;
  height: number;
  /** The room that the chart library leaves above its top value. */
  overhang: number;
  /** The value at the top, and the number of bands up to it. */
  top: number;
  bands: number;
}

// ChartFrame writes the labels, as ordinary text that grows with the reader's text size.
const bare = ({ width, height, top, bands }: PlotSize) => ({
  width,
  height,
  maxValue: top,
  noOfSections: bands,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisLabelsHeight: 0,
  xAxisColor: palette.onScreenSoft,
  rulesColor: palette.rule,
  rulesType: 'solid',
  endSpacing: 0,
  disableScroll: true,
  disablePress: true,
});

const UNLABELLED = { labelComponent: () => null };

function bars(width: number, count: number) {
  const slot = width / count;
  const spacing = count > 30 ? 0 : slot / 4;
  // The chart applies the initial spacing twice, so this centres each bar in its slot.
  return { barWidth: slot - spacing, spacing, initialSpacing: spacing / 4 };
}

export function LevelBars({ days, size }: { days: readonly MoodDay[]; size: PlotSize }) {
  const stackData = days.map(({ counts }) => {
    const levels = [...LEVEL_ORDER].reverse().filter((level) => counts[level] > 0);
    const stacks = levels.map((level) => ({ value: counts[level], color: levelColors[level][1] }));
    return { ...UNLABELLED, stacks: stacks.length > 0 ? stacks : [{ value: 0, color: 'transparent' }] };
  });
  return <BarChart {...bare(size)} {...bars(size.width, days.length)} stackData={stackData} />;
}

export function EnergyLine({ days, size }: { days: readonly MoodDay[]; size: PlotSize }) {
  const slot = size.width / days.length;
  const heightOf = (energy: number) => size.overhang + size.height * (1 - energy / size.top);
  return (
    <>
      <LineChart
        {...bare(size)}
        data={days.map(({ energy }) => ({ ...UNLABELLED, value: energy ?? undefined }))}
        interpolateMissingValues={false}
        spacing={slot}
        initialSpacing={slot / 2}
        color={palette.link}
        thickness={days.length > 30 ? 1.5 : 3}
        hideDataPoints
      />
      {/* The library's own dots each take press handlers, which a browser reports as errors. */}
      <Svg width={size.width} height={size.height + 2 * size.overhang} style={StyleSheet.absoluteFill}>
        {days.map(
          ({ day, energy }, index) =>
            energy !== null && (
              <Circle
                key={day}
                cx={slot * (index + 0.5)}
                cy={heightOf(energy)}
                r={Math.min(5, Math.max(2.5, slot / 2))}
                fill={palette.link}
              />
            ),
        )}
      </Svg>
    </>
  );
}

/** The height, in percent, that tells nothing done from nothing planned. */
const THIN_LINE = 2;

export function CompletionBars({ byWeekday, size }: { byWeekday: readonly Completion[]; size: PlotSize }) {
  const data = byWeekday.map((completion) => ({
    ...UNLABELLED,
    value: completion.total > 0 ? Math.max(THIN_LINE, percentOf(completion) ?? 0) : 0,
  }));
  return <BarChart {...bare(size)} {...bars(size.width, data.length)} data={data} frontColor={palette.link} />;
}

const SAMPLE_SIZE = { width: 100, height: 100, overhang: 0, top: 4, bands: 2 };
const SAMPLE_DAYS = [{ day: '', energy: 3, counts: { energized: 0, okay: 1, low: 0, overwhelmed: 0 } }];

/** The least that runs the chart library's code, for warming it up unseen. */
export function SamplePlots() {
  return (
    <>
      <LevelBars days={SAMPLE_DAYS} size={SAMPLE_SIZE} />
      <EnergyLine days={SAMPLE_DAYS} size={SAMPLE_SIZE} />
      <CompletionBars byWeekday={[{ done: 0, total: 1 }]} size={SAMPLE_SIZE} />
    </>
  );
}
