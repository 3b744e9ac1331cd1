import type { ApiClient } from '@lca/contract/client';
import { collectionEndpoints, MAX_ITEMS_PER_PAGE, type CollectionItem } from '@lca/contract/collection';
import type { Page } from '@lca/contract/common';
import { priceGuideEndpoints, UNGRADED_KEY, type Estimate, type ValuedCard } from '@lca/contract/price-guide';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { invalidateEndpoints } from '../../api/queries';
import type { Runtime } from '../../api/runtime';

/** The whole collection is one query, so that search, sort and filter work offline. */
export const ALL_ITEMS_KEY = [collectionEndpoints.listItems.path, 'all'];

export type ItemSelector = { id: string } | { cardId: string };

export async function fetchItems(api: ApiClient, selector?: ItemSelector): Promise<CollectionItem[]> {
  const items: CollectionItem[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<CollectionItem> = await api.call(collectionEndpoints.listItems, {
      query: { ...selector, cursor, limit: MAX_ITEMS_PER_PAGE },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function getCachedItems(queryClient: QueryClient): CollectionItem[] {
  return queryClient.getQueryData<CollectionItem[]>(ALL_ITEMS_KEY) ?? [];
}

/** Replaces the cached items that `selector` matches with the server's, rather than download all of them again. */
export async function refreshItems(
  { api, queryClient, session }: Runtime,
  selector: ItemSelector,
): Promise<void> {
  const userId = session.getState().credentials?.user.id;
  const freshItems = await fetchItems(api, selector);
  if (session.getState().credentials?.user.id !== userId) return;

  const freshIds = new Set(freshItems.map((item) => item.id));
  const isReplaced = (item: CollectionItem): boolean =>
    freshIds.has(item.id) || ('id' in selector && item.id === selector.id);
  // A download that started before the change would overwrite it, so it starts again.
  const isDownloading = queryClient.isFetching({ queryKey: ALL_ITEMS_KEY }) > 0;
  queryClient.setQueryData<CollectionItem[]>(
    ALL_ITEMS_KEY,
    (items) => items && [...freshItems, ...items.filter((item) => !isReplaced(item))],
  );
  const { getSummary, listItems } = collectionEndpoints;
  void invalidateEndpoints(queryClient, isDownloading ? [getSummary, listItems] : [getSummary]);
}

/** The value of a card and grade as this device last saw it, to show with an edit that is not sent yet. */
export function findCachedEstimate(
  queryClient: QueryClient,
  cardId: string,
  grade: string | null,
): Estimate | null {
  const heldItem = getCachedItems(queryClient).find((item) => item.cardId === cardId && item.grade === grade);
  if (heldItem) return heldItem.estimate;

  const profiles = queryClient
    .getQueriesData<ValuedCard>({ queryKey: [priceGuideEndpoints.getCard.path] })
    .flatMap(([, profile]) => profile ?? []);
  const searchResults = queryClient
    .getQueriesData<InfiniteData<Page<ValuedCard>>>({
      queryKey: [priceGuideEndpoints.searchCards.path, {}, 'pages'],
    })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
  const gradeKey = grade ?? UNGRADED_KEY;
  return (
    [...profiles, ...searchResults].find((card) => card.id === cardId && card.gradeKey === gradeKey)
      ?.estimate ?? null
  );
}
