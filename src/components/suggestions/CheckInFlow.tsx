import { useState } from 'react';

import { Page } from '@/components/layout/Page';
import { CheckInEditor } from '@/components/mood/CheckInEditor';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Day, EnergyLevel } from '@/data/model';
import { useCheckInActions, useLatestCheckIn } from '@/hooks/useCheckIn';
import { useToday } from '@/hooks/useClock';
import { useRefreshForecast } from '@/hooks/useWeather';
import { SuggestionList } from './SuggestionList';

type Props = { startOnList: boolean; level?: EnergyLevel; onSaved?: () => void };

/** Check-in and Suggestions are two steps of one screen, so that Save has no navigation to wait for. */
export function CheckInFlow({ startOnList, level, onSaved }: Props) {
  const today = useToday();
  const checkIn = useLatestCheckIn(today);
  const { add } = useCheckInActions();
  const [step, setStep] = useState<{ listFor?: Day; level?: EnergyLevel }>(
    startOnList ? { listFor: today } : { level },
  );
  useRefreshForecast();

  function onSave(chosen: EnergyLevel, note: string) {
    add(chosen, note);
    setStep({ listFor: today });
    onSaved?.();
  }

  if (!step.listFor) {
    return (
      <CheckInEditor
        title="How are you feeling?"
        subtitle="Pick the closest. You can change it any time."
        caption="Next, a short list that suits you."
        initialValues={{ level: step.level, note: '' }}
        onSave={onSave}
      />
    );
  }
  if (checkIn) return <SuggestionList key={checkIn.id + checkIn.level} checkIn={checkIn} />;
  return (
    <Page back title="Suggestions">
      <EmptyState
        title={today === step.listFor ? 'No check-in yet today' : "It's a new day"}
        detail="Check in to get a list that suits how you feel now."
      >
        <Button onPress={() => setStep({})}>Check in</Button>
      </EmptyState>
    </Page>
  );
}
