import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CheckboxIcon } from '@/components/ui/CheckboxIcon';
import { Emoji } from '@/components/ui/Emoji';
import { IconButton } from '@/components/ui/IconButton';
import { ListItemButton, ListItemFrame, ListItemText } from '@/components/ui/ListItemFrame';
import type { ScheduleItem } from '@/data/model';
import { useScheduleActions } from '@/hooks/useSchedule';
import { timeSpan } from '@/logic/schedule';
import { joined, shortMinutes, spokenMinutes } from '@/logic/words';
import { gap } from '@/theme/tokens';
import { StarRating } from './StarRating';

export type ItemDialog = { kind: 'options' | 'untick'; item: ScheduleItem };

type Props = {
  item: ScheduleItem;
  overlaps: boolean;
  inFuture: boolean;
  starsOpen: boolean;
  onStars: (id: string | null) => void;
  onOpenDialog: (dialog: ItemDialog) => void;
};

export const ItemRow = memo(function ItemRow({ item, overlaps, inFuture, starsOpen, onStars, onOpenDialog }: Props) {
  const { setStatus, rate } = useScheduleActions();
  const { id, nameSnapshot: name, startTime, durationMin, rating } = item;
  const done = item.status === 'done';
  const skipped = item.status === 'skipped' && 'Skipped';
  const detail = joined([startTime ? timeSpan(item) : shortMinutes(durationMin), skipped], ' · ');

  function onTick() {
    if (rating !== null) return onOpenDialog({ kind: 'untick', item });
    setStatus(item, done ? 'planned' : 'done');
    if (!done) onStars(id);
  }

  return (
    <ListItemFrame ticked={done}>
      <ListItemButton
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
        {(done || !inFuture) && <CheckboxIcon ticked={done} />}
        <Emoji>{item.emojiSnapshot}</Emoji>
        <ListItemText>
          <AppText variant="row" style={skipped && styles.skipped}>
            {name}
          </AppText>
          <Row style={styles.details}>
            {detail !== '' && (
              <AppText variant="tag" color="secondary">
                {detail}
              </AppText>
            )}
            {overlaps && (
              <Badge warning icon="warning">
                Overlaps
              </Badge>
            )}
          </Row>
        </ListItemText>
      </ListItemButton>
      {done && (
        <Button
          repeats
          variant="text"
          label={rating === null ? `Rate ${name}` : `${name} is rated ${rating} of 5`}
          expanded={starsOpen}
          onPress={() => onStars(starsOpen ? null : id)}
        >
          {rating === null ? 'Rate' : `★ ${rating}`}
        </Button>
      )}
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${name}`}
        onPress={() => onOpenDialog({ kind: 'options', item })}
      />
      {done && starsOpen && <StarRating name={name} rating={rating} onRate={(stars) => rate(item, stars)} />}
    </ListItemFrame>
  );
});

const styles = StyleSheet.create({
  body: { paddingRight: 0 },
  details: { rowGap: 0, columnGap: gap.xs },
  skipped: { textDecorationLine: 'line-through' },
});
