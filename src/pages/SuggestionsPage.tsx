import { useState } from 'react';

import { Invitation } from '@/components/common/Invitation';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { SuggestionList } from '@/components/suggestions/SuggestionList';
import { useLatestCheckIn } from '@/hooks/useCheckIn';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useForecastAhead } from '@/hooks/useWeather';

export function SuggestionsPage() {
  const today = useToday();
  const [openedOn] = useState(today);
  const checkIn = useLatestCheckIn(today);
  const go = useGo();
  useForecastAhead();

  if (checkIn) return <SuggestionList key={checkIn.id} checkIn={checkIn} />;
  return (
    <Page back title="Suggestions">
      <Invitation
        title={today === openedOn ? 'No check-in yet today' : "It's a new day"}
        detail="Check in to get a list that suits how you feel now."
      >
        <Pill onPress={() => go.checkInInstead()}>Check in</Pill>
      </Invitation>
    </Page>
  );
}
