import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Emoji } from '@/components/ui/Emoji';
import type { WeatherCache } from '@/data/model';
import { useLocalTime, useToday } from '@/hooks/useClock';
import { useSetting } from '@/hooks/useSettings';
import type { Outlook } from '@/logic/outlook';
import { describeSky } from '@/logic/sky';
import { outdoorVerdict, outlookNotes, rainfall, temperature, updatedLine, windSpeed } from '@/logic/weatherWords';
import { capitalized } from '@/logic/words';

type Props = { forecast: WeatherCache; outlook: Outlook | null };

export function ForecastDetail({ forecast, outlook }: Props) {
  const unit = useSetting('unit');
  const updated = updatedLine(forecast, useToday(), useLocalTime());
  const { tempC, windMs, symbol, precipNextHourMm } = outlook?.conditions ?? forecast.current;
  const sky = describeSky(symbol);
  const friendly = outlook?.causes.length === 0;
  const notes = outlook ? outlookNotes(outlook) : '';
  return (
    <Card fill="callout">
      <Row>
        <Emoji size={48}>{sky.emoji}</Emoji>
        <AppText variant="title">{temperature(tempC, unit)}</AppText>
        <AppText variant="row">{sky.label}</AppText>
      </Row>
      <Badge icon={friendly ? 'checkmark-circle' : 'warning'} warning={!friendly}>
        {outdoorVerdict(outlook)}
      </Badge>
      {notes !== '' && (
        <Badge icon={outlook?.storm ? 'thunderstorm' : 'time'} warning={Boolean(outlook?.storm)}>
          {notes}
        </Badge>
      )}
      <AppText>{`Wind: ${windSpeed(windMs, unit)}`}</AppText>
      {outlook && (
        <AppText>{`${capitalized(outlook.falling ?? 'rain')} in the next hour: ${rainfall(precipNextHourMm, unit)}`}</AppText>
      )}
      <AppText variant="small" color="secondary">
        {updated}
      </AppText>
    </Card>
  );
}
