import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Emoji } from '@/components/ui/Emoji';
import { Heading } from '@/components/ui/Heading';
import type { WeatherCache } from '@/data/model';
import { useLocalTime } from '@/hooks/useClock';
import { useSetting } from '@/hooks/useSettings';
import { useHoursAhead } from '@/hooks/useWeather';
import { startOfHour } from '@/logic/forecast';
import { describeSky } from '@/logic/sky';
import { rainfall, temperature } from '@/logic/weatherWords';
import { sizes } from '@/theme/tokens';

type Props = { forecast: WeatherCache };

export function HourlyList({ forecast }: Props) {
  const unit = useSetting('unit');
  const localTime = useLocalTime();
  const hours = useHoursAhead(forecast);
  if (hours.length === 0) return null;
  return (
    <>
      <Heading>Hour by hour</Heading>
      <Card>
        {hours.map((hour) => {
          const { emoji, label } = describeSky(hour.symbol);
          return (
            <Row key={hour.time} accessible style={styles.hour}>
              <AppText variant="strong">{localTime(startOfHour(hour)).time}</AppText>
              <Emoji size={20}>{emoji}</Emoji>
              <AppText variant="strong">{temperature(hour.tempC, unit)}</AppText>
              <AppText variant="small" style={styles.sky}>
                {label}
              </AppText>
              <AppText variant="small" color="secondary">
                {rainfall(hour.precipMm, unit)}
              </AppText>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hour: { rowGap: 0 },
  sky: { flexGrow: 1, flexBasis: sizes.oneWord },
});
