import { useState } from 'react';

import { Invitation } from '@/components/common/Invitation';
import { ListPage } from '@/components/common/ListPage';
import { Pill } from '@/components/common/Pill';
import { Strip } from '@/components/common/Strip';
import { Words } from '@/components/common/Words';
import { ActivitySearch } from '@/components/library/ActivitySearch';
import { ActivitySummary } from '@/components/library/ActivitySummary';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { forLinkedDay } from '@/components/schedule/forLinkedDay';
import { useGo } from '@/hooks/useGo';
import { useActiveActivities, useActivities } from '@/hooks/useLibrary';
import { longDay } from '@/logic/days';
import { searchActivities } from '@/logic/search';

export const AddToDayPage = forLinkedDay(function AddToDay({ day }) {
  const activities = useActiveActivities();
  const libraryEmpty = useActivities().length === 0;
  const [query, setQuery] = useState('');
  const found = searchActivities(activities, query);
  const go = useGo();
  return (
    <ListPage
      back
      title="Add to the plan"
      subtitle={longDay(day)}
      entries={found}
      foundBy={query}
      renderEntry={(activity) => (
        <Strip>
          <ActivitySummary activity={activity} onPress={() => go.newItem(day, activity.id)} />
        </Strip>
      )}
    >
      {libraryEmpty && <EmptyLibrary />}
      {!libraryEmpty && activities.length === 0 && (
        <Invitation title="Your activities are all archived" detail="Restore one in the Library, or add a new one.">
          <Pill onPress={go.library}>Go to Library</Pill>
        </Invitation>
      )}
      {activities.length > 0 && <ActivitySearch query={query} found={found.length} onChange={setQuery} />}
      {activities.length > 0 && found.length === 0 && <Words>No activities match. Try other words.</Words>}
    </ListPage>
  );
});
