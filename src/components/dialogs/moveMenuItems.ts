import { showToast } from '@/components/toast/showToast';
import { movedOrder } from '@/logic/order';
import type { MenuItem } from './MenuDialog';

/** "Move up" and "Move down" for a record. One that has nowhere to go is false. */
export function moveMenuItems(group: readonly { id: string }[], id: string, onReorder: (ids: string[]) => void) {
  return (['up', 'down'] as const).map((way): MenuItem | false => {
    const from = group.findIndex((record) => record.id === id);
    const to = from + (way === 'up' ? -1 : 1);
    if (!group[to]) return false;
    return {
      label: `Move ${way}`,
      icon: `arrow-${way}`,
      onPress() {
        onReorder(movedOrder(group, from, to));
        showToast(`Moved ${way} to ${to + 1} of ${group.length}`);
      },
    };
  });
}
