import { LegendList } from '@legendapp/list/react-native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { QueryPlaceholder, SkeletonRows } from './states';
import { EDGE } from './theme';

const GRID_GAP = 12;
/** In a browser, Legend List would pass these to the DOM. */
const PHONE_PROPS = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' as const } }) ?? {};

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

  return (
    // A hidden screen reports a width of 0, which would reset the columns and the scroll position.
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <LegendList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        extraData={renderItem}
        recycleItems={false}
        estimatedItemSize={estimatedItemSize}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 ? { columnGap: GRID_GAP, rowGap: EDGE } : undefined}
        onEndReached={loadNextPage}
        onRefresh={refreshList}
        refreshing={isRefreshing}
        {...PHONE_PROPS}
        style={styles.fill}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
        ListFooterComponent={
          query.hasNextPage ? (
            <QueryPlaceholder
              query={{ ...query, refetch: query.fetchNextPage }}
              skeleton={<SkeletonRows count={1} />}
            />
          ) : (
            footer
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In a browser, Legend List passes this style to the DOM, which has no `paddingHorizontal`.
  content: { paddingLeft: EDGE, paddingRight: EDGE, paddingBottom: EDGE },
});
