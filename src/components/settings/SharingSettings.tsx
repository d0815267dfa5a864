import { useState } from 'react';

import { DiscardQuestion } from '@/components/common/DiscardQuestion';
import { Field } from '@/components/common/Field';
import { Toggle } from '@/components/common/Toggle';
import { LIMITS } from '@/data/limits';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import { lengthProblem, tidy } from '@/logic/text';
import { SettingsGroup } from './SettingsGroup';

export function SharingSettings() {
  const change = useChangeSettings();
  const descriptions = useSetting('shareIncludeDescriptions');
  const [name, setName] = useState(useSetting('displayName'));
  const problem = lengthProblem(name, LIMITS.displayName);
  const guard = useLeaveGuard(problem !== undefined);

  function onName(typed: string) {
    setName(typed);
    if (!lengthProblem(typed, LIMITS.displayName)) change({ displayName: tidy(typed) });
  }

  return (
    <SettingsGroup title="Sharing">
      <Field
        label="Display name"
        hint="Optional. It goes at the start of a shared plan."
        limit={LIMITS.displayName}
        value={name}
        problem={problem && `Not saved. ${problem}`}
        onChangeText={onName}
      />
      <Toggle
        label="Include descriptions"
        on={descriptions}
        onToggle={() => change({ shareIncludeDescriptions: !descriptions })}
      />
      <DiscardQuestion guard={guard} />
    </SettingsGroup>
  );
}
