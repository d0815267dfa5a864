import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { joined } from '@/logic/words';
import { ConfirmContent, type Confirmation } from './ConfirmDialog';
import { Dialog } from './Dialog';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
}

type Props = { title: string; options: (MenuItem | false)[]; removal: Confirmation; onClose: () => void };

/** A row's menu. Removing asks in the same dialog, as iOS can fail to open one while another closes. */
export function MenuDialog({ title, options, removal, onClose }: Props) {
  const [asking, setAsking] = useState(false);
  useAnnounce(asking && joined([removal.title, removal.emphasis, removal.detail], ' '));
  if (asking) {
    return (
      <Dialog title={removal.title} onClose={onClose}>
        <ConfirmContent {...removal} onCancel={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} onClose={onClose}>
      {options.map(
        (option) =>
          option && (
            <Button
              key={option.label}
              variant="outline"
              icon={option.icon}
              onPress={() => {
                onClose();
                option.onPress();
              }}
            >
              {option.label}
            </Button>
          ),
      )}
      <Button variant="danger" icon="trash-outline" onPress={() => setAsking(true)}>
        {removal.confirmLabel}
      </Button>
      <Button onPress={onClose}>Close</Button>
    </Dialog>
  );
}
