import { showToast } from '@/components/toast/showToast';
import { stepOrder } from '@/logic/order';
import type { MenuItem } from './MenuDialog';

/** "Move up" and "Move down" for a record. One that has nowhere to go is false. */
export function moveMenuItems(group: readonly { id: string }[], id: string, onReorder: (ids: string[]) => void) {
  return (['up', 'down'] as const).map((way): MenuItem | false => {
    const step = way === 'up' ? -1 : 1;
    const ids = stepOrder(group, id, step);
    if (!ids) return false;
    return {
      label: `Move ${way}`,
      icon: `arrow-${way}`,
      onPress() {
        onReorder(ids);
        showToast(`Moved ${way} to ${group.findIndex((record) => record.id === id) + step + 1} of ${group.length}`);
      },
    };
  });
}
