import type { Confirmation } from '@/components/dialogs/ConfirmDialog';
import { showToast } from '@/components/toast/showToast';
import type { Activity } from '@/data/model';
import { useLibraryActions, useUpcomingItems } from '@/hooks/useLibrary';
import { deleteQuestion } from '@/logic/schedule';

export function useDeleteConfirmation({ id, name }: Activity, onDeleted: () => void): Confirmation {
  const upcoming = useUpcomingItems(id);
  const { remove } = useLibraryActions();
  return {
    title: `Delete ${name}?`,
    emphasis: deleteQuestion(upcoming),
    detail: 'Today and earlier days keep it.',
    cancelLabel: 'Keep it',
    confirmLabel: 'Delete',
    onConfirm() {
      remove(id);
      onDeleted();
      showToast(`${name} deleted`);
    },
  };
}
