import { ReorderList } from '@/components/gestures/ReorderList';
import { LinkedDay } from '@/components/schedule/LinkedDay';
import type { Day } from '@/data/model';
import { useDayItems, useScheduleActions } from '@/hooks/useSchedule';
import { reorderableGroups } from '@/logic/schedule';

function ReorderDay({ day }: { day: Day }) {
  const { reorder } = useScheduleActions();
  const groups = reorderableGroups(useDayItems(day)).map(({ title, entries }) => ({
    title,
    entries: entries.map(({ id, emojiSnapshot, nameSnapshot }) => ({ id, emoji: emojiSnapshot, name: nameSnapshot })),
  }));
  return (
    <ReorderList
      title="Reorder the day"
      subtitle="Tap one and use the arrows, or drag its handle. Items at different times stay in time order."
      groups={groups}
      onReorder={(ids) => reorder(day, ids)}
    />
  );
}

export function ReorderDayPage() {
  return <LinkedDay page={ReorderDay} />;
}
