import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { extent, frame, gap } from '@/theme/tokens';
import { PageHeader, type PageHeaderProps } from './PageHeader';

type Props<Entry> = PageHeaderProps & {
  entries: readonly Entry[];
  renderEntry: (entry: Entry, index: number) => ReactElement;
  /** What stands between the title and the list. */
  children?: ReactNode;
};

/** A screen for a list that can be hundreds long. It draws only the rows near the view. */
export function ListPage<Entry extends { id: string }>({ entries, renderEntry, children, ...header }: Props<Entry>) {
  return (
    <FlatList
      data={entries}
      renderItem={({ item, index }) => <View style={styles.entry}>{renderEntry(item, index)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          <PageHeader {...header} />
          {children}
        </View>
      }
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[frame.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // Room for a floating button or the home bar.
  content: { paddingBottom: extent.row + gap.xxl },
  header: { gap: gap.md, marginBottom: gap.md },
  entry: { marginBottom: gap.sm },
});
