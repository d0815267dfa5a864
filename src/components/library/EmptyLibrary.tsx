import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNavigate } from '@/hooks/useNavigate';
import { StartersButton } from './StartersButton';

export function EmptyLibrary() {
  const navigate = useNavigate();
  return (
    <EmptyState
      illustrated
      title="No activities yet"
      detail="Add things you like or need to do. Suggestions come from these."
    >
      <Button onPress={() => navigate.newActivity()}>Add activity</Button>
      <StartersButton />
    </EmptyState>
  );
}
