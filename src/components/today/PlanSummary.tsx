import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Day, ScheduleItem } from '@/data/model';
import { useActivity } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { useDayItems } from '@/hooks/useSchedule';
import { dayProgress, timeSpan } from '@/logic/schedule';
import { joined } from '@/logic/words';
import { textStyles } from '@/theme/tokens';

/** The next thing to do is larger, and has its description. */
function NextItem({ item, first }: { item: ScheduleItem; first: boolean }) {
  const description = useActivity(item.activityId)?.description;
  const steps = first && description;
  return (
    <ListItem
      title={item.nameSnapshot}
      titleStyle={first && textStyles.section}
      label={joined([item.nameSnapshot, timeSpan(item), steps])}
      left={<Emoji size={first ? 40 : undefined}>{item.emojiSnapshot}</Emoji>}
      right={<Icon name="chevron-forward" color="accent" />}
      onPress={useNavigate().todaysPlan}
    >
      <AppText variant={first ? 'tag' : 'small'} color="secondary">
        {timeSpan(item)}
      </AppText>
      {steps ? <AppText>{steps}</AppText> : null}
    </ListItem>
  );
}

type Props = { today: Day };

export function PlanSummary({ today }: Props) {
  const navigate = useNavigate();
  const items = useDayItems(today);
  const { total, done, skipped, next } = dayProgress(items);
  return (
    <Column>
      <Row spread>
        <Heading>Your plan</Heading>
        {total > 0 && (
          <Row>
            {skipped > 0 && <AppText color="secondary">{`${skipped} skipped`}</AppText>}
            <AppText variant="section" color="accent">{`${done}/${total}`}</AppText>
          </Row>
        )}
      </Row>
      {total > 0 && <ProgressBar label={`${done} of ${total} done`} value={done} max={total} />}
      {next.map((item, index) => (
        <NextItem key={index} item={item} first={index === 0} />
      ))}
      {next.length === 0 && (
        <AppText color="secondary">{total > 0 ? 'Nothing left to do today.' : 'Nothing planned yet.'}</AppText>
      )}
      <Button variant="outline" onPress={navigate.todaysPlan}>
        See the whole day
      </Button>
    </Column>
  );
}
