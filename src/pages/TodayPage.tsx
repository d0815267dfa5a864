import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { CheckInPrompt } from '@/components/today/CheckInPrompt';
import { PlanGlance } from '@/components/today/PlanGlance';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useForecastAhead } from '@/hooks/useWeather';
import { longDay } from '@/logic/days';

export function TodayPage() {
  const today = useToday();
  const go = useGo();
  useForecastAhead();
  return (
    <Page
      title="Today"
      subtitle={longDay(today)}
      actions={
        <Pill kind="header" icon="settings-outline" onPress={go.settings}>
          Settings
        </Pill>
      }
    >
      <WeatherCard />
      <CheckInPrompt today={today} />
      <PlanGlance today={today} />
    </Page>
  );
}
