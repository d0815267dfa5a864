import { Activity, useState } from 'react';

import { Page } from '@/components/layout/Page';
import { CheckInEditor } from '@/components/mood/CheckInEditor';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { EnergyLevel } from '@/data/model';
import { useLatestCheckIn, useNewCheckIn } from '@/hooks/useCheckIn';
import { useToday } from '@/hooks/useClock';
import { useOutlook, useRefreshForecast } from '@/hooks/useWeather';
import { penaltyOf } from '@/logic/outlook';
import { SuggestionList } from './SuggestionList';

type Props = { startOnList: boolean; level?: EnergyLevel; onSaved?: () => void };

/**
 * Check-in and Suggestions are two steps of one screen. The list is drawn out of sight as soon as a level is chosen,
 * so that Save has only to show it.
 */
export function CheckInFlow({ startOnList, level, onSaved }: Props) {
  const today = useToday();
  const latest = useLatestCheckIn(today);
  const { id, add, renew } = useNewCheckIn();
  const [listDay, setListDay] = useState(startOnList ? today : null);
  const [chosen, setChosen] = useState(level);
  useRefreshForecast();

  // The unseen list is drawn afresh when the weather turns, so the one that opens is ranked by the weather at Save.
  const penalty = penaltyOf(useOutlook());
  const [rankedBy, setRankedBy] = useState(penalty);
  if (!listDay && rankedBy !== penalty) setRankedBy(penalty);
  const listed = listDay ? latest : chosen && { id, level: chosen };

  function onSave(saved: EnergyLevel, note: string) {
    add(saved, note);
    setListDay(today);
    onSaved?.();
  }

  function startAgain() {
    renew();
    setChosen(undefined);
    setListDay(null);
  }

  return (
    <>
      {!listDay && (
        <CheckInEditor
          title="How are you feeling?"
          subtitle="Pick the closest. You can change it any time."
          caption="Next, a short list that suits you."
          initialValues={{ level: chosen, note: '' }}
          onChoose={setChosen}
          onSave={onSave}
        />
      )}
      <Activity mode={listDay ? 'visible' : 'hidden'}>
        {listed && (
          <SuggestionList
            key={[listed.id, listed.level, today, rankedBy].join()}
            id={listed.id}
            level={listed.level}
            date={today}
          />
        )}
      </Activity>
      {listDay && !latest && <NoCheckIn newDay={today !== listDay} onCheckIn={startAgain} />}
    </>
  );
}

function NoCheckIn({ newDay, onCheckIn }: { newDay: boolean; onCheckIn: () => void }) {
  return (
    <Page back title="Suggestions">
      <EmptyState
        title={newDay ? "It's a new day" : 'No check-in yet today'}
        detail="Check in to get a list that suits how you feel now."
      >
        <Button onPress={onCheckIn}>Check in</Button>
      </EmptyState>
    </Page>
  );
}
