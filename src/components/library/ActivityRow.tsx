import { memo } from 'react';

import { GlyphButton } from '@/components/common/GlyphButton';
import { Pill } from '@/components/common/Pill';
import { Strip } from '@/components/common/Strip';
import { useGestureParts } from '@/components/gestures/useGestureParts';
import type { Activity } from '@/data/model';
import { useGo } from '@/hooks/useGo';
import { useArchiving, useLibraryActions } from '@/hooks/useLibrary';
import { ActivitySummary } from './ActivitySummary';

type Props = { activity: Activity; onOptions: (activity: Activity) => void };

export const ActivityRow = memo(function ActivityRow({ activity, onOptions }: Props) {
  const { id, name, favorite, archived } = activity;
  const { module: gestures } = useGestureParts();
  const { change } = useLibraryActions();
  const toggleArchived = useArchiving();
  const go = useGo();

  const row = (
    <Strip>
      <ActivitySummary activity={activity} onPress={() => go.activity(id)} />
      {archived ? (
        <Pill kind="plain" label={`Restore ${name}`} onPress={() => toggleArchived(activity)}>
          Restore
        </Pill>
      ) : (
        <GlyphButton
          role="checkbox"
          label={`Favorite: ${name}`}
          checked={favorite}
          icon={favorite ? 'heart' : 'heart-outline'}
          onPress={() => change(id, { favorite: !favorite })}
        />
      )}
      <GlyphButton icon="ellipsis-vertical" label={`Options for ${name}`} onPress={() => onOptions(activity)} />
    </Strip>
  );
  if (archived || !gestures) return row;
  return (
    <gestures.SwipeAway label="Archive" onSwiped={() => toggleArchived(activity)}>
      {row}
    </gestures.SwipeAway>
  );
});
