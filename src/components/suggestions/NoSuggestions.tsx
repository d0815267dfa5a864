import { StartersButton } from '@/components/library/StartersButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Activity, EnergyLevel } from '@/data/model';
import { useNavigate } from '@/hooks/useNavigate';
import { missingStarters } from '@/logic/starters';
import { noSuggestionsLine } from '@/logic/suggestionWords';

type Props = { activities: readonly Activity[]; level: EnergyLevel };

export function NoSuggestions({ activities, level }: Props) {
  const navigate = useNavigate();
  const startersWouldHelp = missingStarters(activities).some(({ energyLevels }) => energyLevels.includes(level));
  return (
    <EmptyState title={noSuggestionsLine(activities, level)} detail="Your check-in is saved.">
      <Button onPress={() => navigate.newActivity({ level })}>Add activity</Button>
      {startersWouldHelp && <StartersButton />}
    </EmptyState>
  );
}
