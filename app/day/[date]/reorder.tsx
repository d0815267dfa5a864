export { ReorderDayPage as default } from '@/pages/ReorderDayPage';
