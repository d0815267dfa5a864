export { SchedulePage as default } from '@/pages/SchedulePage';
