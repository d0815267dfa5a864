import { useState } from 'react';
import { View } from 'react-native';

import { Pile } from '@/components/common/Flow';
import { Heading } from '@/components/common/Heading';
import { Invitation } from '@/components/common/Invitation';
import { ListPage } from '@/components/common/ListPage';
import { Pill } from '@/components/common/Pill';
import { ActivityOptions } from '@/components/library/ActivityOptions';
import { ActivityRow } from '@/components/library/ActivityRow';
import { AddActivityButton } from '@/components/library/AddActivityButton';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibraryFilters } from '@/components/library/LibraryFilters';
import type { Activity } from '@/data/model';
import { useGo } from '@/hooks/useGo';
import { useActivities } from '@/hooks/useLibrary';
import { filterLibrary, isFiltering, NO_FILTER } from '@/logic/library';
import { frame } from '@/theme/tokens';

export function LibraryPage() {
  const activities = useActivities();
  const go = useGo();
  const [filter, setFilter] = useState(NO_FILTER);
  const [optionsFor, setOptionsFor] = useState<Activity | null>(null);
  const found = filterLibrary(activities, filter);
  const firstArchived = found.find(({ archived }) => archived);
  const canReorder = !isFiltering(filter);
  const empty = activities.length === 0;

  return (
    <View style={frame.fill}>
      <ListPage
        title="Library"
        actions={
          activities.length > 1 && (
            <Pill kind="header" icon="swap-vertical" disabled={!canReorder} onPress={go.reorderLibrary}>
              Reorder
            </Pill>
          )
        }
        entries={found}
        foundBy={filter}
        renderEntry={(activity) => (
          <Pile>
            {activity === firstArchived && <Heading>Archived</Heading>}
            <ActivityRow activity={activity} onOptions={setOptionsFor} />
          </Pile>
        )}
      >
        {empty ? <EmptyLibrary /> : <LibraryFilters filter={filter} found={found.length} onChange={setFilter} />}
        {!empty && found.length === 0 && (
          <Invitation title="No activities match">
            <Pill onPress={() => setFilter(NO_FILTER)}>Show all</Pill>
          </Invitation>
        )}
      </ListPage>
      {!empty && <AddActivityButton />}
      {optionsFor && (
        <ActivityOptions activity={optionsFor} canReorder={canReorder} onClose={() => setOptionsFor(null)} />
      )}
    </View>
  );
}
