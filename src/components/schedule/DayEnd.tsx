import { Column } from '@/components/layout/Column';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Day } from '@/data/model';
import { useNavigate } from '@/hooks/useNavigate';
import { DayCheckIns } from './DayCheckIns';

type Props = { day: Day; empty: boolean; reorderable: boolean };

/** What follows a day's items. */
export function DayEnd({ day, empty, reorderable }: Props) {
  const navigate = useNavigate();
  return (
    <Column>
      <DayCheckIns key={day} day={day} />
      {empty && (
        <EmptyState
          illustrated
          title="Nothing planned"
          detail="Add something from your Library, or check in for ideas for today."
        >
          <Button icon="add" label="Add to this day" onPress={() => navigate.addToDay(day)}>
            Add
          </Button>
          <Button variant="outline" onPress={() => navigate.checkIn()}>
            Check in
          </Button>
        </EmptyState>
      )}
      {reorderable && (
        <Button variant="text" icon="swap-vertical" onPress={() => navigate.reorderDay(day)}>
          Reorder
        </Button>
      )}
    </Column>
  );
}
