import { BarChart, LineChart } from 'react-native-gifted-charts';

import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import { percentOf, type Completion, type MoodDay } from '@/logic/statistics';
import { levelColors, palette } from '@/theme/tokens';

export interface PlotSize {
  width: number;
  height: number;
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
    return { stacks: stacks.length > 0 ? stacks : [{ value: 0, color: 'transparent' }] };
  });
  return <BarChart {...bare(size)} {...bars(size.width, days.length)} stackData={stackData} />;
}

export function EnergyLine({ days, size }: { days: readonly MoodDay[]; size: PlotSize }) {
  const slot = size.width / days.length;
  return (
    <LineChart
      {...bare(size)}
      data={days.map(({ energy }) => ({ value: energy === null ? undefined : energy - LEVELS.overwhelmed.score }))}
      interpolateMissingValues={false}
      spacing={slot}
      initialSpacing={slot / 2}
      color={palette.link}
      thickness={days.length > 30 ? 1.5 : 3}
      dataPointsColor={palette.link}
      dataPointsRadius={Math.min(5, Math.max(2, slot / 2))}
    />
  );
}

export function CompletionBars({ byWeekday, size }: { byWeekday: readonly Completion[]; size: PlotSize }) {
  const data = byWeekday.map((completion) => ({ value: percentOf(completion) ?? 0 }));
  return <BarChart {...bare(size)} {...bars(size.width, data.length)} data={data} frontColor={palette.link} />;
}
