export { SuggestionsPage as default } from '@/pages/SuggestionsPage';
