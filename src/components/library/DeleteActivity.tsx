import { useState } from 'react';

import { MenuDialog } from '@/components/dialogs/MenuDialog';
import { Button } from '@/components/ui/Button';
import type { Activity } from '@/data/model';
import { useDeleteDialog } from './useDeleteDialog';

type Props = { activity: Activity; onDeleted: () => void };

export function DeleteActivity({ activity, onDeleted }: Props) {
  const [asking, setAsking] = useState(false);
  const question = useDeleteDialog(activity, onDeleted);
  return (
    <>
      <Button variant="danger" icon="trash-outline" onPress={() => setAsking(true)}>
        Delete activity
      </Button>
      {asking && <MenuDialog {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
