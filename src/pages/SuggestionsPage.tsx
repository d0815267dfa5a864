import { CheckInFlow } from '@/components/suggestions/CheckInFlow';

export function SuggestionsPage() {
  return <CheckInFlow startOnList />;
}
