import { Page } from '@/components/layout/Page';
import { CheckInPrompt } from '@/components/today/CheckInPrompt';
import { PlanSummary } from '@/components/today/PlanSummary';
import { Button } from '@/components/ui/Button';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { useToday } from '@/hooks/useClock';
import { useNavigate } from '@/hooks/useNavigate';
import { useRefreshForecast } from '@/hooks/useWeather';
import { longDay } from '@/logic/days';

export function TodayPage() {
  const today = useToday();
  const navigate = useNavigate();
  useRefreshForecast();
  return (
    <Page
      title="Today"
      subtitle={longDay(today)}
      actions={
        <Button variant="header" icon="settings-outline" onPress={navigate.settings}>
          Settings
        </Button>
      }
    >
      <WeatherCard />
      <CheckInPrompt today={today} />
      <PlanSummary today={today} />
    </Page>
  );
}
