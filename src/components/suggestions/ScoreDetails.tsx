import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import type { EnergyLevel } from '@/data/model';
import type { Suggestion } from '@/logic/suggestions';
import { capLine, points, scoreLines } from '@/logic/suggestionWords';
import type { WeatherCause } from '@/logic/weather';
import { joined } from '@/logic/words';

type Props = { list: readonly Suggestion[]; level: EnergyLevel; causes: readonly WeatherCause[]; swapped: boolean };

export function ScoreDetails({ list, level, causes, swapped }: Props) {
  return (
    <Collapsible title="How this list was chosen">
      <Card>
        <AppText>{joined([capLine(level), swapped && 'What you swapped in stays where you put it.'], ' ')}</AppText>
        {list.map((suggestion) => (
          <View key={suggestion.activity.id} accessible>
            <AppText variant="strong">{`${suggestion.activity.name}: score ${points(suggestion.score)}`}</AppText>
            {scoreLines(suggestion, causes).map((line) => (
              <AppText key={line} color="secondary">
                {line}
              </AppText>
            ))}
          </View>
        ))}
      </Card>
    </Collapsible>
  );
}
