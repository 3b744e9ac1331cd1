import type { AuctionEvent } from '@lca/contract/auctions';
import type { OrderEvent } from '@lca/contract/orders';
import { showBuyingEndpoints, type BuyerState, type OwnBid } from '@lca/contract/show-buying';
import type { SettlementEvent } from '@lca/contract/settlement';
import type { Lot, ShowEvent } from '@lca/contract/shows';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { getQueryKey, invalidateEndpoints, useApiQuery } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { useChannel, useUserChannel } from '../../api/use-channel';

const { getBuyerState } = showBuyingEndpoints;

/** Loads the viewer's state in a show, and refetches it after each event that changes it. Call it once per screen. */
export function useLiveBuyerState(showId: string): UseQueryResult<BuyerState> {
  const { queryClient } = useRuntime();
  const handle = useUser()?.handle;
  const input = { params: { id: showId } };
  const query = useApiQuery(getBuyerState, input);
  const refetchState = (): void => void query.refetch();

  useUserChannel<OrderEvent | SettlementEvent>({
    subscribed: refetchState,
    order_changed: refetchState,
    payment_declined: refetchState,
  });
  useChannel<ShowEvent | AuctionEvent>(`show:${showId}`, {
    // A pre-bid may have been passed over.
    lot_open({ lotId }) {
      const state = queryClient.getQueryData<BuyerState>(getQueryKey(getBuyerState, input));
      if (state?.bids.some((bid) => bid.lotId === lotId)) refetchState();
    },
    // The next lot can open before the charge ends, and already ships at the further-item price.
    lot_settling({ auction }) {
      if (auction.leaderHandle === handle) refetchState();
    },
  });
  return query;
}

/** Reads what `useLiveBuyerState` keeps current. Undefined while loading or signed out. */
export function useBuyerState(showId: string): BuyerState | undefined {
  return useApiQuery(getBuyerState, { params: { id: showId } }, { staleTime: Infinity }).data;
}

export function useOwnBid(lot: Lot): OwnBid | undefined {
  return useBuyerState(lot.showId)?.bids.find((bid) => bid.lotId === lot.id);
}

/** Adds an accepted bid to the cached state, so that no request has to follow it. */
export function recordOwnBid(queryClient: QueryClient, showId: string, bid: OwnBid): void {
  const queryKey = getQueryKey(getBuyerState, { params: { id: showId } });
  queryClient.setQueryData<BuyerState>(
    queryKey,
    (state) => state && { ...state, bids: [...state.bids.filter(({ lotId }) => lotId !== bid.lotId), bid] },
  );
  // A response in flight may predate the bid, and would overwrite it.
  if (queryClient.isFetching({ queryKey }) > 0) void invalidateEndpoints(queryClient, [getBuyerState]);
}
