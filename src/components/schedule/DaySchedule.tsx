import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListPage } from '@/components/layout/ListPage';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Day, ScheduleItem } from '@/data/model';
import { useNavigate } from '@/hooks/useNavigate';
import { useDayItems, useScheduleRows } from '@/hooks/useSchedule';
import { reorderableGroups, statusLine } from '@/logic/schedule';
import { sizes } from '@/theme/tokens';
import { DayEnd } from './DayEnd';
import { DaySwitcher } from './DaySwitcher';
import { ItemMenu } from './ItemMenu';
import { ItemRow } from './ItemRow';
import { ShareButton } from './ShareButton';
import { StarRating } from './StarRating';

type Props = { day: Day; today: Day; onDay: (day: Day) => void };

const SCREENFUL = 9;

export function DaySchedule({ day, today, onDay }: Props) {
  const items = useDayItems(day);
  const rows = useScheduleRows(day);
  const navigate = useNavigate();
  const [ratingId, setRatingId] = useState<string | null>(null);
  const [menuFor, setMenuFor] = useState<ScheduleItem | null>(null);
  const rating = items.find(({ id, status }) => id === ratingId && status === 'done');
  const inFuture = day > today;
  const add = () => navigate.addToDay(day);

  function openMenu(item: ScheduleItem) {
    setRatingId(null);
    setMenuFor(item);
  }

  return (
    <>
      <ListPage
        title="Schedule"
        actions={
          <Row style={styles.actions}>
            <Button icon="add" onPress={add} style={styles.add}>
              Add
            </Button>
            <ShareButton day={day} disabled={items.length === 0} />
          </Row>
        }
        data={rows}
        dataKey={day}
        screenful={SCREENFUL}
        renderItem={({ item: { id, heading, overlaps } }) => (
          <ItemRow
            day={day}
            id={id}
            heading={heading}
            overlaps={overlaps}
            inFuture={inFuture}
            onRate={setRatingId}
            onOpenMenu={openMenu}
          />
        )}
        below={<DayEnd day={day} empty={items.length === 0} reorderable={reorderableGroups(items).length > 0} />}
        // The stars have a place of their own, so that a tick moves no row and puts no star under the finger.
        status={
          !rating &&
          items.length > 0 && (
            <AppText color="secondary" style={styles.status}>
              {statusLine(items, day, today)}
            </AppText>
          )
        }
        footer={rating && <StarRating item={rating} />}
      >
        <DaySwitcher day={day} today={today} onChange={onDay} />
      </ListPage>
      {menuFor && <ItemMenu item={menuFor} dayItems={items} onClose={() => setMenuFor(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '100%' },
  add: { minHeight: sizes.target },
  status: { textAlign: 'center' },
});
