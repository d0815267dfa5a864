import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { badgeWords } from '@/logic/suggestionWords';
import type { WeatherCause } from '@/logic/weather';

/** `causes` is null when the weather is unknown. */
type Props = { causes: readonly WeatherCause[] | null };

const CAUSE_ICONS: Record<WeatherCause, IconName> = { rain: 'rainy', cold: 'snow', heat: 'thermometer', wind: 'flag' };

/** It keeps its height when a late forecast takes fewer lines of large text, so the rows below stay put. */
export function WeatherBadge({ causes }: Props) {
  const [minHeight, setMinHeight] = useState(0);
  const cause = causes?.[0];
  return (
    <View onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)} style={{ minHeight }}>
      <Badge icon={cause ? CAUSE_ICONS[cause] : causes ? 'leaf' : 'help-circle'} warning={cause !== undefined}>
        {badgeWords(causes)}
      </Badge>
    </View>
  );
}
