import { useState } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { ListPage } from '@/components/layout/ListPage';
import { ActivityMenu } from '@/components/library/ActivityMenu';
import { ActivityRow } from '@/components/library/ActivityRow';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibraryFilters } from '@/components/library/LibraryFilters';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Heading } from '@/components/ui/Heading';
import type { Activity } from '@/data/model';
import { useActivities } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { filterLibrary, isFiltering, NO_FILTER } from '@/logic/library';
import { layoutStyles } from '@/theme/tokens';

export function LibraryPage() {
  const activities = useActivities();
  const navigate = useNavigate();
  const [filter, setFilter] = useState(NO_FILTER);
  const [optionsFor, setOptionsFor] = useState<Activity | null>(null);
  const found = filterLibrary(activities, filter);
  const firstArchived = found.find(({ archived }) => archived);
  const canReorder = !isFiltering(filter);
  const empty = activities.length === 0;

  return (
    <View style={layoutStyles.fill}>
      <ListPage
        title="Library"
        actions={
          activities.length > 1 && (
            <Button variant="header" icon="swap-vertical" disabled={!canReorder} onPress={navigate.reorderLibrary}>
              Reorder
            </Button>
          )
        }
        data={found}
        screenful={7}
        dataKey={filter}
        renderItem={({ item: activity }) => (
          <Column>
            {activity === firstArchived && <Heading>Archived</Heading>}
            <ActivityRow activity={activity} onOptions={setOptionsFor} />
          </Column>
        )}
      >
        {empty ? <EmptyLibrary /> : <LibraryFilters filter={filter} found={found.length} onChange={setFilter} />}
        {!empty && found.length === 0 && (
          <EmptyState title="No activities match">
            <Button onPress={() => setFilter(NO_FILTER)}>Show all</Button>
          </EmptyState>
        )}
      </ListPage>
      {!empty && <FloatingButton label="Add activity" icon="add" onPress={() => navigate.newActivity()} />}
      {optionsFor && <ActivityMenu activity={optionsFor} canReorder={canReorder} onClose={() => setOptionsFor(null)} />}
    </View>
  );
}
