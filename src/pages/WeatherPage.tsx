import { Page } from '@/components/layout/Page';
import { ForecastCredit } from '@/components/weather/ForecastCredit';
import { ForecastDetail } from '@/components/weather/ForecastDetail';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { useForecast, useForecastAhead } from '@/hooks/useWeather';

export function WeatherPage() {
  const { forecast, conditions } = useForecast();
  useForecastAhead();
  return (
    <Page back title="Weather">
      {forecast ? <ForecastDetail forecast={forecast} conditions={conditions} /> : <WeatherCard />}
      <ForecastCredit />
    </Page>
  );
}
