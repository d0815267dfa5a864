import { useState } from 'react';

import { showToast } from '@/components/toast/showToast';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useLibraryActions } from '@/hooks/useLibrary';
import { counted } from '@/logic/words';

export function StartersButton() {
  const { addStarters } = useLibraryActions();
  const [refusal, setRefusal] = useState<string>();

  function onPress() {
    const outcome = addStarters();
    setRefusal(outcome.refusal);
    if (outcome.added) showToast(`${counted(outcome.added.length, 'starter activity', 'starter activities')} added`);
  }

  return (
    <>
      <Button variant="outline" onPress={onPress}>
        Add starter activities
      </Button>
      <ErrorText>{refusal}</ErrorText>
    </>
  );
}
