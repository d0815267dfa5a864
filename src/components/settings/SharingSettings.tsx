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
  const storedName = useSetting('displayName');
  const [name, setName] = useState(storedName);
  // A name is stored as it is typed. One that turns out too long must not leave its first part behind.
  const [nameBefore, setNameBefore] = useState(storedName);
  const error = lengthError(name, LIMITS.displayName);
  const guard = useLeaveGuard(error !== undefined);

  function onName(typed: string) {
    setName(typed);
    change({ displayName: lengthError(typed, LIMITS.displayName) ? nameBefore : tidy(typed) });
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
        onBlur={() => setNameBefore(storedName)}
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
