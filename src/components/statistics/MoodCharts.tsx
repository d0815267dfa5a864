import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { MoodFace } from '@/components/mood/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { LEVELS } from '@/data/levels';
import { WEEKDAYS } from '@/data/weekdays';
import { dayAndMonth, weekdayOf } from '@/logic/days';
import type { MoodDay } from '@/logic/statistics';
import { ENERGY_SCALE, energyLines, levelLines, levelTotals } from '@/logic/statisticsWords';
import { gap } from '@/theme/tokens';
import { ChartFrame } from './ChartFrame';

type Props = { days: readonly MoodDay[] };

export function MoodCharts({ days }: Props) {
  const week = days.length <= WEEKDAYS.length;
  const marks = week ? [0, -1] : [0, Math.floor(days.length / 2), -1];
  const axis = {
    ticks: week ? days.map(({ day }) => WEEKDAYS[weekdayOf(day)]?.charAt(0) ?? '') : undefined,
    span: marks.flatMap((index) => days.at(index) ?? []).map(({ day }) => dayAndMonth(day)),
  };
  const busiest = Math.max(...days.map(({ counts }) => Object.values(counts).reduce((sum, count) => sum + count)));
  // Even, so that the middle line is a whole number.
  const top = busiest + (busiest % 2);
  return (
    <>
      <ChartFrame
        {...axis}
        title="Check-ins by day"
        top={top}
        scale={[top, top / 2, 0].map(String)}
        lines={() => levelLines(days)}
        draw={({ LevelBars }, size) => <LevelBars days={days} size={size} />}
      >
        <Row style={styles.legend}>
          {levelTotals(days).map(({ level, count }) => (
            <Row key={level} style={styles.key}>
              <MoodFace level={level} size={30} />
              <AppText variant="tag">{`${LEVELS[level].label}: ${count}`}</AppText>
            </Row>
          ))}
        </Row>
      </ChartFrame>
      <ChartFrame
        {...axis}
        title="Energy over time"
        top={LEVELS.energized.score}
        // The scale runs on below 1, so that the hardest days stand clear of the axis.
        scale={['4', '3', '2', '1', ' ']}
        lines={() => energyLines(days)}
        draw={({ EnergyLine }, size) => <EnergyLine days={days} size={size} />}
      >
        <AppText variant="small" color="secondary">
          {ENERGY_SCALE}
        </AppText>
      </ChartFrame>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: gap.xs },
  key: { minWidth: '45%', maxWidth: '100%', gap: gap.xs },
});
