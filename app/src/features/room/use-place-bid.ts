import { auctionEndpoints, type BidInput } from '@lca/contract/auctions';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { ApiError, isTransientError } from '@lca/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { showErrorToast } from '../../ui/toast';
import { useRoomStore } from './room-store';

const RETRY_DELAY_MS = 300;

export type LotBid = Omit<BidInput, 'id'> & { lotId: string };

/** A bid in flight lives here, apart from the confirmed state in the room's store. */
export function usePlaceBid(): { placeBid: (bid: LotBid) => void; isSending: boolean } {
  const { api, device, queryClient } = useRuntime();
  const { dispatch } = useRoomStore();
  const bidderHandle = useUser()?.handle ?? '';

  const { mutate, isPending } = useMutation({
    mutationFn: ({ lotId, ...body }: LotBid & BidInput) =>
      api.call(auctionEndpoints.bidOnLot, { params: { id: lotId }, body }),
    // Retries carry the same id, so the server counts the bid once.
    retry: (failureCount, error) => failureCount < 2 && isTransientError(error),
    retryDelay: RETRY_DELAY_MS,
    onSuccess: (receipt, { lotId }) => dispatch({ type: 'bid_accepted', lotId, bidderHandle, receipt }),
    onError(error, bid): void {
      device.playHaptic('warning');
      showErrorToast(error, () => mutate(bid));
      if (error instanceof ApiError && error.body.code === 'checkout_setup_required') {
        void invalidateEndpoints(queryClient, [checkoutSetupEndpoints.getCheckoutSetup]);
      }
    },
  });

  return {
    isSending: isPending,
    placeBid(bid) {
      device.playHaptic('tap');
      mutate({ ...bid, id: device.createId() });
    },
  };
}
