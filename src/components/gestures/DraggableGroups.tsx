import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Column } from '@/components/layout/Column';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { sizes, layoutStyles, gap } from '@/theme/tokens';
import { ReorderRow, type ReorderGroup } from './ReorderRow';

type Props = { header: ReactNode; groups: ReorderGroup[]; onReorder: (ids: string[]) => void };

// The drag list draws every row that it is given, so it is given more only as the person scrolls.
const BATCH = 20;

export function DraggableGroups({ header, groups, onReorder }: Props) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [shown, setShown] = useState(BATCH);

  function onScroll({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent) {
    const nearEnd = contentOffset.y + 1.5 * layoutMeasurement.height > contentSize.height;
    if (nearEnd && groups.some(({ entries }) => entries.length > shown)) setShown(shown + BATCH);
  }

  const handle = (
    <Sortable.Handle>
      <View testID="drag-handle" style={styles.handle}>
        <Icon name="reorder-three" size={30} color="accent" />
      </View>
    </Sortable.Handle>
  );

  return (
    <Animated.ScrollView
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    >
      {header}
      {groups.map(({ title, entries }) => (
        <Column key={title ?? ''}>
          {title && <Heading>{title}</Heading>}
          <Sortable.Grid
            data={entries.slice(0, shown)}
            renderItem={({ item }) => <ReorderRow entry={item} group={entries} handle={handle} onReorder={onReorder} />}
            onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
            customHandle
            dragActivationDelay={0}
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            itemEntering={null}
            itemExiting={null}
            overDrag="vertical"
            rowGap={gap.sm}
            scrollableRef={scroller}
          />
        </Column>
      ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: gap.lg, paddingBottom: sizes.row },
  handle: { width: sizes.row, height: sizes.row, alignItems: 'center', justifyContent: 'center' },
});
