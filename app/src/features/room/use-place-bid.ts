import { auctionEndpoints, type BidInput } from '@lca/contract/auctions';
import { useRuntime, useUser } from '../../api/runtime';
import { useBidMutation } from '../../api/use-bid-mutation';
import { useStoredValue } from '../../api/use-stored-value';
import { useRoomShow, useRoomStore } from './room-store';
import { recordOwnBid } from './use-buyer-state';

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

/** A bid in flight lives here, apart from the confirmed state in the room's store. */
export function usePlaceBid({ onSuccess, onError }: BidCallbacks): BidPlacement {
  const { queryClient } = useRuntime();
  const { dispatch } = useRoomStore();
  const showId = useRoomShow().id;
  const bidderHandle = useUser()?.handle ?? '';
  const [acceptedTerms, setAcceptedTerms] = useStoredValue('accepted-bid-terms');

  const { placeBid, isSending } = useBidMutation(auctionEndpoints.bidOnLot, {
    onSuccess(receipt, { auctionId: lotId }) {
      dispatch({ type: 'bid_accepted', lotId, bidderHandle, receipt });
      recordOwnBid(queryClient, showId, {
        lotId,
        maxCents: receipt.maxCents ?? receipt.amountCents,
        isVoid: false,
      });
    },
    onError,
  });

  return {
    isSending,
    hasAcceptedTerms: Boolean(acceptedTerms),
    placeBid({ lotId, ...amounts }) {
      if (!acceptedTerms) setAcceptedTerms('yes');
      placeBid({ auctionId: lotId, ...amounts }, onSuccess);
    },
  };
}
