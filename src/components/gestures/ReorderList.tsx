import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { PageHeader } from '@/components/layout/PageHeader';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { movedOrder } from '@/logic/order';
import { layoutStyles } from '@/theme/tokens';
import { MoveButtons } from './MoveButtons';
import type { ReorderGroup } from './ReorderRow';
import { useGestureParts } from './useGestureParts';

type Props = { title: string; subtitle: string; groups: ReorderGroup[]; onReorder: (ids: string[]) => void };

// The drag list draws every row that it is given, so a long list is shown a part at a time.
const PART = 25;
const OVERLAP = 5;

/** Dragging has a screen of its own, so that an unsteady tap in an everyday list never moves a row. */
export function ReorderList({ title, subtitle, groups, onReorder }: Props) {
  const { module: parts, failed } = useGestureParts();
  const [chosenId, setChosenId] = useState<string>();
  const [start, setStart] = useState(0);
  const [moves, setMoves] = useState(0);
  const all = groups.flatMap(({ entries }) => entries);
  const group = groups.find(({ entries }) => entries.some(({ id }) => id === chosenId))?.entries ?? [];
  const index = group.findIndex(({ id }) => id === chosenId);
  const shown = all.slice(start, start + PART);
  const showFrom = (first: number) => setStart(Math.max(0, Math.min(first, all.length - PART)));

  function onMove(to: number) {
    onReorder(movedOrder(group, index, to));
    setMoves(moves + 1);
    const place = all.findIndex(({ id }) => id === chosenId) + to - index;
    if (place < start || place >= start + PART) showFrom(place < start ? place : place + 1 - PART);
  }

  if (!parts || all.length === 0) {
    return (
      <Page back title={title}>
        {all.length === 0 && <EmptyState title="Nothing to reorder" />}
        <ErrorText>
          {failed && "Dragging could not load. Go back and use Move up and Move down in a row's options."}
        </ErrorText>
      </Page>
    );
  }
  return (
    <View style={layoutStyles.fill}>
      <parts.DraggableGroups
        groups={groups
          .map((each) => ({ ...each, entries: each.entries.filter((entry) => shown.includes(entry)) }))
          .filter(({ entries }) => entries.length > 0)}
        chosenId={chosenId}
        moves={moves}
        onChoose={setChosenId}
        onReorder={onReorder}
      >
        <PageHeader back title={title} subtitle={subtitle} />
      </parts.DraggableGroups>
      <PageFooter atScreenEdge>
        {all.length > PART && (
          <View style={[layoutStyles.column, styles.pager]}>
            <IconButton
              repeats
              icon="chevron-back"
              label="Show earlier rows"
              disabled={start === 0}
              onPress={() => showFrom(start - PART + OVERLAP)}
            />
            <AppText color="secondary">{`${start + 1} to ${start + shown.length} of ${all.length}`}</AppText>
            <IconButton
              repeats
              icon="chevron-forward"
              label="Show later rows"
              disabled={start + PART >= all.length}
              onPress={() => showFrom(start + PART - OVERLAP)}
            />
          </View>
        )}
        <MoveButtons group={group} index={index} onMove={onMove} />
      </PageFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingVertical: 0 },
});
