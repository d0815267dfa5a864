import type { MenuProps } from '@/components/dialogs/MenuDialog';
import type { Activity } from '@/data/model';
import { useDeleteQuestion, useLibraryActions } from '@/hooks/useLibrary';
import { useUndoable } from '@/hooks/useUndo';

/** The question before an activity is deleted, as the props of a MenuDialog. `onLeave` closes the Editor. */
export function useDeleteDialog({ id, name }: Activity, onLeave?: () => void): Omit<MenuProps, 'onClose'> {
  const emphasis = useDeleteQuestion(id);
  const { remove } = useLibraryActions();
  const undoable = useUndoable();

  function onPress() {
    undoable(`${name} deleted`, () => remove(id), { onNextScreen: onLeave !== undefined });
    onLeave?.();
  }

  return {
    title: `Delete ${name}?`,
    emphasis,
    detail: 'Today and earlier days keep it.',
    closeLabel: 'Keep it',
    items: [{ label: 'Delete', danger: true, onPress }],
  };
}
