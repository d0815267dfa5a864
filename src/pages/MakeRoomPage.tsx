import { useState } from 'react';

import { LastCopy } from '@/components/copies/LastCopy';
import { SaveCopyAction } from '@/components/copies/SaveCopyAction';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Page } from '@/components/layout/Page';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useOldestYear } from '@/hooks/useStoredData';

export function MakeRoomPage() {
  const { year, remove } = useOldestYear();
  const [copied, setCopied] = useState(false);
  const [asking, setAsking] = useState(false);
  return (
    <Page back title="Make room">
      <SettingsGroup title="1. Save a copy">
        <SaveCopyAction label="Save a copy" onSaved={() => setCopied(true)} />
        <AppText>It includes any changes that are not saved yet.</AppText>
        <LastCopy />
      </SettingsGroup>
      <SettingsGroup title="2. Remove the oldest year">
        <AppText>
          {year
            ? 'Once you have a copy, you can take that year’s plans and check-ins off this device.'
            : 'There is no earlier year to remove. If changes still do not save, free some space on the device.'}
        </AppText>
        {year && (
          <Button variant="danger" icon="trash-outline" disabled={!copied} onPress={() => setAsking(true)}>
            {`Remove ${year}`}
          </Button>
        )}
      </SettingsGroup>
      {asking && year && (
        <ConfirmDialog
          title={`Remove ${year}?`}
          detail="Its plans and check-ins will then be only in your copy. Check that you can find that file first."
          cancelLabel="Keep it"
          confirmLabel="Remove"
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            remove(year);
          }}
        />
      )}
    </Page>
  );
}
