import type { MenuItem } from '@/components/dialogs/MenuDialog';
import type { Scope } from '@/logic/planChanges';

/** The two answers to "which days?" for a repeating item. */
export const scopeMenuItems = (onChoose: (scope: Scope) => void, danger = false): MenuItem[] => [
  { label: 'This day only', danger, onPress: () => onChoose('day') },
  { label: 'This day and all later ones', danger, onPress: () => onChoose('later') },
];
