import { moveOptions } from '@/components/common/moveOptions';
import { OptionsPopup } from '@/components/common/OptionsPopup';
import type { Activity } from '@/data/model';
import { useActiveActivities, useArchiving, useLibraryActions } from '@/hooks/useLibrary';

type Props = { activity: Activity; canReorder: boolean; onDelete: () => void; onClose: () => void };

export function ActivityOptions({ activity, canReorder, onDelete, onClose }: Props) {
  const active = useActiveActivities();
  const { reorder } = useLibraryActions();
  const toggleArchived = useArchiving();
  return (
    <OptionsPopup
      title={activity.name}
      onClose={onClose}
      options={[
        ...(canReorder && !activity.archived ? moveOptions(active, activity.id, reorder) : []),
        {
          label: activity.archived ? 'Restore' : 'Archive',
          icon: 'archive-outline',
          onPress: () => toggleArchived(activity),
        },
        { label: 'Delete', icon: 'trash-outline', danger: true, onPress: onDelete },
      ]}
    />
  );
}
