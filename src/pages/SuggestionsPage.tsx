import { useState } from 'react';

import { Page } from '@/components/layout/Page';
import { SuggestionList } from '@/components/suggestions/SuggestionList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLatestCheckIn } from '@/hooks/useCheckIn';
import { useToday } from '@/hooks/useClock';
import { useNavigate } from '@/hooks/useNavigate';
import { useForecastAhead } from '@/hooks/useWeather';

export function SuggestionsPage() {
  const today = useToday();
  const [openedOn] = useState(today);
  const checkIn = useLatestCheckIn(today);
  const navigate = useNavigate();
  useForecastAhead();

  if (checkIn) return <SuggestionList key={checkIn.id} checkIn={checkIn} />;
  return (
    <Page back title="Suggestions">
      <EmptyState
        title={today === openedOn ? 'No check-in yet today' : "It's a new day"}
        detail="Check in to get a list that suits how you feel now."
      >
        <Button onPress={() => navigate.checkInInstead()}>Check in</Button>
      </EmptyState>
    </Page>
  );
}
