import type { Day, ScheduleItem, Timing } from '@/data/model';
import { bySortOrder } from './order';
import { minutesOf, timeAt } from './times';

export const ANYTIME = 'Anytime';

const startOrLast = ({ startTime }: ScheduleItem) =>
  startTime === null ? Number.MAX_SAFE_INTEGER : minutesOf(startTime);

/** By start time, then Anytime. The person's own order settles the rest. */
export const inScheduleOrder = (items: readonly ScheduleItem[]) =>
  [...items].sort((a, b) => startOrLast(a) - startOrLast(b) || bySortOrder(a, b));

/** The runs of a day's ordered items within which the person chooses the order. */
export function reorderableGroups(ordered: readonly ScheduleItem[]): { title: string; entries: ScheduleItem[] }[] {
  const starts = new Set(ordered.map(({ startTime }) => startTime));
  return [...starts]
    .map((start) => ({
      title: start ?? ANYTIME,
      entries: ordered.filter(({ startTime }) => startTime === start),
    }))
    .filter(({ entries }) => entries.length > 1);
}

function overlappingIds(items: readonly ScheduleItem[]): Set<string> {
  const spans = items.flatMap(({ id, startTime, durationMin, status }) =>
    startTime === null || status === 'skipped'
      ? []
      : { id, start: minutesOf(startTime), end: minutesOf(startTime) + (durationMin ?? 0) },
  );
  const clashing = spans.filter((a) =>
    spans.some((b) => a !== b && (a.start === b.start || (a.start < b.end && b.start < a.end))),
  );
  return new Set(clashing.map(({ id }) => id));
}

/** What the Schedule's list needs of a day's ordered items. A tick or a rating changes none of it. */
export function scheduleRows(ordered: readonly ScheduleItem[]) {
  const overlapping = overlappingIds(ordered);
  const firstUntimed = ordered.find(({ startTime }) => startTime === null);
  return ordered.map((item) => ({
    id: item.id,
    heading: item === firstUntimed ? ANYTIME : undefined,
    overlaps: overlapping.has(item.id),
  }));
}

/** "09:00 to 09:20", "09:00" or "Anytime". An end past midnight shows as 23:59. */
export function timeSpan({ startTime, durationMin }: Timing): string {
  if (startTime === null) return ANYTIME;
  return durationMin === null ? startTime : `${startTime} to ${timeAt(minutesOf(startTime) + durationMin)}`;
}

export function dayProgress(ordered: readonly ScheduleItem[]) {
  const withStatus = (status: ScheduleItem['status']) => ordered.filter((item) => item.status === status);
  return {
    total: ordered.length,
    done: withStatus('done').length,
    skipped: withStatus('skipped').length,
    next: withStatus('planned').slice(0, 3),
  };
}

export function statusLine(items: readonly ScheduleItem[], day: Day, today: Day): string {
  return day > today ? 'You can tick these off on the day.' : `${dayProgress(items).done} of ${items.length} done`;
}
