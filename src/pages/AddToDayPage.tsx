import { useState } from 'react';

import { ListPage } from '@/components/layout/ListPage';
import { ActivityItem } from '@/components/library/ActivityItem';
import { ActivitySearch } from '@/components/library/ActivitySearch';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LinkedDay } from '@/components/schedule/LinkedDay';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LIMITS } from '@/data/limits';
import type { Day } from '@/data/model';
import { useActiveActivities, useActivities } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { longDay } from '@/logic/days';
import { searchActivities } from '@/logic/search';
import { lengthError, oneLine, tidy } from '@/logic/text';
import { layoutStyles } from '@/theme/tokens';

const SCREENFUL = 8;

function AddToDay({ day }: { day: Day }) {
  const activities = useActiveActivities();
  const libraryEmpty = useActivities().length === 0;
  const [query, setQuery] = useState('');
  const found = searchActivities(activities, query);
  const navigate = useNavigate();
  const name = oneLine(tidy(query));
  const makeNew = () => navigate.newActivity({ name, day });
  return (
    <ListPage
      back
      title="Add to the plan"
      subtitle={longDay(day)}
      data={found}
      dataKey={query}
      screenful={SCREENFUL}
      renderItem={({ item }) => (
        <ActivityItem activity={item} onPress={() => navigate.newItem(day, item.id)} style={layoutStyles.listGap} />
      )}
    >
      {libraryEmpty && <EmptyLibrary onAdd={makeNew} />}
      {!libraryEmpty && activities.length === 0 && (
        <EmptyState title="Your activities are all archived" detail="Restore one in the Library, or add a new one.">
          <Button onPress={navigate.library}>Go to Library</Button>
        </EmptyState>
      )}
      {activities.length > 0 && <ActivitySearch query={query} found={found.length} onChange={setQuery} />}
      {!libraryEmpty && (
        <Button variant="outline" icon="add" onPress={makeNew}>
          {name && !lengthError(name, LIMITS.name) ? `New activity: ${name}` : 'New activity'}
        </Button>
      )}
      {activities.length > 0 && found.length === 0 && <AppText>No activities match.</AppText>}
    </ListPage>
  );
}

export function AddToDayPage() {
  return <LinkedDay page={AddToDay} />;
}
