import { useState } from 'react';

import { Column } from '@/components/layout/Column';
import { Page } from '@/components/layout/Page';
import { MoodFace } from '@/components/mood/MoodFace';
import { showToast } from '@/components/toast/showToast';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { LEVELS } from '@/data/levels';
import type { CheckIn } from '@/data/model';
import { useNavigate } from '@/hooks/useNavigate';
import { useSuggestions } from '@/hooks/useSuggestions';
import { addedLine, leftOutLine } from '@/logic/suggestionWords';
import { feeling } from '@/logic/words';
import { NoSuggestions } from './NoSuggestions';
import { ScoreDetails } from './ScoreDetails';
import { SuggestionFooter } from './SuggestionFooter';
import { SuggestionRow } from './SuggestionRow';

type Props = { checkIn: CheckIn };

export function SuggestionList({ checkIn }: Props) {
  const { level } = checkIn;
  const navigate = useNavigate();
  const suggestions = useSuggestions(checkIn);
  const { list, ticked, hasForecast, scoredCauses } = suggestions;
  const [refusal, setRefusal] = useState<string>();
  const leftOut = leftOutLine(suggestions.leftOut, scoredCauses);

  function onAdd() {
    const outcome = suggestions.addToToday();
    if (outcome.refusal !== undefined) return setRefusal(outcome.refusal);
    navigate.schedule();
    showToast(addedLine(outcome.added));
  }

  const header = {
    title: 'Suggestions',
    subtitle: `Feeling ${feeling(level)}`,
    picture: <MoodFace level={level} size={52} />,
    back: true as const,
    link: (
      <Button variant="text" onPress={() => navigate.checkInInstead(level)}>
        Change how I feel
      </Button>
    ),
  };

  if (list.length === 0) {
    return (
      <Page {...header}>
        <NoSuggestions activities={suggestions.activities} level={level} />
        <Button variant="outline" onPress={navigate.today}>
          Skip
        </Button>
      </Page>
    );
  }

  return (
    <Page
      {...header}
      footer={
        <SuggestionFooter
          ticked={ticked}
          outdated={suggestions.outdated}
          refusal={refusal}
          onUpdate={suggestions.update}
          onAdd={onAdd}
          onSkip={navigate.today}
        />
      }
    >
      <AppText>{LEVELS[level].kindWord}</AppText>
      <Column>
        {list.map((suggestion) => (
          <SuggestionRow
            key={suggestion.activity.id}
            suggestion={suggestion}
            level={level}
            causes={suggestions.liveCauses}
            ticked={ticked.includes(suggestion)}
            onToggle={suggestions.toggle}
          />
        ))}
      </Column>
      {/* What a late forecast can change stands below the rows, where it pushes none of them. */}
      {leftOut && <AppText color="secondary">{leftOut}</AppText>}
      {hasForecast && <WeatherCard compact={level === 'overwhelmed'} />}
      <ScoreDetails list={list} level={level} causes={scoredCauses} />
    </Page>
  );
}
