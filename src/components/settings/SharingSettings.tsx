import { useState } from 'react';

import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/data/limits';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import { lengthError, tidy } from '@/logic/text';
import { SettingsGroup } from './SettingsGroup';

export function SharingSettings() {
  const change = useChangeSettings();
  const descriptions = useSetting('shareIncludeDescriptions');
  const [name, setName] = useState(useSetting('displayName'));
  const error = lengthError(name, LIMITS.displayName);
  const guard = useLeaveGuard(error !== undefined);

  function onName(typed: string) {
    setName(typed);
    if (!lengthError(typed, LIMITS.displayName)) change({ displayName: tidy(typed) });
  }

  return (
    <SettingsGroup title="Sharing">
      <TextField
        label="Display name"
        hint="Optional. It goes at the start of a shared plan."
        limit={LIMITS.displayName}
        value={name}
        error={error && `Not saved. ${error}`}
        onChangeText={onName}
      />
      <SwitchRow
        label="Include descriptions"
        value={descriptions}
        onValueChange={() => change({ shareIncludeDescriptions: !descriptions })}
      />
      <DiscardDialog guard={guard} />
    </SettingsGroup>
  );
}
