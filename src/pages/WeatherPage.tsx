import { Page } from '@/components/layout/Page';
import { ForecastCredit } from '@/components/weather/ForecastCredit';
import { ForecastDetail } from '@/components/weather/ForecastDetail';
import { ForecastStatusCard } from '@/components/weather/ForecastStatusCard';
import { HourlyList } from '@/components/weather/HourlyList';
import { useForecast, useOutlook, useRefreshForecast } from '@/hooks/useWeather';

export function WeatherPage() {
  const forecast = useForecast();
  const outlook = useOutlook();
  useRefreshForecast();
  return (
    <Page back title="Weather">
      {forecast && <ForecastDetail forecast={forecast} outlook={outlook} />}
      {!outlook && <ForecastStatusCard />}
      {forecast && <HourlyList forecast={forecast} />}
      <ForecastCredit />
    </Page>
  );
}
