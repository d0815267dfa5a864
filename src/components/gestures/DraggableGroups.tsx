import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Column } from '@/components/layout/Column';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { gap, layoutStyles, sizes } from '@/theme/tokens';
import { ReorderRow, type ReorderGroup } from './ReorderRow';

type Props = {
  groups: ReorderGroup[];
  chosenId: string | undefined;
  /** Counts the moves made with the arrows. */
  moves: number;
  onChoose: (id: string) => void;
  onReorder: (ids: string[]) => void;
  children: ReactNode;
};

/** How long the drag list takes to slide a row into its new place. */
const SLIDE_MS = 350;

const HANDLE = (
  <Sortable.Handle>
    <View
      testID="drag-handle"
      style={{ width: sizes.row, height: sizes.row, alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name="reorder-three" size={30} color="accent" />
    </View>
  </Sortable.Handle>
);

export function DraggableGroups({ groups, chosenId, moves, onChoose, onReorder, children }: Props) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const frame = useRef<HostInstance>(null);
  const chosenRow = useRef<HostInstance>(null);
  const offset = useRef(0);

  // Follows the chosen row when the arrows take it out of view.
  useEffect(() => {
    const follow = () =>
      frame.current?.measureInWindow((_x, top, _width, room) =>
        chosenRow.current?.measureInWindow((_left, y, _across, height) => {
          if (y >= top && y + height <= top + room) return;
          scroller.current?.scrollTo({
            y: Math.max(0, offset.current + y - top - (room - height) / 2),
            animated: false,
          });
        }),
      );
    const timer = setTimeout(follow, SLIDE_MS);
    return () => clearTimeout(timer);
  }, [moves, scroller]);

  return (
    <View ref={frame} collapsable={false} style={layoutStyles.fill}>
      <Animated.ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        {children}
        {groups.map(({ title, entries }) => (
          <Column key={title ?? ''}>
            {title && <Heading>{title}</Heading>}
            <Sortable.Grid
              data={[...entries]}
              renderItem={({ item }) => (
                <View ref={item.id === chosenId ? chosenRow : undefined} collapsable={false}>
                  <ReorderRow
                    id={item.id}
                    emoji={item.emoji}
                    name={item.name}
                    chosen={item.id === chosenId}
                    handle={HANDLE}
                    onChoose={onChoose}
                  />
                </View>
              )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: gap.lg },
});
