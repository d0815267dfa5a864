import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import type { EnergyLevel } from '@/data/model';
import type { Suggestion } from '@/logic/suggestions';
import { capLine, points, scoreLines } from '@/logic/suggestionWords';
import type { WeatherCause } from '@/logic/weather';

type Props = { list: readonly Suggestion[]; level: EnergyLevel; causes: readonly WeatherCause[] };

export function ScoreDetails({ list, level, causes }: Props) {
  return (
    <Collapsible title="How this list was chosen">
      <Card>
        <AppText>{capLine(level)}</AppText>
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
