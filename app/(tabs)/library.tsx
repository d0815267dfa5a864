export { LibraryPage as default } from '@/pages/LibraryPage';
