import type { BidInput } from '@lca/contract/auctions';
import type { ErrorBody } from '@lca/contract/errors';
import { getMinimumBidCents } from '@lca/contract/increments';
import { formatCents } from '@lca/contract/money';
import type { Auction } from './auction';
import { applyBid, type Bid } from './standing';

const ANTI_SNIPE_MS = 10_000;

export type BidRequest = BidInput & { bidderId: string; bidderHandle: string };

export interface BidRefusal {
  status: 403 | 404 | 409;
  body: ErrorBody;
}

export interface BidAcceptance {
  auction: Auction;
  bid: Bid;
  automaticBids: Bid[];
}

export type BidDecision = BidAcceptance | { refusal: BidRefusal };

export function createBidRefusal(code: string, message: string): BidRefusal {
  return { status: 409, body: { code, message } };
}

function findRefusal(
  auction: Auction,
  { bidderId, amountCents, maxCents }: BidRequest,
  now: Date,
): BidRefusal | null {
  if (bidderId === auction.sellerId)
    return { status: 403, body: { code: 'own_item', message: "You can't bid on your own item." } };

  if (auction.status === 'queued') {
    if (maxCents === undefined) return createBidRefusal('auction_not_open', "This lot hasn't opened yet.");
  } else if (auction.status !== 'open' || auction.endsAt === null || now >= auction.endsAt) {
    return createBidRefusal('auction_closed', 'Auction closed.');
  }

  if (bidderId === auction.leaderId) {
    const isRaise = maxCents !== undefined && maxCents > (auction.leaderMaxCents ?? 0);
    return isRaise ? null : createBidRefusal('already_winning', "You're already winning");
  }

  const minimumCents = getMinimumBidCents(auction);
  if (amountCents >= minimumCents) return null;
  return {
    status: 409,
    body: {
      code: 'bid_too_low',
      message: `The minimum bid is now ${formatCents(minimumCents)}.`,
      minimumCents,
    },
  };
}

function extendEnd({ endsAt, hasAntiSnipe }: Auction, now: Date): Date | null {
  if (!hasAntiSnipe || endsAt === null) return endsAt;
  return new Date(Math.max(endsAt.getTime(), now.getTime() + ANTI_SNIPE_MS));
}

/** Every rule of bidding, as a pure function. `now` is the database's time, read after the auction was locked. */
export function decideBid(auction: Auction, request: BidRequest, now: Date): BidDecision {
  const refusal = findRefusal(auction, request, now);
  if (refusal) return { refusal };

  const amounts = {
    bidderId: request.bidderId,
    amountCents: request.amountCents,
    maxCents: request.maxCents ?? null,
  };
  const version = auction.version + 1;

  if (auction.status === 'queued') {
    return {
      auction: { ...auction, version, bidCount: auction.bidCount + 1 },
      bid: { kind: 'pre_bid', ...amounts },
      automaticBids: [],
    };
  }

  if (request.bidderId === auction.leaderId) {
    // A raised maximum is secret: no new version, no event and no extension.
    const bid: Bid = { kind: 'raise', ...amounts };
    return { auction: { ...auction, ...applyBid(auction, bid).standing }, bid, automaticBids: [] };
  }

  const bid: Bid = { kind: 'manual', ...amounts };
  const { standing, automaticBids } = applyBid(auction, bid);
  const bidCount = auction.bidCount + 1 + automaticBids.length;
  return {
    auction: { ...auction, ...standing, version, bidCount, endsAt: extendEnd(auction, now) },
    bid,
    automaticBids,
  };
}
