import { collectionEndpoints, type CollectionEvent, type CollectionItem } from '@lca/contract/collection';
import {
  ALL_CARDS_CHANNEL,
  MARKET_IMPORTS_CHANNEL,
  type CardEvent,
  type MarketImportEvent,
} from '@lca/contract/price-guide';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useChannel, useUserChannel } from '../../api/use-channel';
import type { QueryStatus } from '../../ui/states';
import type { AccountEvent } from '@lca/contract/accounts';
import { ALL_ITEMS_KEY, fetchItems, getCachedItems, refreshItems, type ItemSelector } from './item-cache';
import { applyEdits } from './outbox';
import { useOutbox } from './outbox-provider';

interface Collection {
  /** Includes unsent edits. Undefined until there is something to show. */
  items: CollectionItem[] | undefined;
  /** False while `items` holds only unsent edits, because the collection was never downloaded. */
  isComplete: boolean;
  query: QueryStatus;
}

/** The signed-in user's collection, kept current as it is edited anywhere and as its cards sell. */
export function useCollection(): Collection {
  const runtime = useRuntime();
  const { api, queryClient } = runtime;
  const { data, error, isPaused } = useQuery({
    queryKey: ALL_ITEMS_KEY,
    queryFn: () => fetchItems(api),
    // The socket subscribes again on both occasions, and that refetches.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    // Comparing items by index would copy all of them whenever one is inserted.
    structuralSharing: false,
  });
  const edits = useStore(useOutbox().store, (state) => state.edits);

  const refetch = (): Promise<void> =>
    invalidateEndpoints(queryClient, [collectionEndpoints.listItems, collectionEndpoints.getSummary]);
  const refreshSelection = (selector: ItemSelector): void =>
    void refreshItems(runtime, selector).catch(refetch);
  useUserChannel<CollectionEvent | AccountEvent>({
    subscribed: () => void refetch(),
    // Gains come and go with VIP.
    account_updated: () => void refetch(),
    collection_changed: ({ itemId }) => (itemId ? refreshSelection({ id: itemId }) : void refetch()),
  });
  useChannel<CardEvent>(ALL_CARDS_CHANNEL, {
    card_sales_changed({ cardId }) {
      if (getCachedItems(queryClient).some((item) => item.cardId === cardId)) refreshSelection({ cardId });
    },
  });
  useChannel<MarketImportEvent>(MARKET_IMPORTS_CHANNEL, { market_sales_imported: () => void refetch() });

  const items = useMemo(
    () => (data || edits.length > 0 ? applyEdits(data ?? [], edits) : undefined),
    [data, edits],
  );
  return { items, isComplete: data !== undefined, query: { error, isPaused, refetch } };
}
