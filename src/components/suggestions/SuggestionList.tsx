import { useState } from 'react';

import { Column } from '@/components/layout/Column';
import { Page } from '@/components/layout/Page';
import { MoodFace } from '@/components/mood/MoodFace';
import { showToast } from '@/components/toast/showToast';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { LEVELS } from '@/data/levels';
import type { CheckInRef } from '@/data/model';
import { useListActions, useListChoices } from '@/hooks/useListChoices';
import { useNavigate } from '@/hooks/useNavigate';
import { useDayItems } from '@/hooks/useSchedule';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useForecast, useOutdoorBadge } from '@/hooks/useWeather';
import { ticksOf, type ListRow } from '@/logic/suggestionList';
import { addedLine } from '@/logic/suggestionWords';
import { feeling } from '@/logic/words';
import { LightenCard } from './LightenCard';
import { NoSuggestions } from './NoSuggestions';
import { ScoreDetails } from './ScoreDetails';
import { SuggestionFooter } from './SuggestionFooter';
import { SuggestionRow } from './SuggestionRow';
import { SwapDialog } from './SwapDialog';

export function SuggestionList({ id, level, date }: CheckInRef) {
  const checkIn = { id, level, date };
  const navigate = useNavigate();
  const choices = useListChoices(checkIn);
  const actions = useListActions(checkIn);
  const { activities, rows, others, leftOut, updateOffer, scoredCauses, update } = useSuggestions(checkIn, choices);
  const dayItems = useDayItems(checkIn.date);
  const badge = useOutdoorBadge();
  const hasForecast = useForecast() !== null;
  const [refusal, setRefusal] = useState<string>();
  const [swapping, setSwapping] = useState<ListRow>();
  // Once the rows are added the screen is on its way out, and drawing them as planned would only hold that up.
  const [lastTicks, setLastTicks] = useState<ReturnType<typeof ticksOf>>();
  const ticks = lastTicks ?? ticksOf(rows, dayItems, choices);
  const adding = ticks.filter(({ ticked }) => ticked);

  function onAdd() {
    const outcome = actions.add(adding.map(({ row }) => row.activity));
    if (outcome.refusal !== undefined) return setRefusal(outcome.refusal);
    setLastTicks(ticks);
    actions.close();
    navigate.todaysPlan();
    if (outcome.added.length > 0) showToast(addedLine(outcome.added.length));
  }

  function onSkip() {
    actions.close();
    navigate.today();
  }

  return (
    <Page
      back
      title="Suggestions"
      subtitle={`Feeling ${feeling(level)}`}
      picture={<MoodFace level={level} size={52} />}
      link={
        <Button variant="text" icon="pencil" onPress={() => navigate.editCheckIn(checkIn)}>
          Edit check-in
        </Button>
      }
      footer={
        rows.length > 0 && (
          <SuggestionFooter
            adding={adding}
            dayItems={dayItems}
            updateOffer={updateOffer}
            refusal={refusal}
            onUpdate={update}
            onAdd={onAdd}
            onSkip={onSkip}
          />
        )
      }
    >
      {rows.length > 0 ? (
        <>
          <AppText>{LEVELS[level].kindWord}</AppText>
          <Column>
            {ticks.map(({ row, todayStatus, settled, ticked }) => (
              // By place, so that focus stays on Swap when another activity takes the row.
              <SuggestionRow
                key={row.place}
                row={row}
                level={level}
                badge={badge}
                todayStatus={todayStatus}
                settled={settled}
                ticked={ticked}
                onToggle={actions.toggle}
                onDoAgain={actions.doAgain}
                onSwap={setSwapping}
              />
            ))}
          </Column>
        </>
      ) : (
        <>
          <NoSuggestions activities={activities} level={level} />
          <Button variant="outline" onPress={onSkip}>
            Skip
          </Button>
        </>
      )}
      <LightenCard checkIn={checkIn} />
      {/* What a late forecast can change stands last, where it pushes nothing. */}
      {leftOut && <AppText color="secondary">{leftOut}</AppText>}
      {hasForecast && <WeatherCard />}
      {rows.length > 0 && (
        <ScoreDetails list={rows} level={level} causes={scoredCauses} swapped={choices.swaps.length > 0} />
      )}
      {swapping && (
        <SwapDialog
          activity={swapping.activity}
          others={others}
          checkIn={checkIn}
          onClose={() => setSwapping(undefined)}
          onChoose={(option) => {
            setSwapping(undefined);
            actions.swap(swapping, option);
            showToast(`${option.activity.name} swapped in`);
          }}
          onNew={() => {
            setSwapping(undefined);
            actions.swapForNew(swapping);
            navigate.newActivity({ level });
          }}
        />
      )}
    </Page>
  );
}
