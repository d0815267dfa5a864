import { memo } from 'react';

import { useGestureParts } from '@/components/gestures/useGestureParts';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import type { Activity } from '@/data/model';
import { useLibraryActions, useToggleArchived } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { ActivitySummary } from './ActivitySummary';

type Props = { activity: Activity; onOptions: (activity: Activity) => void };

export const ActivityRow = memo(function ActivityRow({ activity, onOptions }: Props) {
  const { id, name, favorite, archived } = activity;
  const { module: gestures } = useGestureParts();
  const { change } = useLibraryActions();
  const toggleArchived = useToggleArchived();
  const navigate = useNavigate();

  const row = (
    <ListItemFrame>
      <ActivitySummary activity={activity} onPress={() => navigate.activity(id)} />
      {archived ? (
        <Button variant="text" label={`Restore ${name}`} onPress={() => toggleArchived(activity)}>
          Restore
        </Button>
      ) : (
        <IconButton
          role="checkbox"
          label={`Favorite: ${name}`}
          checked={favorite}
          icon={favorite ? 'heart' : 'heart-outline'}
          onPress={() => change(id, { favorite: !favorite })}
        />
      )}
      <IconButton icon="ellipsis-vertical" label={`Options for ${name}`} onPress={() => onOptions(activity)} />
    </ListItemFrame>
  );
  if (archived || !gestures) return row;
  return (
    <gestures.SwipeableRow label="Archive" onSwiped={() => toggleArchived(activity)}>
      {row}
    </gestures.SwipeableRow>
  );
});
