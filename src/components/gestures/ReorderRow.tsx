import type { ReactNode } from 'react';

import { Emoji } from '@/components/ui/Emoji';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';

export interface ReorderEntry {
  id: string;
  emoji: string;
  name: string;
}

export interface ReorderGroup {
  title?: string;
  entries: readonly ReorderEntry[];
}

type Props = ReorderEntry & { chosen: boolean; handle: ReactNode; onChoose: (id: string) => void };

export function ReorderRow({ id, emoji, name, chosen, handle, onChoose }: Props) {
  return (
    <ListItem
      role="radio"
      checked={chosen}
      variant={chosen ? 'ticked' : 'plain'}
      title={name}
      left={
        <>
          <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} color="accent" />
          <Emoji>{emoji}</Emoji>
        </>
      }
      actions={handle}
      onPress={() => onChoose(id)}
    />
  );
}
