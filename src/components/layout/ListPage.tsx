import { useDeferredValue, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useWhileFocused } from '@/hooks/useWhileFocused';
import { gap, layoutStyles, sizes } from '@/theme/tokens';
import { KeyboardAwareScrollView } from './keyboard';
import { PageFooter } from './PageFooter';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useSteadyScroll } from './useSteadyScroll';

type Props<Item> = PageHeaderProps & {
  data: readonly Item[];
  renderItem: (info: { item: Item }) => ReactElement;
  /** How many rows fill a phone's screen. */
  screenful: number;
  /** The search or the day that gave this data. When it changes, the first screenful is drawn before the rest. */
  dataKey: unknown;
  /** The list returns to its top whenever this is given anew. */
  scrollToTopOn?: unknown;
  /** What stands between the title and the list. */
  children?: ReactNode;
  below?: ReactElement;
  floating?: ReactNode;
  status?: ReactNode;
  footer?: ReactNode;
};

const renderScrollView = (props: ScrollViewProps) => <KeyboardAwareScrollView {...props} bottomOffset={gap.sm} />;

/** A screen for a list that can be hundreds long. It draws only the rows near the view. */
export function ListPage<Item extends { id: string }>(props: Props<Item>) {
  const { data, renderItem, screenful, dataKey, scrollToTopOn, children, below, floating, status, footer } = props;
  const { title, subtitle, back, actions } = props;
  const list = useRef<FlatList<Item>>(null);
  const { minHeight, handlers } = useSteadyScroll();
  const settled = useDeferredValue(dataKey, null) === dataKey;
  const scrolledFor = useRef<unknown>(undefined);
  useWhileFocused(() => {
    if (scrollToTopOn && scrollToTopOn !== scrolledFor.current)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    scrolledFor.current = scrollToTopOn;
  }, scrollToTopOn);
  return (
    <View style={layoutStyles.fill}>
      <View style={layoutStyles.fill}>
        <FlatList
          {...handlers}
          ref={list}
          data={settled ? data : data.slice(0, screenful)}
          renderItem={renderItem}
          renderScrollComponent={renderScrollView}
          ListHeaderComponent={
            <>
              <PageHeader title={title} subtitle={subtitle} back={back} actions={actions} />
              {children}
            </>
          }
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={below}
          initialNumToRender={screenful}
          maxToRenderPerBatch={4}
          windowSize={3}
          // Without this, a change to one row renders every cell again.
          strictMode
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layoutStyles.column, Boolean(floating) && styles.clearOfButton, { minHeight }]}
        />
        {floating}
      </View>
      <PageFooter atScreenEdge={back === true} status={status}>
        {footer}
      </PageFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: gap.md, marginBottom: gap.md },
  clearOfButton: { paddingBottom: sizes.row + gap.xxl },
});
