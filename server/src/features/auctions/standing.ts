import { addIncrement } from '@lca/contract/increments';
import type { BidKind } from '../../platform/database/schema.generated';

/** Who leads, at what price, and up to which secret maximum. All null before the first bid. */
export interface Standing {
  leaderId: string | null;
  currentCents: number | null;
  leaderMaxCents: number | null;
}

export interface Bid {
  kind: BidKind;
  bidderId: string;
  amountCents: number;
  maxCents: number | null;
}

export interface StandingChange {
  standing: Standing;
  /** The bids that maximums placed in response, in order. */
  automaticBids: Bid[];
}

export const EMPTY_STANDING: Standing = { leaderId: null, currentCents: null, leaderMaxCents: null };

function createAutomaticBid(bidderId: string, amountCents: number): Bid {
  return { kind: 'automatic', bidderId, amountCents, maxCents: null };
}

/**
 * Applies one accepted bid. The higher maximum leads, the earlier of two equal ones, at the lower of itself and
 * the beaten maximum plus an increment. A bid's exact amount is never reduced.
 */
export function applyBid({ leaderId, currentCents, leaderMaxCents }: Standing, bid: Bid): StandingChange {
  const { bidderId, amountCents } = bid;
  const maxCents = bid.maxCents ?? amountCents;

  if (leaderId === null || currentCents === null || leaderMaxCents === null) {
    return {
      standing: { leaderId: bidderId, currentCents: amountCents, leaderMaxCents: maxCents },
      automaticBids: [],
    };
  }

  if (bidderId === leaderId) {
    const priceCents = bid.kind === 'raise' ? currentCents : Math.max(currentCents, amountCents);
    return {
      standing: { leaderId, currentCents: priceCents, leaderMaxCents: Math.max(leaderMaxCents, maxCents) },
      automaticBids: [],
    };
  }

  const automaticBids: Bid[] = [];
  if (maxCents <= leaderMaxCents) {
    const priceCents = Math.max(currentCents, Math.min(leaderMaxCents, addIncrement(maxCents)));
    if (maxCents > amountCents) automaticBids.push(createAutomaticBid(bidderId, maxCents));
    automaticBids.push(createAutomaticBid(leaderId, priceCents));
    return { standing: { leaderId, currentCents: priceCents, leaderMaxCents }, automaticBids };
  }

  const priceCents = Math.max(amountCents, Math.min(maxCents, addIncrement(leaderMaxCents)));
  if (leaderMaxCents >= amountCents) automaticBids.push(createAutomaticBid(leaderId, leaderMaxCents));
  if (priceCents > amountCents) automaticBids.push(createAutomaticBid(bidderId, priceCents));
  return {
    standing: { leaderId: bidderId, currentCents: priceCents, leaderMaxCents: maxCents },
    automaticBids,
  };
}

/** The standing that `bids` give on their own. Automatic bids are recalculated, so an omitted bidder raises no price. */
export function replayBids(bids: Bid[]): Standing {
  return bids
    .filter((bid) => bid.kind !== 'automatic')
    .reduce((standing, bid) => applyBid(standing, bid).standing, EMPTY_STANDING);
}
