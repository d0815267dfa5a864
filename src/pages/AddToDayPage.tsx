import { useState } from 'react';

import { ListPage } from '@/components/layout/ListPage';
import { ActivitySearch } from '@/components/library/ActivitySearch';
import { ActivitySummary } from '@/components/library/ActivitySummary';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { forLinkedDay } from '@/components/schedule/forLinkedDay';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { useActiveActivities, useActivities } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { longDay } from '@/logic/days';
import { searchActivities } from '@/logic/search';

export const AddToDayPage = forLinkedDay(function AddToDay({ day }) {
  const activities = useActiveActivities();
  const libraryEmpty = useActivities().length === 0;
  const [query, setQuery] = useState('');
  const found = searchActivities(activities, query);
  const navigate = useNavigate();
  return (
    <ListPage
      back
      title="Add to the plan"
      subtitle={longDay(day)}
      data={found}
      screenful={7}
      dataKey={query}
      renderItem={({ item: activity }) => (
        <ListItemFrame>
          <ActivitySummary activity={activity} onPress={() => navigate.newItem(day, activity.id)} />
        </ListItemFrame>
      )}
    >
      {libraryEmpty && <EmptyLibrary />}
      {!libraryEmpty && activities.length === 0 && (
        <EmptyState title="Your activities are all archived" detail="Restore one in the Library, or add a new one.">
          <Button onPress={navigate.library}>Go to Library</Button>
        </EmptyState>
      )}
      {activities.length > 0 && <ActivitySearch query={query} found={found.length} onChange={setQuery} />}
      {activities.length > 0 && found.length === 0 && <AppText>No activities match. Try other words.</AppText>}
    </ListPage>
  );
});
