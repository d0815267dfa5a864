import { useState } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import type { Activity } from '@/data/model';
import { useDeleteConfirmation } from './useDeleteConfirmation';

type Props = { activity: Activity; onDeleted: () => void };

export function DeleteActivity({ activity, onDeleted }: Props) {
  const [asking, setAsking] = useState(false);
  const question = useDeleteConfirmation(activity, () => {
    setAsking(false);
    onDeleted();
  });
  return (
    <>
      <Button variant="danger" icon="trash-outline" onPress={() => setAsking(true)}>
        Delete activity
      </Button>
      {asking && <ConfirmDialog {...question} onCancel={() => setAsking(false)} />}
    </>
  );
}
