import type { auctionEndpoints, BidInput, BidReceipt } from '@lca/contract/auctions';
import type { ApiClient } from '@lca/contract/client';
import { ApiError } from '@lca/contract/errors';
import type { listingEndpoints } from '@lca/contract/listings';

export type BidEndpoint = typeof auctionEndpoints.bidOnLot | typeof listingEndpoints.bidOnListing;
/** `auctionId` is the id of the lot or the listing. */
export type Bid = Omit<BidInput, 'id'> & { auctionId: string };

/** A maximum's `amountCents` follows the price, so it does not tell two bids apart. */
export function isSameBid(first: Bid, second: Bid): boolean {
  if (first.auctionId !== second.auctionId || first.maxCents !== second.maxCents) return false;
  return first.maxCents !== undefined || first.amountCents === second.amountCents;
}

/** If the price moved first, a bid is sent again at the new minimum, as long as its maximum covers that. */
export async function sendBid(
  api: ApiClient,
  endpoint: BidEndpoint,
  bid: Bid & BidInput,
): Promise<BidReceipt> {
  const { auctionId, ...body } = bid;
  try {
    return await api.call(endpoint, { params: { id: auctionId }, body });
  } catch (error) {
    const minimumCents = error instanceof ApiError ? error.body.minimumCents : undefined;
    if (minimumCents === undefined || bid.maxCents === undefined || bid.maxCents < minimumCents) throw error;
    return sendBid(api, endpoint, { ...bid, amountCents: minimumCents });
  }
}
