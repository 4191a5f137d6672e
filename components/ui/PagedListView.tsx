import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, CONTENT_COLUMN, SPACING } from '@/constants/layout';
import type { PagedList, Resource } from '@/types/resource';

import { ResourceView } from './ResourceView';

interface PagedListViewProps<Item> {
  list: Resource<PagedList<Item>>;
  /** Each row supplies its own bottom margin. */
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement;
  onRetry: () => void;
  onEndReached: () => void;
}

/** A virtualized list with its loading, error and empty states. */
export function PagedListView<Item extends { id: string }>({
  list,
  renderItem,
  header,
  footer,
  emptyState,
  onRetry,
  onEndReached,
}: PagedListViewProps<Item>): ReactElement {
  const items = list.status === 'ready' ? list.data.items : [];
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index, items)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <ResourceView resource={list} onRetry={onRetry}>
          {() => emptyState}
        </ResourceView>
      }
      onEndReached={() => onEndReached()}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a FloatingButton.
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    paddingTop: SPACING.card,
    paddingBottom: BUTTON_HEIGHT + SPACING.section,
  },
  header: { gap: SPACING.gap, marginBottom: SPACING.gap },
});
