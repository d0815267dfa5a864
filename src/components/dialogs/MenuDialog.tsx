import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Dialog } from './Dialog';

export interface MenuItem {
  label: string;
  icon?: IconName;
  danger?: boolean;
  /** For an item that leads to a question in the same dialog. */
  keepOpen?: boolean;
  onPress: () => void;
}

export type MenuProps = {
  title: string;
  emphasis?: string;
  detail?: string;
  items: (MenuItem | false)[];
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
};

/** A dialog of choices. The safe one is the pill, and a destructive one is red text. */
export function MenuDialog({ title, emphasis, detail, items, closeLabel, onClose, children }: MenuProps) {
  const safe = <Button onPress={onClose}>{closeLabel ?? 'Close'}</Button>;
  return (
    <Dialog title={title} onClose={onClose}>
      {emphasis ? <AppText variant="strong">{emphasis}</AppText> : null}
      {detail ? <AppText>{detail}</AppText> : null}
      {children}
      {/* A question's safe answer comes first, and so takes the keyboard's focus. */}
      {closeLabel && safe}
      {items.map(
        (item) =>
          item && (
            <Button
              key={item.label}
              variant={item.danger ? 'danger' : 'outline'}
              icon={item.icon}
              onPress={() => {
                if (!item.keepOpen) onClose();
                item.onPress();
              }}
            >
              {item.label}
            </Button>
          ),
      )}
      {!closeLabel && safe}
    </Dialog>
  );
}
