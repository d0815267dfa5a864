export { EditActivityPage as default } from '@/pages/EditActivityPage';
