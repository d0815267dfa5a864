import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { ListItemButton, ListItemFrame, ListItemText } from '@/components/ui/ListItemFrame';
import { useToday } from '@/hooks/useClock';
import { useNavigate } from '@/hooks/useNavigate';
import { useSetting } from '@/hooks/useSettings';
import { useForecast, useWeatherAccess } from '@/hooks/useWeather';
import { describeSky, outdoorVerdict, temperature, updatedLine } from '@/logic/weatherWords';
import { joined } from '@/logic/words';
import { borderRadius, gap, scaledSize } from '@/theme/tokens';

type Props = { compact?: boolean };

const WITHOUT_FORECAST = {
  unasked: { headline: 'Tap to see the weather', note: 'Uses your rough location, only for this.' },
  off: { headline: 'Weather off — enable in Settings', note: undefined },
  loading: { headline: 'Getting the weather…', note: 'You can carry on.' },
  unavailable: { headline: 'Weather unavailable offline.', note: 'Tap to try again.' },
};

export function WeatherCard({ compact }: Props) {
  const { forecast, conditions } = useForecast();
  const { status, ask, refresh } = useWeatherAccess();
  const unit = useSetting('unit');
  const today = useToday();
  const navigate = useNavigate();

  const sky = forecast && describeSky(forecast.current.symbol);
  const { headline, note } = forecast
    ? { headline: `${temperature(forecast.current.tempC, unit)}, ${sky?.label}`, note: updatedLine(forecast, today) }
    : WITHOUT_FORECAST[status];
  const verdict = forecast && !compact && outdoorVerdict(conditions);

  function onPress() {
    if (status === 'unasked') ask();
    else if (status === 'off') navigate.settings();
    else refresh();
    if (forecast) navigate.weather();
  }

  return (
    <ListItemFrame style={styles.bubble}>
      {/* Every state has room for a forecast's three lines, so that one arriving seldom moves what is below. */}
      <ListItemButton label={joined([headline, verdict, note], '. ')} onPress={onPress} style={!compact && styles.full}>
        {sky ? (
          <Emoji size={compact ? 24 : 36}>{sky.emoji}</Emoji>
        ) : (
          <Icon name="partly-sunny-outline" size={36} color="accent" />
        )}
        <ListItemText>
          <AppText variant={compact ? 'strong' : 'row'}>{headline}</AppText>
          {verdict && <AppText variant="tag">{verdict}</AppText>}
          {note && (
            <AppText variant="small" color="secondary">
              {note}
            </AppText>
          )}
        </ListItemText>
        <Icon name="chevron-forward" color="accent" />
      </ListItemButton>
    </ListItemFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: borderRadius.card },
  full: { minHeight: scaledSize(76), gap: gap.md },
});
