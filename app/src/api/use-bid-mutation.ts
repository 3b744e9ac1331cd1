import type { BidInput, BidReceipt } from '@lca/contract/auctions';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { ApiError, isTransientError } from '@lca/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { invalidateEndpoints } from './queries';
import { useRuntime } from './runtime';
import { isSameBid, sendBid, type Bid, type BidEndpoint } from './send-bid';
import { shouldRetry } from './should-retry';

const RETRY_DELAY_MS = 300;

interface BidCallbacks {
  onSuccess: (receipt: BidReceipt, bid: Bid) => void;
  onError: (error: Error, retry: () => void) => void;
}

export interface BidMutation {
  /** Unlike `onSuccess`, `onPlaced` runs once after a double tap, and only while the caller is mounted. */
  placeBid: (bid: Bid, onPlaced?: () => void) => void;
  isSending: boolean;
}

/** Bids on a lot or a listing. */
export function useBidMutation(endpoint: BidEndpoint, { onSuccess, onError }: BidCallbacks): BidMutation {
  const { api, device, queryClient } = useRuntime();
  // A bid keeps its id until the server has decided it, so that a double tap or a retry counts once.
  const undecidedBid = useRef<Bid & BidInput>(null);

  const { mutate, isPending } = useMutation({
    mutationFn: (bid: Bid & BidInput) => sendBid(api, endpoint, bid),
    retry: shouldRetry,
    retryDelay: RETRY_DELAY_MS,
    onSuccess,
    onError(error, bid): void {
      device.playHaptic('warning');
      onError(error, () => mutate(bid));
      if (error instanceof ApiError && error.body.code === 'checkout_setup_required') {
        void invalidateEndpoints(queryClient, [checkoutSetupEndpoints.getCheckoutSetup]);
      }
    },
    onSettled(_receipt, error): void {
      if (!isTransientError(error)) undecidedBid.current = null;
    },
  });

  return {
    isSending: isPending,
    placeBid(bid, onPlaced) {
      const previousBid = undecidedBid.current;
      const id = previousBid && isSameBid(previousBid, bid) ? previousBid.id : device.createId();
      undecidedBid.current = { ...bid, id };
      device.playHaptic('tap');
      mutate(undecidedBid.current, { onSuccess: () => onPlaced?.() });
    },
  };
}
