export { NewActivityPage as default } from '@/pages/NewActivityPage';
