import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Emoji } from '@/components/ui/Emoji';
import { Heading } from '@/components/ui/Heading';
import type { Conditions, WeatherCache } from '@/data/model';
import { useToday } from '@/hooks/useClock';
import { useSetting } from '@/hooks/useSettings';
import { timeOf } from '@/logic/days';
import { weatherCauses } from '@/logic/weather';
import { describeSky, outdoorVerdict, temperature, updatedLine } from '@/logic/weatherWords';
import { sizes } from '@/theme/tokens';

type Props = { forecast: WeatherCache; conditions: Conditions | null };

export function ForecastDetail({ forecast, conditions }: Props) {
  const unit = useSetting('unit');
  const today = useToday();
  const sky = describeSky(forecast.current.symbol);
  const { tempC, windMs, precipNextHourMm } = conditions ?? forecast.current;
  const friendly = conditions !== null && weatherCauses(conditions).length === 0;
  return (
    <>
      <Card fill="callout">
        <Row>
          <Emoji size={48}>{sky.emoji}</Emoji>
          <AppText variant="title">{temperature(tempC, unit)}</AppText>
          <AppText variant="row">{sky.label}</AppText>
        </Row>
        <Badge icon={friendly ? 'checkmark-circle' : 'warning'} warning={!friendly}>
          {outdoorVerdict(conditions)}
        </Badge>
        <AppText>{`Wind: ${windMs} m/s`}</AppText>
        <AppText>{`Rain in the next hour: ${precipNextHourMm} mm`}</AppText>
        <AppText variant="small" color="secondary">
          {updatedLine(forecast, today)}
        </AppText>
      </Card>
      <Heading>Hour by hour</Heading>
      <Card>
        {forecast.hourly.map((hour) => {
          const { emoji, label } = describeSky(hour.symbol);
          return (
            <Row key={hour.time} accessible style={styles.hour}>
              <AppText variant="strong">{timeOf(Date.parse(hour.time))}</AppText>
              <Emoji size={20}>{emoji}</Emoji>
              <AppText variant="strong">{temperature(hour.tempC, unit)}</AppText>
              <AppText variant="small" style={styles.sky}>
                {label}
              </AppText>
              <AppText variant="small" color="secondary">{`${hour.precipMm} mm`}</AppText>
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
