import { randomUUID } from 'node:crypto';
import { readDatabaseTime, type Transaction } from '../../platform/database/database';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';
import { lockAuction, saveAuction, type Auction } from './auction';
import type { BidHooks } from './bid-batch';
import { listValidBids, voidBids } from './bids';
import { replayBids, type Bid } from './standing';

type AuctionTerms = Pick<Auction, 'startCents' | 'hasAntiSnipe'>;

export async function createQueuedAuctions(
  tx: Transaction,
  auctions: (AuctionTerms & Pick<Auction, 'id' | 'kind' | 'sellerId' | 'showId'>)[],
): Promise<void> {
  await tx.insertInto('auctions').values(auctions).execute();
}

/** Locks an auction that its seller is about to edit or withdraw. Refuses once it has a bid or pre-bid. */
export async function lockAuctionWithoutBids(tx: Transaction, auctionId: string): Promise<Auction> {
  const auction = await lockAuction(tx, auctionId);
  if (!auction) throw createNotFoundError('auction');
  if (auction.bidCount > 0)
    throw createConflictError('has_bids', "This item has bids, so it can't be changed or withdrawn.");
  return auction;
}

export async function updateAuctionTerms(
  tx: Transaction,
  auction: Auction,
  terms: Partial<AuctionTerms & Pick<Auction, 'endsAt'>>,
): Promise<void> {
  await tx
    .updateTable('auctions')
    .set({ ...terms, version: auction.version + 1 })
    .where('id', '=', auction.id)
    .execute();
}

export async function deleteAuction(tx: Transaction, auction: Auction): Promise<void> {
  await tx.deleteFrom('auctions').where('id', '=', auction.id).execute();
}

/** Keeps each bidder's latest pre-bid if that bidder may still bid, and voids the rest. */
async function selectPreBids(tx: Transaction, hooks: BidHooks, auction: Auction): Promise<Bid[]> {
  if (auction.bidCount === 0) return [];
  const preBids = await listValidBids(tx, auction.id);
  const latestByBidder = new Map(preBids.map((bid) => [bid.bidderId, bid]));
  const checkBidder = await hooks.loadBidderCheck(tx, auction, [...latestByBidder.keys()]);

  const selected: Bid[] = [];
  for (const bid of preBids) {
    const isLatest = latestByBidder.get(bid.bidderId) === bid;
    if (isLatest && !checkBidder(bid.bidderId, bid.maxCents ?? bid.amountCents)) selected.push(bid);
    else await voidBids(tx, { auctionId: auction.id, id: bid.id });
  }
  return selected;
}

/** Opens a queued auction for `durationSec` and applies its pre-bids. The caller announces it. */
export async function openAuction(
  tx: Transaction,
  hooks: BidHooks,
  auctionId: string,
  durationSec: number,
): Promise<Auction> {
  const queued = await lockAuction(tx, auctionId);
  if (queued?.status !== 'queued')
    throw new Error(`Auction ${auctionId} must have status "queued" to be opened`);
  const preBids = await selectPreBids(tx, hooks, queued);
  const now = await readDatabaseTime(tx);

  const auction: Auction = {
    ...queued,
    ...replayBids(preBids),
    status: 'open',
    version: queued.version + 1,
    endsAt: new Date(now.getTime() + durationSec * 1000),
    bidCount: Math.min(preBids.length, 1),
  };
  await saveAuction(tx, auction);

  const { leaderId, currentCents } = auction;
  if (leaderId !== null && currentCents !== null) {
    // The pre-bids stay secret; the public history starts with the one bid that they result in.
    await tx
      .insertInto('bids')
      .values({
        auctionId,
        id: randomUUID(),
        kind: 'automatic',
        bidderId: leaderId,
        amountCents: currentCents,
        createdAt: now,
      })
      .execute();
    await hooks.onPriceChanged(
      tx,
      auction,
      preBids.map((bid) => bid.bidderId).filter((userId) => userId !== leaderId),
    );
  }
  return auction;
}
