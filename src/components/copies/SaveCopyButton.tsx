import { useState } from 'react';

import { Dialog } from '@/components/dialogs/Dialog';
import { Button } from '@/components/ui/Button';
import { SaveCopyAction } from './SaveCopyAction';

export function SaveCopyButton() {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button icon="download-outline" onPress={() => setOpen(true)}>
        Save a copy
      </Button>
      {open && (
        <Dialog title="Save a copy" onClose={close}>
          <SaveCopyAction label="Save the file" onSaved={close} />
          <Button variant="outline" onPress={close}>
            Cancel
          </Button>
        </Dialog>
      )}
    </>
  );
}
