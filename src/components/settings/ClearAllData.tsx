import { useState } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useStoredData } from '@/hooks/useStoredData';
import { CLEAR_WORD, isClearWord } from '@/logic/forms';

function ClearDialog({ onClose }: { onClose: () => void }) {
  const { eraseAll } = useStoredData();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const confirmed = isClearWord(typed);
  return (
    <ConfirmDialog
      title="Clear all data?"
      detail="This deletes every activity, plan, check-in and setting. It cannot be undone."
      cancelLabel="Keep my data"
      confirmLabel="Clear everything"
      onCancel={onClose}
      onConfirm={() => (confirmed ? eraseAll() : setTried(true))}
    >
      <TextField
        label={`Type ${CLEAR_WORD} to confirm`}
        value={typed}
        error={tried && !confirmed ? `Nothing was cleared. Type ${CLEAR_WORD} in capitals.` : undefined}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}

export function ClearAllData() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" icon="trash-outline" onPress={() => setAsking(true)}>
        Clear all data
      </Button>
      {asking && <ClearDialog onClose={() => setAsking(false)} />}
    </>
  );
}
