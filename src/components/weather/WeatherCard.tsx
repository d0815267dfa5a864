import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { useLocalTime, useToday } from '@/hooks/useClock';
import { useNavigate } from '@/hooks/useNavigate';
import { useSetting } from '@/hooks/useSettings';
import { useForecast, useForecastStatus, useOutlook } from '@/hooks/useWeather';
import { describeSky } from '@/logic/sky';
import { outdoorVerdict, outlookNotes, temperature, updatedLine } from '@/logic/weatherWords';
import { joined } from '@/logic/words';
import { layoutStyles } from '@/theme/tokens';
import { ForecastStatusCard } from './ForecastStatusCard';

export function WeatherCard() {
  const forecast = useForecast();
  const outlook = useOutlook();
  const { refresh } = useForecastStatus();
  const unit = useSetting('unit');
  const today = useToday();
  const localTime = useLocalTime();
  const navigate = useNavigate();
  if (!forecast) return <ForecastStatusCard />;

  const { tempC, symbol } = outlook?.conditions ?? forecast.current;
  const sky = describeSky(symbol);
  const title = `${temperature(tempC, unit)}, ${sky.label}`;
  const verdict = outdoorVerdict(outlook);
  const notes = outlook ? outlookNotes(outlook) : '';
  const updated = updatedLine(forecast, today, localTime);

  function onPress() {
    refresh();
    navigate.weather();
  }

  return (
    <ListItem
      title={title}
      label={joined([title, verdict, notes, updated], '. ')}
      left={<Emoji size={36}>{sky.emoji}</Emoji>}
      right={<Icon name="chevron-forward" color="accent" />}
      onPress={onPress}
      style={layoutStyles.weatherCard}
    >
      <AppText variant="tag">{verdict}</AppText>
      {notes !== '' && (
        <AppText variant="tag" color={outlook?.storm ? 'error' : 'secondary'}>
          {notes}
        </AppText>
      )}
      <AppText variant="small" color="secondary">
        {updated}
      </AppText>
    </ListItem>
  );
}
