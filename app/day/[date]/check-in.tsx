export { EditCheckInPage as default } from '@/pages/EditCheckInPage';
