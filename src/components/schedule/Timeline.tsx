import { Fragment, useState } from 'react';

import { Pile } from '@/components/common/Flow';
import { Heading } from '@/components/common/Heading';
import { Words } from '@/components/common/Words';
import type { ScheduleItem } from '@/data/model';
import { ANYTIME, overlappingIds } from '@/logic/schedule';
import { ItemPopups } from './ItemPopups';
import { ItemRow, type ItemPopup } from './ItemRow';

type Props = { items: readonly ScheduleItem[]; inFuture: boolean };

export function Timeline({ items, inFuture }: Props) {
  // One row of stars at a time keeps the whole day in view.
  const [starsFor, setStarsFor] = useState<string | null>(null);
  const [popup, setPopup] = useState<ItemPopup | null>(null);
  const overlapping = overlappingIds(items);
  const firstUntimed = items.find(({ startTime }) => startTime === null);
  return (
    <Pile>
      {items.map((item) => (
        <Fragment key={item.id}>
          {item === firstUntimed && <Heading>{ANYTIME}</Heading>}
          <ItemRow
            item={item}
            overlaps={overlapping.has(item.id)}
            inFuture={inFuture}
            starsOpen={starsFor === item.id}
            onStars={setStarsFor}
            onPopup={setPopup}
          />
        </Fragment>
      ))}
      {inFuture && <Words tone="soft">You can tick these off on the day.</Words>}
      {popup && <ItemPopups popup={popup} dayItems={items} onClose={() => setPopup(null)} />}
    </Pile>
  );
}
