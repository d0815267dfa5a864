import { ReorderList } from '@/components/gestures/ReorderList';
import { forLinkedDay } from '@/components/schedule/forLinkedDay';
import { useDayItems, useScheduleActions } from '@/hooks/useSchedule';
import { reorderableGroups } from '@/logic/schedule';

export const ReorderDayPage = forLinkedDay(function ReorderDay({ day }) {
  const { reorder } = useScheduleActions();
  const groups = reorderableGroups(useDayItems(day)).map(({ title, entries }) => ({
    title,
    entries: entries.map(({ id, emojiSnapshot, nameSnapshot }) => ({ id, emoji: emojiSnapshot, name: nameSnapshot })),
  }));
  return (
    <ReorderList
      title="Reorder the day"
      subtitle="Drag a handle or use the arrows. Items at different times stay in time order."
      groups={groups}
      onReorder={(ids) => reorder(day, ids)}
    />
  );
});
