import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CheckboxIcon } from '@/components/ui/CheckboxIcon';
import { Emoji } from '@/components/ui/Emoji';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { ListItem } from '@/components/ui/ListItem';
import type { Day, ScheduleItem } from '@/data/model';
import { useDayItem, useScheduleActions } from '@/hooks/useSchedule';
import { useUndoable } from '@/hooks/useUndo';
import { timeSpan } from '@/logic/schedule';
import { joined, shortMinutes, spokenMinutes } from '@/logic/words';
import { layoutStyles, scaledSize, sizes } from '@/theme/tokens';

type Props = {
  day: Day;
  id: string;
  /** For the first item of a section. */
  heading: string | undefined;
  overlaps: boolean;
  inFuture: boolean;
  onRate: (id: string | null) => void;
  onOpenMenu: (item: ScheduleItem) => void;
};

export function ItemRow({ day, id, heading, overlaps, inFuture, onRate, onOpenMenu }: Props) {
  const item = useDayItem(day, id);
  const { setStatus } = useScheduleActions();
  const undoable = useUndoable();
  // Removed on another screen. The list catches up when it is shown.
  if (!item) return null;

  const { nameSnapshot: name, startTime, durationMin, rating } = item;
  const done = item.status === 'done';
  const skipped = item.status === 'skipped' && 'Skipped';
  const detail = joined(
    [startTime ? timeSpan(item) : shortMinutes(durationMin), skipped || (item.wasSkipped && 'Done')],
    ' · ',
  );

  const onTick = () => {
    onRate(done ? null : id);
    if (done) undoable(`${name} unticked`, () => setStatus(item, item.wasSkipped ? 'skipped' : 'planned'));
    else if (skipped) undoable(`${name} was skipped, and is now done`, () => setStatus(item, 'done'));
    else setStatus(item, 'done');
  };

  return (
    <>
      {heading && <Heading style={layoutStyles.listGap}>{heading}</Heading>}
      <ListItem
        role="checkbox"
        checked={done}
        locked={inFuture && !done}
        variant={done ? 'ticked' : 'plain'}
        title={name}
        titleStyle={skipped && styles.skipped}
        label={joined([
          name,
          timeSpan(item),
          !startTime && spokenMinutes(durationMin),
          skipped,
          overlaps && 'Overlaps',
        ])}
        onPress={onTick}
        style={layoutStyles.listGap}
        left={
          <>
            {(done || !inFuture) && <CheckboxIcon ticked={done} />}
            <Emoji>{item.emojiSnapshot}</Emoji>
          </>
        }
        actions={
          <>
            {done && (
              <IconButton
                icon={rating === null ? 'star-outline' : 'star'}
                caption={rating === null ? 'Rate' : String(rating)}
                label={rating === null ? `Rate ${name}` : `${name} is rated ${rating} of 5`}
                onPress={() => onRate(id)}
                style={styles.rate}
              />
            )}
            <IconButton
              icon="ellipsis-vertical"
              label={`Options for ${name}`}
              onPress={() => onOpenMenu(item)}
              style={!done && styles.roomForRate}
            />
          </>
        }
      >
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
      </ListItem>
    </>
  );
}

const RATE_WIDTH = scaledSize(sizes.target);

const styles = StyleSheet.create({
  skipped: { textDecorationLine: 'line-through' },
  rate: { width: RATE_WIDTH },
  // A name then wraps the same way before and after its tick, so no row changes height.
  roomForRate: { marginLeft: RATE_WIDTH },
});
