import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '@/components/layout/NotFound';
import { forLinkedDay } from '@/components/schedule/forLinkedDay';
import { TimingEditor } from '@/components/schedule/TimingEditor';
import { useActivity } from '@/hooks/useLibrary';
import { useDayItems, useScheduleActions } from '@/hooks/useSchedule';

/** Times an item that is on the day, or an activity that is about to be added to it. */
export const ItemTimePage = forLinkedDay(function ItemTime({ day }) {
  const params = useLocalSearchParams();
  const item = useDayItems(day).find(({ id }) => id === params.item);
  const activity = useActivity(String(params.activity));
  const { add, retime } = useScheduleActions();

  if (item) {
    return (
      <TimingEditor
        name={item.nameSnapshot}
        day={day}
        timing={item}
        saveLabel="Save"
        confirmation="Time saved"
        onSave={(timing) => retime(item, timing)}
      />
    );
  }
  if (!activity) return <NotFound reason="That item is no longer here" />;
  return (
    <TimingEditor
      name={activity.name}
      day={day}
      timing={{ startTime: null, durationMin: activity.durationMin }}
      saveLabel="Add to plan"
      confirmation={`${activity.name} added`}
      onSave={(timing) => add(day, activity, timing)}
    />
  );
});
