import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFound } from '@/components/layout/NotFound';
import { LinkedDay } from '@/components/schedule/LinkedDay';
import { TimingEditor } from '@/components/schedule/TimingEditor';
import type { Day } from '@/data/model';
import { useActivity } from '@/hooks/useLibrary';
import { useDayItems } from '@/hooks/useSchedule';

function ItemTime({ day }: { day: Day }) {
  const params = useLocalSearchParams();
  // Held from the start: new weekdays can take it off this day on the way out.
  const [item] = useState(useDayItems(day).find(({ id }) => id === params.item));
  const activity = useActivity(item?.activityId ?? String(params.activity));
  if (item) return <TimingEditor day={day} item={item} activity={activity} />;
  return activity ? <TimingEditor day={day} activity={activity} /> : <NotFound reason="That item is no longer here" />;
}

export function ItemTimePage() {
  return <LinkedDay page={ItemTime} />;
}
