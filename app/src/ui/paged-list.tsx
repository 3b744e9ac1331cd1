import { LegendList } from '@legendapp/list/react-native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_PROPS } from './list-props';
import { QueryPlaceholder, SkeletonRows } from './states';
import { EDGE } from './theme';

/** Cells pad themselves: Legend List's own column gap shifts the grid differently on phones and in browsers. */
const CELL_PADDING = 6;

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  estimatedItemSize: number;
  empty: ReactElement;
  skeleton?: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Makes a grid of at least two columns, with as many as fit at this width. */
  minColumnWidth?: number;
}

/** An endlessly scrolling list with its loading, empty, failed and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  estimatedItemSize,
  empty,
  skeleton,
  header,
  footer,
  minColumnWidth,
}: PagedListProps<Item>): ReactNode {
  const [width, setWidth] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const columnCount = minColumnWidth ? Math.max(2, Math.floor(width / minColumnWidth)) : 1;

  // An item whose sort key changed between two requests can be on both pages.
  const items = useMemo(
    () => [...new Map(query.data?.map((item) => [item.id, item])).values()],
    [query.data],
  );

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const nextPagePlaceholder = (
    <QueryPlaceholder
      query={{ ...query, refetch: query.fetchNextPage }}
      skeleton={<SkeletonRows count={1} />}
    />
  );

  return (
    // A hidden screen reports a width of 0, which would reset the columns and the scroll position.
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <LegendList
        {...LIST_PROPS}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, columnCount > 1 && styles.gridCell]}>{renderItem(item)}</View>
        )}
        extraData={renderItem}
        recycleItems={false}
        estimatedItemSize={estimatedItemSize}
        numColumns={columnCount}
        onEndReached={loadNextPage}
        onRefresh={refreshList}
        refreshing={isRefreshing}

        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.cell}>{header}</View>}
        ListEmptyComponent={
          <View style={styles.cell}>
            {query.data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
          </View>
        }
        ListFooterComponent={
          <View style={styles.cell}>{query.hasNextPage ? nextPagePlaceholder : footer}</View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In a browser, Legend List passes this style to the DOM, which has no `paddingHorizontal`.
  content: { paddingLeft: EDGE - CELL_PADDING, paddingRight: EDGE - CELL_PADDING, paddingBottom: EDGE },
  cell: { paddingHorizontal: CELL_PADDING },
  gridCell: { paddingBottom: EDGE },
});
