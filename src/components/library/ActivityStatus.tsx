import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { useToday } from '@/hooks/useClock';
import { useActivity, useLibraryActions } from '@/hooks/useLibrary';
import { useRepeats } from '@/hooks/useSchedule';
import { repeatLines } from '@/logic/repeatWords';

type Props = { id: string };

/** Says that the activity being edited is archived. Once it is restored the card stays, so that nothing moves. */
export function ArchivedNotice({ id }: Props) {
  const archived = useActivity(id)?.archived;
  const { change } = useLibraryActions();
  const message = archived ? 'This activity is archived.' : 'This activity is restored.';
  useAnnounceChanges(message);
  return (
    <Card fill={archived ? 'warning' : 'panel'}>
      <AppText variant="strong">{message}</AppText>
      <Button disabled={!archived} onPress={() => change(id, { archived: false })}>
        Restore
      </Button>
    </Card>
  );
}

export function ActivityRepeats({ id }: Props) {
  const lines = repeatLines(useRepeats(), id, useToday());
  if (lines.length === 0) return null;
  return (
    <Card>
      <AppText variant="strong">Repeats</AppText>
      {lines.map((line, index) => (
        <AppText key={index}>{line}</AppText>
      ))}
      <AppText variant="small" color="secondary">
        To change or stop one, open its options on the Schedule.
      </AppText>
    </Card>
  );
}
