export { FirstTabPage as default } from '@/pages/FirstTabPage';
