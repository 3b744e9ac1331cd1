import { auctionEndpoints, type BidInput, type BidReceipt } from '@lca/contract/auctions';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import type { ApiClient } from '@lca/contract/client';
import { ApiError, isTransientError } from '@lca/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { useStoredValue } from '../../api/use-stored-value';
import { useRoomShow, useRoomStore } from './room-store';
import { recordOwnBid } from './use-buyer-state';

const RETRY_DELAY_MS = 300;

export type LotBid = Omit<BidInput, 'id'> & { lotId: string };

interface BidCallbacks {
  onSuccess?: () => void;
  onError: (error: Error, retry: () => void) => void;
}

interface BidPlacement {
  /** The caller shows the terms first, unless `hasAcceptedTerms`. Bidding accepts them. */
  placeBid: (bid: LotBid) => void;
  isSending: boolean;
  hasAcceptedTerms: boolean;
}

/** If the price moved first, a bid is sent again at the new minimum, as long as its maximum covers that. */
async function sendBid(api: ApiClient, bid: LotBid & BidInput): Promise<BidReceipt> {
  const { lotId, ...body } = bid;
  try {
    return await api.call(auctionEndpoints.bidOnLot, { params: { id: lotId }, body });
  } catch (error) {
    const minimumCents = error instanceof ApiError ? error.body.minimumCents : undefined;
    if (minimumCents === undefined || bid.maxCents === undefined || bid.maxCents < minimumCents) throw error;
    return sendBid(api, { ...bid, amountCents: minimumCents });
  }
}

/** A bid in flight lives here, apart from the confirmed state in the room's store. */
export function usePlaceBid({ onSuccess, onError }: BidCallbacks): BidPlacement {
  const { api, device, queryClient } = useRuntime();
  const { dispatch } = useRoomStore();
  const showId = useRoomShow().id;
  const bidderHandle = useUser()?.handle ?? '';
  const [acceptedTerms, setAcceptedTerms] = useStoredValue('accepted-bid-terms');

  const { mutate, isPending } = useMutation({
    mutationFn: (bid: LotBid & BidInput) => sendBid(api, bid),
    // Retries carry the same id, so the server counts the bid once.
    retry: (failureCount, error) => failureCount < 2 && isTransientError(error),
    retryDelay: RETRY_DELAY_MS,
    onSuccess(receipt, { lotId }): void {
      dispatch({ type: 'bid_accepted', lotId, bidderHandle, receipt });
      recordOwnBid(queryClient, showId, {
        lotId,
        maxCents: receipt.maxCents ?? receipt.amountCents,
        isVoid: false,
      });
      onSuccess?.();
    },
    onError(error, bid): void {
      device.playHaptic('warning');
      onError(error, () => mutate(bid));
      if (error instanceof ApiError && error.body.code === 'checkout_setup_required') {
        void invalidateEndpoints(queryClient, [checkoutSetupEndpoints.getCheckoutSetup]);
      }
    },
  });

  return {
    isSending: isPending,
    hasAcceptedTerms: Boolean(acceptedTerms),
    placeBid(bid) {
      device.playHaptic('tap');
      if (!acceptedTerms) setAcceptedTerms('yes');
      mutate({ ...bid, id: device.createId() });
    },
  };
}
