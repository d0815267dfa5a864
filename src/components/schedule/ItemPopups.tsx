import { moveOptions } from '@/components/common/moveOptions';
import { OptionsPopup } from '@/components/common/OptionsPopup';
import { Question } from '@/components/common/Question';
import type { ScheduleItem } from '@/data/model';
import { confirmDone } from '@/hooks/useAnnouncements';
import { useGo } from '@/hooks/useGo';
import { useScheduleActions } from '@/hooks/useSchedule';
import type { ItemPopup } from './ItemRow';

type Props = { popup: ItemPopup; dayItems: readonly ScheduleItem[]; onClose: () => void };

export function ItemPopups({ popup: { kind, item }, dayItems, onClose }: Props) {
  const { setStatus, remove, reorder } = useScheduleActions();
  const go = useGo();
  const name = item.nameSnapshot;

  const finishWith = (act: () => void, confirmation: string) => () => {
    act();
    onClose();
    confirmDone(confirmation);
  };
  const replan = finishWith(() => setStatus(item, 'planned'), `${name} is back on the plan`);

  if (kind === 'untick') {
    return (
      <Question
        title={`Mark ${name} as not done?`}
        detail="Its rating will be cleared."
        keepLabel="Keep it done"
        dangerLabel="Mark as not done"
        onKeep={onClose}
        onDanger={replan}
      />
    );
  }

  const sameTime = dayItems.filter(({ startTime }) => startTime === item.startTime);
  const skip = finishWith(() => setStatus(item, 'skipped'), `${name} skipped`);
  return (
    <OptionsPopup
      title={name}
      onClose={onClose}
      options={[
        { label: 'Change time and duration', icon: 'time-outline', onPress: () => go.itemTime(item) },
        item.status === 'planned' && { label: 'Skip', icon: 'play-skip-forward-outline', onPress: skip },
        item.status === 'skipped' && { label: 'Unskip', icon: 'arrow-undo-outline', onPress: replan },
        ...moveOptions(sameTime, item.id, (ids) => reorder(item.date, ids)),
      ]}
      removal={{
        title: `Remove ${name}?`,
        detail: 'It comes off this day only. Your Library does not change.',
        keepLabel: 'Keep it',
        dangerLabel: 'Remove',
        onDanger: finishWith(() => remove(item), `${name} removed`),
      }}
    />
  );
}
