import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CheckboxIcon } from '@/components/ui/CheckboxIcon';
import { Emoji } from '@/components/ui/Emoji';
import { ListItemButton, ListItemFrame, ListItemText } from '@/components/ui/ListItemFrame';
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
    <ListItemFrame ticked={ticked}>
      <ListItemButton
        role="checkbox"
        checked={ticked}
        label={joined([name, spokenMinutes(durationMin), spokenBadge, reason, description], '. ')}
        onPress={() => onToggle(id)}
        style={styles.row}
      >
        <Row style={styles.marks}>
          <CheckboxIcon ticked={ticked} />
          <Emoji>{emoji}</Emoji>
        </Row>
        <ListItemText>
          <Row spread style={styles.title}>
            <AppText variant="row">{name}</AppText>
            {durationMin !== null && (
              <AppText variant="tag" color="secondary">
                {shortMinutes(durationMin)}
              </AppText>
            )}
          </Row>
          {description !== '' && (
            <AppText variant="small" color="secondary">
              {description}
            </AppText>
          )}
          <AppText variant="tag" color="accent">
            {reason}
          </AppText>
          {/* Always there on an outdoor row, so that a late forecast does not change the row's height. */}
          {outdoor && <WeatherBadge causes={causes} />}
        </ListItemText>
      </ListItemButton>
    </ListItemFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: gap.sm },
  marks: { flexWrap: 'nowrap' },
  title: { rowGap: 0 },
});
