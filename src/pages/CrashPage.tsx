import { useIsFocused, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useRef } from 'react';

import { Invitation } from '@/components/common/Invitation';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { useGo } from '@/hooks/useGo';

/** Stands in for one screen that crashed. The store lives above it, so even unsaved changes are kept. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
  const go = useGo();
  const focused = useIsFocused();
  const seen = useRef(false);

  // A tab stays mounted, so it gets a fresh start when the person leaves it.
  useEffect(() => {
    if (seen.current && !focused) retry();
    seen.current = focused;
  }, [focused, retry]);

  function onPress() {
    go.today();
    retry();
  }

  return (
    <Page title="Something went wrong">
      <Invitation title="This screen could not be shown" detail="Your plans and activities are safe.">
        <Pill onPress={onPress}>Go to Today</Pill>
      </Invitation>
    </Page>
  );
}
