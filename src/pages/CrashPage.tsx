import { useIsFocused, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useRef } from 'react';

import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNavigate } from '@/hooks/useNavigate';

/** Stands in for one screen that crashed. The store lives above it, so even unsaved changes are kept. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
  const navigate = useNavigate();
  const focused = useIsFocused();
  const wasFocused = useRef(focused);

  // A tab stays mounted, so it gets a fresh start when the person comes back to it.
  useEffect(() => {
    if (focused && !wasFocused.current) retry();
    wasFocused.current = focused;
  }, [focused, retry]);

  function onPress() {
    navigate.today();
    retry();
  }

  return (
    <Page title="Something went wrong">
      <EmptyState title="This screen could not be shown" detail="Your plans and activities are safe.">
        <Button onPress={onPress}>Go to Today</Button>
      </EmptyState>
    </Page>
  );
}
