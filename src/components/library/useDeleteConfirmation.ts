import type { Confirmation } from '@/components/dialogs/ConfirmDialog';
import { showToast } from '@/components/toast/showToast';
import type { Activity } from '@/data/model';
import { useDeleteQuestion, useLibraryActions } from '@/hooks/useLibrary';

export function useDeleteConfirmation({ id, name }: Activity, onDeleted: () => void): Confirmation {
  const emphasis = useDeleteQuestion(id);
  const { remove } = useLibraryActions();
  return {
    title: `Delete ${name}?`,
    emphasis,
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
