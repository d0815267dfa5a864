import { StyleSheet } from 'react-native';

import { Emoji } from '@/components/common/Emoji';
import { Glyph } from '@/components/common/Glyph';
import { Strip, StripBody, StripWords } from '@/components/common/Strip';
import { Words } from '@/components/common/Words';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useSetting } from '@/hooks/useSettings';
import { useForecast, useWeatherAccess } from '@/hooks/useWeather';
import { describeSky, outdoorVerdict, temperature, updatedLine } from '@/logic/weatherWords';
import { joined } from '@/logic/words';
import { corner, extent, gap } from '@/theme/tokens';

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
  const go = useGo();

  const sky = forecast && describeSky(forecast.current.symbol);
  const { headline, note } = forecast
    ? { headline: `${temperature(forecast.current.tempC, unit)}, ${sky?.label}`, note: updatedLine(forecast, today) }
    : WITHOUT_FORECAST[status];
  const verdict = forecast && !compact && outdoorVerdict(conditions);

  function onPress() {
    if (status === 'unasked') ask();
    else if (status === 'off') go.settings();
    else refresh();
    if (forecast) go.weather();
  }

  return (
    <Strip style={styles.bubble}>
      {/* Every state has room for a forecast's three lines, so that one arriving seldom moves what is below. */}
      <StripBody label={joined([headline, verdict, note], '. ')} onPress={onPress} style={!compact && styles.full}>
        {sky ? (
          <Emoji size={compact ? 24 : 36}>{sky.emoji}</Emoji>
        ) : (
          <Glyph name="partly-sunny-outline" size={36} tone="accent" />
        )}
        <StripWords>
          <Words variant={compact ? 'strong' : 'row'}>{headline}</Words>
          {verdict && <Words variant="tag">{verdict}</Words>}
          {note && (
            <Words variant="small" tone="soft">
              {note}
            </Words>
          )}
        </StripWords>
        <Glyph name="chevron-forward" tone="accent" />
      </StripBody>
    </Strip>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: corner.card },
  full: { minHeight: extent.weatherCard, gap: gap.md },
});
