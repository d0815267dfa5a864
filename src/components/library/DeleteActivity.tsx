import { Question } from '@/components/common/Question';
import { Words } from '@/components/common/Words';
import type { Activity } from '@/data/model';
import { confirmDone } from '@/hooks/useAnnouncements';
import { useLibraryActions, useUpcomingItems } from '@/hooks/useLibrary';
import { deleteQuestion } from '@/logic/schedule';

type Props = { activity: Activity; onClose: () => void; onDeleted?: () => void };

export function DeleteActivity({ activity: { id, name }, onClose, onDeleted }: Props) {
  const upcoming = useUpcomingItems(id);
  const { remove } = useLibraryActions();

  function onDelete() {
    remove(id);
    onClose();
    onDeleted?.();
    confirmDone(`${name} deleted`);
  }

  return (
    <Question title={`Delete ${name}?`} keepLabel="Keep it" dangerLabel="Delete" onKeep={onClose} onDanger={onDelete}>
      <Words variant="strong">{deleteQuestion(upcoming)}</Words>
      <Words>Today and earlier days keep it.</Words>
    </Question>
  );
}
