import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StartersButton } from './StartersButton';

type Props = { onAdd: () => void };

export function EmptyLibrary({ onAdd }: Props) {
  return (
    <EmptyState
      illustrated
      title="No activities yet"
      detail="Add things you like or need to do. Suggestions come from these."
    >
      <Button onPress={onAdd}>Add activity</Button>
      <StartersButton />
    </EmptyState>
  );
}
