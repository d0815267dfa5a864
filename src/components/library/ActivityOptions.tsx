import { moveOptions } from '@/components/common/moveOptions';
import { OptionsPopup } from '@/components/common/OptionsPopup';
import type { Activity } from '@/data/model';
import { useActiveActivities, useArchiving, useLibraryActions } from '@/hooks/useLibrary';
import { useDeleteQuestion } from './useDeleteQuestion';

type Props = { activity: Activity; canReorder: boolean; onClose: () => void };

export function ActivityOptions({ activity, canReorder, onClose }: Props) {
  const active = useActiveActivities();
  const { reorder } = useLibraryActions();
  const toggleArchived = useArchiving();
  const removal = useDeleteQuestion(activity, onClose);
  return (
    <OptionsPopup
      title={activity.name}
      onClose={onClose}
      removal={removal}
      options={[
        ...(canReorder && !activity.archived ? moveOptions(active, activity.id, reorder) : []),
        {
          label: activity.archived ? 'Restore' : 'Archive',
          icon: 'archive-outline',
          onPress: () => toggleArchived(activity),
        },
      ]}
    />
  );
}
