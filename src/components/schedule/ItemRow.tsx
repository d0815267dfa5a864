import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Emoji } from '@/components/common/Emoji';
import { Flow } from '@/components/common/Flow';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Pill } from '@/components/common/Pill';
import { Strip, StripBody, StripWords } from '@/components/common/Strip';
import { Tag } from '@/components/common/Tag';
import { TickBox } from '@/components/common/TickBox';
import { Words } from '@/components/common/Words';
import type { ScheduleItem } from '@/data/model';
import { useScheduleActions } from '@/hooks/useSchedule';
import { timeSpan } from '@/logic/schedule';
import { joined, shortMinutes, spokenMinutes } from '@/logic/words';
import { gap } from '@/theme/tokens';
import { Stars } from './Stars';

export type ItemPopup = { kind: 'options' | 'untick'; item: ScheduleItem };

type Props = {
  item: ScheduleItem;
  overlaps: boolean;
  inFuture: boolean;
  starsOpen: boolean;
  onStars: (id: string | null) => void;
  onPopup: (popup: ItemPopup) => void;
};

export const ItemRow = memo(function ItemRow({ item, overlaps, inFuture, starsOpen, onStars, onPopup }: Props) {
  const { setStatus, rate } = useScheduleActions();
  const { id, nameSnapshot: name, startTime, durationMin, rating } = item;
  const done = item.status === 'done';
  const skipped = item.status === 'skipped' && 'Skipped';
  const detail = joined([startTime ? timeSpan(item) : shortMinutes(durationMin), skipped], ' · ');

  function onTick() {
    if (rating !== null) return onPopup({ kind: 'untick', item });
    setStatus(item, done ? 'planned' : 'done');
    if (!done) onStars(id);
  }

  return (
    <Strip ticked={done}>
      <StripBody
        role="checkbox"
        checked={done}
        locked={inFuture && !done}
        label={joined([
          name,
          timeSpan(item),
          !startTime && spokenMinutes(durationMin),
          skipped,
          overlaps && 'Overlaps',
        ])}
        onPress={onTick}
        style={styles.body}
      >
        {(done || !inFuture) && <TickBox ticked={done} />}
        <Emoji>{item.emojiSnapshot}</Emoji>
        <StripWords>
          <Words variant="row" style={skipped && styles.skipped}>
            {name}
          </Words>
          <Flow style={styles.details}>
            {detail !== '' && (
              <Words variant="tag" tone="soft">
                {detail}
              </Words>
            )}
            {overlaps && (
              <Tag warning icon="warning">
                Overlaps
              </Tag>
            )}
          </Flow>
        </StripWords>
      </StripBody>
      {done && (
        <Pill
          repeats
          kind="plain"
          label={rating === null ? `Rate ${name}` : `${name} is rated ${rating} of 5`}
          expanded={starsOpen}
          onPress={() => onStars(starsOpen ? null : id)}
        >
          {rating === null ? 'Rate' : `★ ${rating}`}
        </Pill>
      )}
      <GlyphButton
        icon="ellipsis-vertical"
        label={`Options for ${name}`}
        onPress={() => onPopup({ kind: 'options', item })}
      />
      {done && starsOpen && <Stars name={name} rating={rating} onRate={(stars) => rate(item, stars)} />}
    </Strip>
  );
});

const styles = StyleSheet.create({
  body: { paddingRight: 0 },
  details: { rowGap: 0, columnGap: gap.xs },
  skipped: { textDecorationLine: 'line-through' },
});
