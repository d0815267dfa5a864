import { Invitation } from '@/components/common/Invitation';
import { Pill } from '@/components/common/Pill';
import { StartersButton } from '@/components/library/StartersButton';
import type { Activity, EnergyLevel } from '@/data/model';
import { useGo } from '@/hooks/useGo';
import { missingStarters } from '@/logic/library';
import { noSuggestionsLine } from '@/logic/suggestionWords';

type Props = { activities: readonly Activity[]; level: EnergyLevel };

export function NoSuggestions({ activities, level }: Props) {
  const go = useGo();
  const startersWouldHelp = missingStarters(activities).some(({ energyLevels }) => energyLevels.includes(level));
  return (
    <Invitation title={noSuggestionsLine(activities, level)} detail="Your check-in is saved.">
      <Pill onPress={() => go.newActivity(level)}>Add activity</Pill>
      {startersWouldHelp && <StartersButton />}
    </Invitation>
  );
}
