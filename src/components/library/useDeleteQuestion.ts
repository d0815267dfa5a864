import type { Asked } from '@/components/common/Question';
import type { Activity } from '@/data/model';
import { confirmDone } from '@/hooks/useAnnouncements';
import { useLibraryActions, useUpcomingItems } from '@/hooks/useLibrary';
import { deleteQuestion } from '@/logic/schedule';

export function useDeleteQuestion({ id, name }: Activity, onDeleted: () => void): Asked {
  const upcoming = useUpcomingItems(id);
  const { remove } = useLibraryActions();
  return {
    title: `Delete ${name}?`,
    emphasis: deleteQuestion(upcoming),
    detail: 'Today and earlier days keep it.',
    keepLabel: 'Keep it',
    dangerLabel: 'Delete',
    onDanger() {
      remove(id);
      onDeleted();
      confirmDone(`${name} deleted`);
    },
  };
}
