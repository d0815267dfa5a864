import { moveOptions } from '@/components/common/moveOptions';
import { OptionsPopup } from '@/components/common/OptionsPopup';
import { Question } from '@/components/common/Question';
import { Words } from '@/components/common/Words';
import type { ScheduleItem } from '@/data/model';
import { confirmDone } from '@/hooks/useAnnouncements';
import { useGo } from '@/hooks/useGo';
import { useScheduleActions } from '@/hooks/useSchedule';
import type { ItemPopup } from './ItemRow';

type Props = { popup: ItemPopup; dayItems: readonly ScheduleItem[]; onPopup: (popup: ItemPopup | null) => void };

export function ItemPopups({ popup: { kind, item }, dayItems, onPopup }: Props) {
  const { setStatus, remove, reorder } = useScheduleActions();
  const go = useGo();
  const name = item.nameSnapshot;
  const close = () => onPopup(null);

  const finishWith = (act: () => void, confirmation: string) => () => {
    act();
    close();
    confirmDone(confirmation);
  };
  const replan = finishWith(() => setStatus(item, 'planned'), `${name} is back on the plan`);

  if (kind === 'untick') {
    return (
      <Question
        title={`Mark ${name} as not done?`}
        keepLabel="Keep it done"
        dangerLabel="Mark as not done"
        onKeep={close}
        onDanger={replan}
      >
        <Words>Its rating will be cleared.</Words>
      </Question>
    );
  }
  if (kind === 'remove') {
    const onRemove = finishWith(() => remove(item), `${name} removed`);
    return (
      <Question title={`Remove ${name}?`} keepLabel="Keep it" dangerLabel="Remove" onKeep={close} onDanger={onRemove}>
        <Words>It comes off this day only. Your Library does not change.</Words>
      </Question>
    );
  }

  const sameTime = dayItems.filter(({ startTime }) => startTime === item.startTime);
  const skip = finishWith(() => setStatus(item, 'skipped'), `${name} skipped`);
  return (
    <OptionsPopup
      title={name}
      onClose={close}
      options={[
        { label: 'Change time and duration', icon: 'time-outline', onPress: () => go.itemTime(item) },
        item.status === 'planned' && { label: 'Skip', icon: 'play-skip-forward-outline', onPress: skip },
        item.status === 'skipped' && { label: 'Unskip', icon: 'arrow-undo-outline', onPress: replan },
        ...moveOptions(sameTime, item.id, (ids) => reorder(item.date, ids)),
        { label: 'Remove', icon: 'trash-outline', danger: true, onPress: () => onPopup({ kind: 'remove', item }) },
      ]}
    />
  );
}
