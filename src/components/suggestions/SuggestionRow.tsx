import { StyleSheet } from 'react-native';

import { Emoji } from '@/components/common/Emoji';
import { Flow } from '@/components/common/Flow';
import { Strip, StripBody, StripWords } from '@/components/common/Strip';
import { TickBox } from '@/components/common/TickBox';
import { Words } from '@/components/common/Words';
import type { EnergyLevel } from '@/data/model';
import type { Suggestion } from '@/logic/suggestions';
import { badgeWords, reasonFor } from '@/logic/suggestionWords';
import type { WeatherCause } from '@/logic/weather';
import { joined, shortMinutes, spokenMinutes } from '@/logic/words';
import { gap } from '@/theme/tokens';
import { WeatherBadge } from './WeatherBadge';

type Props = {
  suggestion: Suggestion;
  level: EnergyLevel;
  /** Null when the weather is unknown. */
  causes: readonly WeatherCause[] | null;
  ticked: boolean;
  onToggle: (id: string) => void;
};

export function SuggestionRow({ suggestion, level, causes, ticked, onToggle }: Props) {
  const { id, emoji, name, description, durationMin, outdoor } = suggestion.activity;
  const reason = reasonFor(suggestion, level);
  const spokenBadge = outdoor && `Outdoors, ${causes?.length ? 'warning: ' : ''}${badgeWords(causes)}`;
  return (
    <Strip ticked={ticked}>
      <StripBody
        role="checkbox"
        checked={ticked}
        label={joined([name, spokenMinutes(durationMin), spokenBadge, reason, description], '. ')}
        onPress={() => onToggle(id)}
        style={styles.row}
      >
        <Flow style={styles.marks}>
          <TickBox ticked={ticked} />
          <Emoji>{emoji}</Emoji>
        </Flow>
        <StripWords>
          <Flow spread style={styles.title}>
            <Words variant="row">{name}</Words>
            {durationMin !== null && (
              <Words variant="tag" tone="soft">
                {shortMinutes(durationMin)}
              </Words>
            )}
          </Flow>
          {description !== '' && (
            <Words variant="small" tone="soft">
              {description}
            </Words>
          )}
          <Words variant="tag" tone="accent">
            {reason}
          </Words>
          {/* Always there on an outdoor row, so that a late forecast does not change the row's height. */}
          {outdoor && <WeatherBadge causes={causes} />}
        </StripWords>
      </StripBody>
    </Strip>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: gap.sm },
  marks: { flexWrap: 'nowrap' },
  title: { rowGap: 0 },
});
