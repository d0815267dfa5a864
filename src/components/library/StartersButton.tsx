import { useState } from 'react';

import { Pill } from '@/components/common/Pill';
import { Problem } from '@/components/common/Problem';
import { confirmDone } from '@/hooks/useAnnouncements';
import { useLibraryActions } from '@/hooks/useLibrary';
import { counted } from '@/logic/words';

export function StartersButton() {
  const { addStarters } = useLibraryActions();
  const [refusal, setRefusal] = useState<string>();

  function onPress() {
    const outcome = addStarters();
    setRefusal(outcome.refusal);
    if (outcome.added) confirmDone(`${counted(outcome.added, 'starter activity', 'starter activities')} added`);
  }

  return (
    <>
      <Pill kind="outline" onPress={onPress}>
        Add starter activities
      </Pill>
      <Problem>{refusal}</Problem>
    </>
  );
}
