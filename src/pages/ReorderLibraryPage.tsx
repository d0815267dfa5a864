import { ReorderList } from '@/components/gestures/ReorderList';
import { useActiveActivities, useLibraryActions } from '@/hooks/useLibrary';

export function ReorderLibraryPage() {
  const entries = useActiveActivities();
  const { reorder } = useLibraryActions();
  return (
    <ReorderList
      title="Reorder activities"
      subtitle="Tap one and use the arrows, or drag its handle. When scores are equal, the higher one is suggested first."
      groups={[{ entries }]}
      onReorder={reorder}
    />
  );
}
