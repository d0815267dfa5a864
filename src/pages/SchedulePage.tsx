import { useLocalSearchParams, useRouter } from 'expo-router';

import { NOT_A_DATE, NotFound } from '@/components/layout/NotFound';
import { Page } from '@/components/layout/Page';
import { Row } from '@/components/layout/Row';
import { DaySwitcher } from '@/components/schedule/DaySwitcher';
import { ShareButton } from '@/components/schedule/ShareButton';
import { Timeline } from '@/components/schedule/Timeline';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Day } from '@/data/model';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { useNavigate } from '@/hooks/useNavigate';
import { useDayItems, useScheduleDay } from '@/hooks/useSchedule';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { dayTitle, isDay } from '@/logic/days';
import { reorderableGroups } from '@/logic/schedule';

type Props = { day: Day; today: Day; onDay: (day: Day) => void };

function DaySchedule({ day, today, onDay }: Props) {
  const items = useDayItems(day);
  const navigate = useNavigate();
  const subtitle = dayTitle(day, today);
  useAnnounceChanges(subtitle);
  const add = (
    <Button icon="add" onPress={() => navigate.addToDay(day)}>
      Add
    </Button>
  );
  return (
    <Page title="Schedule" subtitle={subtitle} actions={<ShareButton day={day} disabled={items.length === 0} />}>
      <Row>
        <DaySwitcher day={day} today={today} onChange={onDay} />
        {items.length > 0 && add}
      </Row>
      {items.length > 0 ? (
        <Timeline key={day} items={items} inFuture={day > today} />
      ) : (
        <EmptyState
          illustrated
          title="Nothing planned"
          detail="Add something from your Library, or check in for ideas for today."
        >
          {add}
          <Button variant="outline" onPress={() => navigate.checkIn()}>
            Check in
          </Button>
        </EmptyState>
      )}
      {reorderableGroups(items).length > 0 && (
        <Button variant="text" icon="swap-vertical" onPress={() => navigate.reorderDay(day)}>
          Reorder
        </Button>
      )}
    </Page>
  );
}

export function SchedulePage() {
  const { day, today, showDay } = useScheduleDay();
  const { date } = useLocalSearchParams();
  const router = useRouter();

  // A link's date is taken out of the address at once, or it would still be showing tomorrow.
  function follow(linked: Day) {
    showDay(linked);
    router.setParams({ date: undefined });
  }
  useWhileFocused(() => {
    if (isDay(date)) follow(date);
  }, date);

  if (date === undefined || isDay(date)) return <DaySchedule day={date ?? day} today={today} onDay={showDay} />;
  return <NotFound reason={NOT_A_DATE} way={{ label: "Show today's plan", onPress: () => follow(today) }} />;
}
