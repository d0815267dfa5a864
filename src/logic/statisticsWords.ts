import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import { WEEKDAYS } from '@/data/weekdays';
import { shortDay } from './days';
import { rounded } from './numbers';
import { percentOf, type ActivityFigures, type Completion, type MoodDay } from './statistics';
import { counted, feeling, joined } from './words';

const oneDecimal = (value: number) => rounded(value, 1).toFixed(1);

export const levelTotals = (days: readonly MoodDay[]) =>
  LEVEL_ORDER.map((level) => ({ level, count: days.reduce((sum, { counts }) => sum + counts[level], 0) }));

export const levelLines = (days: readonly MoodDay[]) =>
  days
    .filter(({ energy }) => energy !== null)
    .map(({ day, counts }) => {
      const parts = LEVEL_ORDER.map((level) => counts[level] > 0 && `${counts[level]} ${feeling(level)}`);
      return `${shortDay(day)}: ${joined(parts)}`;
    });

export const energyLines = (days: readonly MoodDay[]) =>
  days.flatMap(({ day, energy }) => (energy === null ? [] : `${shortDay(day)}: ${oneDecimal(energy)}`));

export const ENERGY_SCALE = `Each day's average, from ${LEVELS.overwhelmed.score} (overwhelmed) to ${LEVELS.energized.score} (energized). Days with no check-in are gaps.`;

export const completionLine = (completion: Completion) =>
  completion.total > 0 ? `${percentOf(completion)}% (${completion.done} of ${completion.total})` : 'nothing planned';

export const weekdayLines = (byWeekday: readonly Completion[]) =>
  byWeekday.map(
    (completion, index) =>
      `${WEEKDAYS[index]}: ${completion.notCountedYet ? 'not counted yet' : completionLine(completion)}`,
  );

export const figuresLine = ({ completions, averageRating }: ActivityFigures) =>
  `Done ${counted(completions, 'time')}, ${averageRating === null ? 'not rated' : `rated ${oneDecimal(averageRating)}`}`;
