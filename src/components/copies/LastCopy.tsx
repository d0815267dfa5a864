import { AppText } from '@/components/ui/AppText';
import { useLocalTime } from '@/hooks/useClock';
import { useLastCopyAt } from '@/hooks/useCopies';
import { dateAndTime } from '@/logic/days';

export function LastCopy() {
  const at = useLastCopyAt();
  const localTime = useLocalTime();
  return (
    <AppText variant="strong">
      {at ? `Last copy made ${dateAndTime(localTime(Date.parse(at)))}` : 'No copy made yet'}
    </AppText>
  );
}
