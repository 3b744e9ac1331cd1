import type { AuctionEvent } from '@lca/contract/auctions';
import type { Transaction } from '../../platform/database/database';
import type { AuctionStatus } from '../../platform/database/schema.generated';
import { findLeaderHandle, publishAuctionEvent, saveAuction, type Auction } from './auction';
import { listValidBids, voidBids } from './bids';
import { EMPTY_STANDING, replayBids } from './standing';

// Every function here takes an auction that the caller has locked, and returns its new state.

const EVENT_TYPES: Record<AuctionStatus, AuctionEvent['type']> = {
  queued: 'lot_updated',
  open: 'lot_updated',
  settling: 'lot_settling',
  sold: 'lot_closed',
  unsold: 'lot_closed',
};

export async function changeAuction(
  tx: Transaction,
  previous: Auction,
  changes: Partial<Auction>,
): Promise<Auction> {
  const auction = { ...previous, ...changes, version: previous.version + 1 };
  const [leaderHandle] = await Promise.all([findLeaderHandle(tx, auction), saveAuction(tx, auction)]);
  publishAuctionEvent(tx, EVENT_TYPES[auction.status], auction, leaderHandle);
  return auction;
}

/** open → settling with the leader, or unsold without one. */
export function closeBidding(tx: Transaction, auction: Auction): Promise<Auction> {
  return changeAuction(tx, auction, { status: auction.leaderId ? 'settling' : 'unsold' });
}

/** settling → sold. */
export function markAuctionSold(tx: Transaction, auction: Auction): Promise<Auction> {
  return changeAuction(tx, auction, { status: 'sold' });
}

/** Any unfinished status → unsold. Nobody is charged; a charge already in flight is refunded by the settlement. */
export async function markAuctionUnsold(tx: Transaction, auction: Auction): Promise<Auction> {
  await voidBids(tx, { auctionId: auction.id });
  return changeAuction(tx, auction, { ...EMPTY_STANDING, status: 'unsold' });
}

/** settling → settling with the runner-up, or unsold when no bidder is left. */
export async function passOverBidder(tx: Transaction, auction: Auction, bidderId: string): Promise<Auction> {
  await voidBids(tx, { auctionId: auction.id, bidderId });
  const standing = replayBids(await listValidBids(tx, auction.id));
  return changeAuction(tx, auction, { ...standing, status: standing.leaderId ? 'settling' : 'unsold' });
}

/** queued → unsold for all of a show's auctions. No events: the show's own end announces it. */
export async function markQueuedAuctionsUnsold(tx: Transaction, showId: string): Promise<void> {
  await tx
    .updateTable('auctions')
    .set((eb) => ({ status: 'unsold', version: eb('version', '+', 1) }))
    .where('showId', '=', showId)
    .where('status', '=', 'queued')
    .execute();
}
