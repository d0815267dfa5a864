export { ItemTimePage as default } from '@/pages/ItemTimePage';
