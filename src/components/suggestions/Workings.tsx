import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Folded } from '@/components/common/Folded';
import { Words } from '@/components/common/Words';
import type { EnergyLevel } from '@/data/model';
import type { Suggestion } from '@/logic/suggestions';
import { capLine, points, scoreLines } from '@/logic/suggestionWords';
import type { WeatherCause } from '@/logic/weather';

type Props = { list: readonly Suggestion[]; level: EnergyLevel; causes: readonly WeatherCause[] };

export function Workings({ list, level, causes }: Props) {
  return (
    <Folded title="How this list was chosen">
      <Card>
        <Words>{capLine(level)}</Words>
        {list.map((suggestion) => (
          <View key={suggestion.activity.id} accessible>
            <Words variant="strong">{`${suggestion.activity.name}: score ${points(suggestion.score)}`}</Words>
            {scoreLines(suggestion, causes).map((line) => (
              <Words key={line} tone="soft">
                {line}
              </Words>
            ))}
          </View>
        ))}
      </Card>
    </Folded>
  );
}
