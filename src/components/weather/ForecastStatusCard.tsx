import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { useLocalTime } from '@/hooks/useClock';
import { useNavigate } from '@/hooks/useNavigate';
import { useForecastStatus, type ForecastStatus } from '@/hooks/useWeather';
import { joined } from '@/logic/words';
import { layoutStyles } from '@/theme/tokens';

const MESSAGES: Record<ForecastStatus, { title: string; note?: string }> = {
  unasked: { title: 'Tap to see the weather', note: 'Uses your rough location, only for this.' },
  off: { title: 'Weather off — enable in Settings' },
  loading: { title: 'Getting the weather…', note: 'You can carry on.' },
  offline: { title: 'Weather unavailable offline.', note: 'Tap to try again.' },
  noPosition: { title: 'Your location could not be found', note: 'Check that location is on, then tap to try again.' },
  refused: { title: 'The weather service is busy' },
};

/** Why there is no valid forecast, and what a tap can do about it. */
export function ForecastStatusCard() {
  const { status, waitEnd, ask, refresh } = useForecastStatus();
  const localTime = useLocalTime();
  const navigate = useNavigate();
  const { title } = MESSAGES[status];
  const waiting = status === 'refused' && waitEnd !== null;
  const note = waiting ? `The app will try again after ${localTime(waitEnd).time}.` : MESSAGES[status].note;
  const label = joined([title, note], '. ');
  useAnnounceChanges(label);
  return (
    <ListItem
      title={title}
      label={label}
      left={<Icon name="partly-sunny-outline" size={36} color="accent" />}
      right={!waiting && <Icon name="chevron-forward" color="accent" />}
      locked={waiting}
      onPress={status === 'unasked' ? ask : status === 'off' ? navigate.settings : refresh}
      style={layoutStyles.weatherCard}
    >
      {note && (
        <AppText variant="small" color="secondary">
          {note}
        </AppText>
      )}
    </ListItem>
  );
}
