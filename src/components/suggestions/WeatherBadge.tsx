import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { useForecastStatus } from '@/hooks/useWeather';
import type { OutdoorBadge } from '@/logic/weatherWords';
import { sizes } from '@/theme/tokens';

type Props = { badge: OutdoorBadge };

const ICONS: Record<OutdoorBadge['topic'], IconName> = {
  rain: 'rainy',
  sleet: 'rainy',
  snow: 'snow',
  cold: 'snow',
  heat: 'thermometer',
  wind: 'flag',
  storm: 'thunderstorm',
  dark: 'moon',
  dry: 'leaf',
  unknown: 'help-circle',
};

/** A late forecast must not move the rows below, so the badge never gets lower, and while it waits it has room for two lines. */
export function WeatherBadge({ badge }: Props) {
  const waiting = useForecastStatus().status === 'loading' && badge.topic === 'unknown';
  const [minHeight, setMinHeight] = useState(waiting ? sizes.twoLineBadge : 0);
  return (
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setMinHeight(nativeEvent.layout.height)}
      style={{ minHeight }}
    >
      <Badge icon={ICONS[badge.topic]} warning={badge.warning}>
        {badge.words}
      </Badge>
    </View>
  );
}
