import { useGestureParts } from '@/components/gestures/useGestureParts';
import { Column } from '@/components/layout/Column';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import type { Activity } from '@/data/model';
import { useLibraryActions, useToggleArchived } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { layoutStyles } from '@/theme/tokens';
import { ActivityItem } from './ActivityItem';

type Props = {
  activity: Activity;
  /** For the first activity of a section. */
  heading: string | false;
  onOpenMenu: (activity: Activity) => void;
};

export function ActivityRow({ activity, heading, onOpenMenu }: Props) {
  const { id, name, favorite, archived } = activity;
  const { module: gestures } = useGestureParts();
  const { change } = useLibraryActions();
  const toggleArchived = useToggleArchived();
  const navigate = useNavigate();

  const row = (
    <ActivityItem
      activity={activity}
      onPress={() => navigate.activity(id)}
      actions={
        <>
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
          <IconButton icon="ellipsis-vertical" label={`Options for ${name}`} onPress={() => onOpenMenu(activity)} />
        </>
      }
    />
  );
  return (
    <Column style={layoutStyles.listGap}>
      {heading && <Heading>{heading}</Heading>}
      {archived || !gestures ? (
        row
      ) : (
        <gestures.SwipeableRow label="Archive" onSwiped={() => toggleArchived(activity)}>
          {row}
        </gestures.SwipeableRow>
      )}
    </Column>
  );
}
