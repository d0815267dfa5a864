import { Fragment, useState } from 'react';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import type { ScheduleItem } from '@/data/model';
import { ANYTIME, overlappingIds } from '@/logic/schedule';
import { ItemDialogs } from './ItemDialogs';
import { ItemRow, type ItemDialog } from './ItemRow';

type Props = { items: readonly ScheduleItem[]; inFuture: boolean };

export function Timeline({ items, inFuture }: Props) {
  // One row of stars at a time keeps the whole day in view.
  const [starsFor, setStarsFor] = useState<string | null>(null);
  const [dialog, setDialog] = useState<ItemDialog | null>(null);
  const overlapping = overlappingIds(items);
  const firstUntimed = items.find(({ startTime }) => startTime === null);
  return (
    <Column>
      {items.map((item) => (
        <Fragment key={item.id}>
          {item === firstUntimed && <Heading>{ANYTIME}</Heading>}
          <ItemRow
            item={item}
            overlaps={overlapping.has(item.id)}
            inFuture={inFuture}
            starsOpen={starsFor === item.id}
            onStars={setStarsFor}
            onOpenDialog={setDialog}
          />
        </Fragment>
      ))}
      {inFuture && <AppText color="secondary">You can tick these off on the day.</AppText>}
      {dialog && <ItemDialogs dialog={dialog} dayItems={items} onClose={() => setDialog(null)} />}
    </Column>
  );
}
