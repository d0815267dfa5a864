import { useState } from 'react';

import { MenuDialog } from '@/components/dialogs/MenuDialog';
import { moveMenuItems } from '@/components/dialogs/moveMenuItems';
import type { Activity } from '@/data/model';
import { useActiveActivities, useLibraryActions, useToggleArchived } from '@/hooks/useLibrary';
import { useDeleteDialog } from './useDeleteDialog';

type Props = { activity: Activity; canReorder: boolean; onClose: () => void };

export function ActivityMenu({ activity, canReorder, onClose }: Props) {
  const active = useActiveActivities();
  const { reorder } = useLibraryActions();
  const toggleArchived = useToggleArchived();
  const question = useDeleteDialog(activity);
  const [asking, setAsking] = useState(false);
  if (asking) return <MenuDialog {...question} onClose={onClose} />;
  return (
    <MenuDialog
      title={activity.name}
      onClose={onClose}
      items={[
        ...(canReorder && !activity.archived ? moveMenuItems(active, activity.id, reorder) : []),
        {
          label: activity.archived ? 'Restore' : 'Archive',
          icon: 'archive-outline',
          onPress: () => toggleArchived(activity),
        },
        { label: 'Delete', icon: 'trash-outline', danger: true, keepOpen: true, onPress: () => setAsking(true) },
      ]}
    />
  );
}
