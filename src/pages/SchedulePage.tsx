import { useLocalSearchParams } from 'expo-router';

import { DeadEnd, NOT_A_DATE } from '@/components/common/DeadEnd';
import { Flow } from '@/components/common/Flow';
import { Invitation } from '@/components/common/Invitation';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { DaySwitcher } from '@/components/schedule/DaySwitcher';
import { ShareButton } from '@/components/schedule/ShareButton';
import { Timeline } from '@/components/schedule/Timeline';
import type { Day } from '@/data/model';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useDayItems } from '@/hooks/useSchedule';
import { dayTitle, isDay } from '@/logic/days';
import { reorderableGroups } from '@/logic/schedule';

type Props = { day: Day; today: Day; onDay: (day: Day) => void };

function DaySchedule({ day, today, onDay }: Props) {
  const items = useDayItems(day);
  const go = useGo();
  const subtitle = dayTitle(day, today);
  useAnnounceChanges(subtitle);
  const add = (
    <Pill icon="add" onPress={() => go.addToDay(day)}>
      Add
    </Pill>
  );
  return (
    <Page title="Schedule" subtitle={subtitle} actions={<ShareButton day={day} disabled={items.length === 0} />}>
      <Flow>
        <DaySwitcher day={day} today={today} onChange={onDay} />
        {items.length > 0 && add}
      </Flow>
      {items.length > 0 ? (
        <Timeline key={day} items={items} inFuture={day > today} />
      ) : (
        <Invitation
          illustrated
          title="Nothing planned"
          detail="Add something from your Library, or check in for ideas for today."
        >
          {add}
          <Pill kind="outline" onPress={() => go.checkIn()}>
            Check in
          </Pill>
        </Invitation>
      )}
      {reorderableGroups(items).length > 0 && (
        <Pill kind="plain" icon="swap-vertical" onPress={() => go.reorderDay(day)}>
          Reorder
        </Pill>
      )}
    </Page>
  );
}

export function SchedulePage() {
  const today = useToday();
  const { date = today } = useLocalSearchParams();
  const { showDay } = useGo();
  if (isDay(date)) return <DaySchedule day={date} today={today} onDay={showDay} />;
  return <DeadEnd reason={NOT_A_DATE} way={{ label: "Show today's plan", onPress: () => showDay(today) }} />;
}
