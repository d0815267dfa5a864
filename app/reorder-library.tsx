export { ReorderLibraryPage as default } from '@/pages/ReorderLibraryPage';
