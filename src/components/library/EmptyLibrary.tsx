import { Invitation } from '@/components/common/Invitation';
import { Pill } from '@/components/common/Pill';
import { useGo } from '@/hooks/useGo';
import { StartersButton } from './StartersButton';

export function EmptyLibrary() {
  const go = useGo();
  return (
    <Invitation
      illustrated
      title="No activities yet"
      detail="Add things you like or need to do. Suggestions come from these."
    >
      <Pill onPress={() => go.newActivity()}>Add activity</Pill>
      <StartersButton />
    </Invitation>
  );
}
