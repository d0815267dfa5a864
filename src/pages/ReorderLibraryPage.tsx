import { ReorderList } from '@/components/gestures/ReorderList';
import { useActiveActivities, useLibraryActions } from '@/hooks/useLibrary';

export function ReorderLibraryPage() {
  const entries = useActiveActivities();
  const { reorder } = useLibraryActions();
  return (
    <ReorderList
      title="Reorder activities"
      subtitle="Drag a handle or use the arrows. When scores are equal, the higher one is suggested first."
      groups={[{ entries }]}
      onReorder={reorder}
    />
  );
}
