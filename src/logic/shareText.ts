import type { Activity, Day, EnergyLevel, ScheduleItem, Settings } from '@/data/model';
import { shortDay } from './days';
import { ANYTIME, inScheduleOrder } from './schedule';
import { oneLine } from './text';
import { feeling, joined, shortMinutes } from './words';

interface ShareInput {
  day: Day;
  items: readonly ScheduleItem[];
  level: EnergyLevel | undefined;
  activities: readonly Activity[];
  settings: Pick<Settings, 'displayName' | 'shareIncludeDescriptions'>;
}

/** The day's plan as plain text. Notes and ratings are never in it. */
export function buildShareText({ day, items, level, activities, settings }: ShareInput): string {
  const name = oneLine(settings.displayName);
  const header = joined(
    [name && `${name}:`, `Plan for ${shortDay(day)}`, level && `— feeling: ${feeling(level)}`],
    ' ',
  );
  const lines = inScheduleOrder(items).flatMap((item) => {
    const line = [
      item.startTime ?? ANYTIME,
      item.emojiSnapshot,
      oneLine(item.nameSnapshot),
      item.durationMin !== null && `(${shortMinutes(item.durationMin)})`,
      item.status === 'skipped' && '— skipped',
    ];
    const description =
      settings.shareIncludeDescriptions &&
      oneLine(activities.find(({ id }) => id === item.activityId)?.description ?? '');
    return [joined(line, ' '), description && `  ${description}`];
  });
  return joined([header, ...lines], '\n');
}
