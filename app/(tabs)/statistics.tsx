export { StatisticsPage as default } from '@/pages/StatisticsPage';
