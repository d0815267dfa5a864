export { AddToDayPage as default } from '@/pages/AddToDayPage';
