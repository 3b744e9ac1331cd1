import type { Transaction } from '../../platform/database/database';
import type { Auction } from './auction';
import type { BidRefusal, BidRequest } from './decide-bid';

/** Returns why `bidderId` may not commit to paying up to `maxCents`, or null. */
export type BidderCheck = (bidderId: string, maxCents: number) => BidRefusal | null;

/** Loads what other features know about `bidderIds`. */
export type LoadBidderCheck = (
  tx: Transaction,
  auction: Auction,
  bidderIds: string[],
) => Promise<BidderCheck>;

/**
 * Checks the bidders of one batch on demand. Of a crowd that bids the same amount only the first can be accepted, so
 * the first bidder of each amount is loaded first, and the rest only if one of them is needed after all.
 */
export function createBatchBidderCheck(
  tx: Transaction,
  loadCheck: LoadBidderCheck,
  auction: Auction,
  requests: BidRequest[],
): (request: BidRequest) => Promise<BidRefusal | null> {
  const firstBidderIds = new Set(
    new Map(requests.toReversed().map(({ amountCents, bidderId }) => [amountCents, bidderId])).values(),
  );
  let checkFirstBidder: BidderCheck | undefined;
  let checkAnyBidder: BidderCheck | undefined;

  return async ({ bidderId, amountCents, maxCents = amountCents }) => {
    if (firstBidderIds.has(bidderId)) {
      checkFirstBidder ??= await loadCheck(tx, auction, [...firstBidderIds]);
      return checkFirstBidder(bidderId, maxCents);
    }
    checkAnyBidder ??= await loadCheck(
      tx,
      auction,
      requests.map((request) => request.bidderId),
    );
    return checkAnyBidder(bidderId, maxCents);
  };
}
