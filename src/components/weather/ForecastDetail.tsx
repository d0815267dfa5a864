import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Emoji } from '@/components/common/Emoji';
import { Flow } from '@/components/common/Flow';
import { Heading } from '@/components/common/Heading';
import { Tag } from '@/components/common/Tag';
import { Words } from '@/components/common/Words';
import type { Conditions, WeatherCache } from '@/data/model';
import { useToday } from '@/hooks/useClock';
import { useSetting } from '@/hooks/useSettings';
import { timeOf } from '@/logic/days';
import { weatherCauses } from '@/logic/weather';
import { describeSky, outdoorVerdict, temperature, updatedLine } from '@/logic/weatherWords';
import { extent } from '@/theme/tokens';

type Props = { forecast: WeatherCache; conditions: Conditions | null };

export function ForecastDetail({ forecast, conditions }: Props) {
  const unit = useSetting('unit');
  const today = useToday();
  const sky = describeSky(forecast.current.symbol);
  const { tempC, windMs, precipNextHourMm } = conditions ?? forecast.current;
  const friendly = conditions !== null && weatherCauses(conditions).length === 0;
  return (
    <>
      <Card fill="invitation">
        <Flow>
          <Emoji size={48}>{sky.emoji}</Emoji>
          <Words variant="title">{temperature(tempC, unit)}</Words>
          <Words variant="row">{sky.label}</Words>
        </Flow>
        <Tag icon={friendly ? 'checkmark-circle' : 'warning'} warning={!friendly}>
          {outdoorVerdict(conditions)}
        </Tag>
        <Words>{`Wind: ${windMs} m/s`}</Words>
        <Words>{`Rain in the next hour: ${precipNextHourMm} mm`}</Words>
        <Words variant="small" tone="soft">
          {updatedLine(forecast, today)}
        </Words>
      </Card>
      <Heading>Hour by hour</Heading>
      <Card>
        {forecast.hourly.map((hour) => {
          const { emoji, label } = describeSky(hour.symbol);
          return (
            <Flow key={hour.time} accessible style={styles.hour}>
              <Words variant="strong">{timeOf(Date.parse(hour.time))}</Words>
              <Emoji size={20}>{emoji}</Emoji>
              <Words variant="strong">{temperature(hour.tempC, unit)}</Words>
              <Words variant="small" style={styles.sky}>
                {label}
              </Words>
              <Words variant="small" tone="soft">{`${hour.precipMm} mm`}</Words>
            </Flow>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hour: { rowGap: 0 },
  sky: { flexGrow: 1, flexBasis: extent.oneWord },
});
