import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { MenuDialog } from '@/components/dialogs/MenuDialog';
import { moveMenuItems } from '@/components/dialogs/moveMenuItems';
import { showToast } from '@/components/toast/showToast';
import type { ScheduleItem } from '@/data/model';
import { useNavigate } from '@/hooks/useNavigate';
import { useScheduleActions } from '@/hooks/useSchedule';
import type { ItemDialog } from './ItemRow';

type Props = { dialog: ItemDialog; dayItems: readonly ScheduleItem[]; onClose: () => void };

export function ItemDialogs({ dialog: { kind, item }, dayItems, onClose }: Props) {
  const { setStatus, remove, reorder } = useScheduleActions();
  const navigate = useNavigate();
  const name = item.nameSnapshot;

  const finishWith = (act: () => void, confirmation: string) => () => {
    act();
    onClose();
    showToast(confirmation);
  };
  const replan = finishWith(() => setStatus(item, 'planned'), `${name} is back on the plan`);

  if (kind === 'untick') {
    return (
      <ConfirmDialog
        title={`Mark ${name} as not done?`}
        detail="Its rating will be cleared."
        cancelLabel="Keep it done"
        confirmLabel="Mark as not done"
        onCancel={onClose}
        onConfirm={replan}
      />
    );
  }

  const sameTime = dayItems.filter(({ startTime }) => startTime === item.startTime);
  const skip = finishWith(() => setStatus(item, 'skipped'), `${name} skipped`);
  return (
    <MenuDialog
      title={name}
      onClose={onClose}
      options={[
        { label: 'Change time and duration', icon: 'time-outline', onPress: () => navigate.itemTime(item) },
        item.status === 'planned' && { label: 'Skip', icon: 'play-skip-forward-outline', onPress: skip },
        item.status === 'skipped' && { label: 'Unskip', icon: 'arrow-undo-outline', onPress: replan },
        ...moveMenuItems(sameTime, item.id, (ids) => reorder(item.date, ids)),
      ]}
      removal={{
        title: `Remove ${name}?`,
        detail: 'It comes off this day only. Your Library does not change.',
        cancelLabel: 'Keep it',
        confirmLabel: 'Remove',
        onConfirm: finishWith(() => remove(item), `${name} removed`),
      }}
    />
  );
}
