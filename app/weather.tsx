export { WeatherPage as default } from '@/pages/WeatherPage';
