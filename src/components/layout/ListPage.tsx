import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { sizes, layoutStyles, gap } from '@/theme/tokens';
import { PageHeader, type PageHeaderProps } from './PageHeader';

type Props<Entry> = PageHeaderProps & {
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactElement;
  /** The search or filter that gave these entries. When it changes, the first screenful is drawn before the rest. */
  foundBy: unknown;
  /** What stands between the title and the list. */
  children?: ReactNode;
};

const SCREENFUL = 7;

/** A screen for a list that can be hundreds long. It draws only the rows near the view. */
export function ListPage<Entry extends { id: string }>(props: Props<Entry>) {
  const { entries, renderEntry, foundBy, children, ...header } = props;
  const settled = useDeferredValue(foundBy) === foundBy;
  return (
    <FlatList
      data={settled ? entries : entries.slice(0, SCREENFUL)}
      renderItem={({ item }) => <View style={styles.entry}>{renderEntry(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          <PageHeader {...header} />
          {children}
        </View>
      }
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // Room for a floating button or the home bar.
  content: { paddingBottom: sizes.row + gap.xxl },
  header: { gap: gap.md, marginBottom: gap.md },
  entry: { marginBottom: gap.sm },
});
