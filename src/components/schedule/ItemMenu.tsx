import { useState } from 'react';

import { MenuDialog } from '@/components/dialogs/MenuDialog';
import { moveMenuItems } from '@/components/dialogs/moveMenuItems';
import { Badge } from '@/components/ui/Badge';
import type { ScheduleItem } from '@/data/model';
import { useActivity } from '@/hooks/useLibrary';
import { useNavigate } from '@/hooks/useNavigate';
import { useRepeats, useScheduleActions } from '@/hooks/useSchedule';
import { useUndoable } from '@/hooks/useUndo';
import type { Scope } from '@/logic/planChanges';
import { weekdaysOfItem } from '@/logic/repeats';
import { everyWeekday } from '@/logic/repeatWords';
import { scopeMenuItems } from './scopeMenuItems';

type Props = { item: ScheduleItem; dayItems: readonly ScheduleItem[]; onClose: () => void };

export function ItemMenu({ item, dayItems, onClose }: Props) {
  const { setStatus, remove, reorder } = useScheduleActions();
  const undoable = useUndoable();
  const navigate = useNavigate();
  const description = useActivity(item.activityId)?.description;
  const weekdays = weekdaysOfItem(useRepeats(), item);
  const [asking, setAsking] = useState(false);
  const name = item.nameSnapshot;
  const repeating = weekdays.length > 0;

  const removeFrom = (scope: Scope) =>
    undoable(scope === 'day' ? `${name} removed` : `${name} removed from this day on`, () => remove(item, scope));
  const mark = (status: ScheduleItem['status'], outcome: string) => () =>
    undoable(`${name} ${outcome}`, () => setStatus(item, status));

  if (asking) {
    return (
      <MenuDialog
        title={`Remove ${name}?`}
        detail="It repeats. Earlier days keep it."
        items={scopeMenuItems(removeFrom, true)}
        closeLabel="Keep it"
        onClose={onClose}
      />
    );
  }
  const sameTime = dayItems.filter(({ startTime }) => startTime === item.startTime);
  return (
    <MenuDialog
      title={name}
      detail={description}
      onClose={onClose}
      items={[
        { label: 'Change time, duration and repeat', icon: 'time-outline', onPress: () => navigate.itemTime(item) },
        item.status === 'planned' && {
          label: 'Skip',
          icon: 'play-skip-forward-outline',
          onPress: mark('skipped', 'skipped'),
        },
        item.status === 'skipped' && {
          label: 'Unskip',
          icon: 'arrow-undo-outline',
          onPress: mark('planned', 'is back on the plan'),
        },
        ...moveMenuItems(sameTime, item.id, (ids) => reorder(item.date, ids)),
        {
          label: 'Remove',
          icon: 'trash-outline',
          danger: true,
          keepOpen: repeating,
          onPress: () => (repeating ? setAsking(true) : removeFrom('day')),
        },
      ]}
    >
      {repeating && <Badge icon="repeat">{everyWeekday(weekdays)}</Badge>}
    </MenuDialog>
  );
}
