import { useState } from 'react';

import { useGestureParts } from '@/components/gestures/useGestureParts';
import { ListPage } from '@/components/layout/ListPage';
import { ActivityMenu } from '@/components/library/ActivityMenu';
import { ActivityRow } from '@/components/library/ActivityRow';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibraryFilters } from '@/components/library/LibraryFilters';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { Activity } from '@/data/model';
import { useActivities } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { useChangeView, useViewState } from '@/hooks/useViewState';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { filterLibrary, isFiltering, NO_FILTER, withSavedFirst, type LibraryFilter } from '@/logic/library';

const SCREENFUL = 6;

export function LibraryPage() {
  const activities = useActivities();
  const navigate = useNavigate();
  const saved = useViewState('savedActivity');
  const changeView = useChangeView();
  const gestures = useGestureParts();
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuFor, setMenuFor] = useState<Activity | null>(null);
  const forgetSaved = () => saved && changeView({ savedActivity: undefined });
  useWhileFocused(() => forgetSaved);

  const { justSaved, rest } = withSavedFirst(filterLibrary(activities, filter), activities, saved);
  const rows = justSaved ? [justSaved, ...rest] : rest;
  const firstArchived = rest.find(({ archived }) => archived);
  const canReorder = !isFiltering(filter);
  const empty = activities.length === 0;
  const add = () => navigate.newActivity();

  function onFilter(next: LibraryFilter) {
    forgetSaved();
    setFilter(next);
  }

  function headingOf(activity: Activity) {
    if (activity === firstArchived) return 'Archived';
    if (activity === justSaved) return 'Just saved';
    return justSaved !== undefined && activity === rest[0] && 'Your activities';
  }

  return (
    <>
      <ListPage
        title="Library"
        actions={
          activities.length > 1 && (
            <Button
              variant="header"
              icon="swap-vertical"
              disabled={!canReorder || activities.filter(({ archived }) => !archived).length < 2}
              onPress={navigate.reorderLibrary}
            >
              Reorder
            </Button>
          )
        }
        // Rows drawn before the gesture code is here would be mounted again inside it, and lose focus.
        data={gestures.module || gestures.failed ? rows : []}
        dataKey={filter}
        screenful={SCREENFUL}
        scrollToTopOn={justSaved && saved}
        renderItem={({ item }) => <ActivityRow activity={item} heading={headingOf(item)} onOpenMenu={setMenuFor} />}
        floating={!empty && <FloatingButton label="Add activity" icon="add" onPress={add} />}
      >
        {empty ? (
          <EmptyLibrary onAdd={add} />
        ) : (
          <LibraryFilters filter={filter} found={rows.length} onChange={onFilter} />
        )}
        {!empty && rows.length === 0 && (
          <EmptyState title="No activities match">
            <Button onPress={() => onFilter(NO_FILTER)}>Show all</Button>
          </EmptyState>
        )}
      </ListPage>
      {menuFor && (
        <ActivityMenu activity={menuFor} canReorder={canReorder && !justSaved} onClose={() => setMenuFor(null)} />
      )}
    </>
  );
}
