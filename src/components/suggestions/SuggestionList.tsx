import { useState } from 'react';

import { Pile } from '@/components/common/Flow';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { Face } from '@/components/mood/Face';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { LEVELS } from '@/data/levels';
import type { CheckIn } from '@/data/model';
import { confirmDone } from '@/hooks/useAnnouncements';
import { useGo } from '@/hooks/useGo';
import { useSuggestions } from '@/hooks/useSuggestions';
import { addedLine, leftOutLine } from '@/logic/suggestionWords';
import { feeling } from '@/logic/words';
import { NoSuggestions } from './NoSuggestions';
import { SuggestionFooter } from './SuggestionFooter';
import { SuggestionRow } from './SuggestionRow';
import { Workings } from './Workings';

type Props = { checkIn: CheckIn };

export function SuggestionList({ checkIn }: Props) {
  const { level } = checkIn;
  const go = useGo();
  const suggestions = useSuggestions(checkIn);
  const { list, ticked, hasForecast, scoredCauses } = suggestions;
  const [refusal, setRefusal] = useState<string>();
  const leftOut = leftOutLine(suggestions.leftOut, scoredCauses);

  function onAdd() {
    const outcome = suggestions.addToToday();
    if (outcome.refusal !== undefined) return setRefusal(outcome.refusal);
    go.schedule();
    confirmDone(addedLine(outcome.added));
  }

  const header = {
    title: 'Suggestions',
    subtitle: `Feeling ${feeling(level)}`,
    picture: <Face level={level} size={52} />,
    back: { label: 'Change how I feel', onPress: () => go.checkInInstead(level) },
  };

  if (list.length === 0) {
    return (
      <Page {...header}>
        <NoSuggestions activities={suggestions.activities} level={level} />
        <Pill kind="outline" onPress={go.today}>
          Skip
        </Pill>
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
          onSkip={go.today}
        />
      }
    >
      <Words>{LEVELS[level].kindWord}</Words>
      <Pile>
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
      </Pile>
      {/* What a late forecast can change stands below the rows, where it pushes none of them. */}
      {leftOut && <Words tone="soft">{leftOut}</Words>}
      {hasForecast && <WeatherCard compact={level === 'overwhelmed'} />}
      <Workings list={list} level={level} causes={scoredCauses} />
    </Page>
  );
}
