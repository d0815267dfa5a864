import { MenuDialog } from '@/components/dialogs/MenuDialog';
import { moveMenuItems } from '@/components/dialogs/moveMenuItems';
import type { Activity } from '@/data/model';
import { useActiveActivities, useLibraryActions, useToggleArchived } from '@/hooks/useLibrary';
import { useDeleteConfirmation } from './useDeleteConfirmation';

type Props = { activity: Activity; canReorder: boolean; onClose: () => void };

export function ActivityMenu({ activity, canReorder, onClose }: Props) {
  const active = useActiveActivities();
  const { reorder } = useLibraryActions();
  const toggleArchived = useToggleArchived();
  const removal = useDeleteConfirmation(activity, onClose);
  return (
    <MenuDialog
      title={activity.name}
      onClose={onClose}
      removal={removal}
      options={[
        ...(canReorder && !activity.archived ? moveMenuItems(active, activity.id, reorder) : []),
        {
          label: activity.archived ? 'Restore' : 'Archive',
          icon: 'archive-outline',
          onPress: () => toggleArchived(activity),
        },
      ]}
    />
  );
}
