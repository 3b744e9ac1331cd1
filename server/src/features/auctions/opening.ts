import { randomUUID } from 'node:crypto';
import { readDatabaseTime, type Transaction } from '../../platform/database/database';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';
import { lockAuction, saveAuction, type Auction } from './auction';
import type { BidHooks } from './bid-batch';
import { listValidBids, voidBids, type StoredBid } from './bids';
import { replayBids } from './standing';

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
async function selectPreBids(tx: Transaction, hooks: BidHooks, auction: Auction): Promise<StoredBid[]> {
  if (auction.bidCount === 0) return [];
  const preBids = await listValidBids(tx, auction.id);
  const latestByBidder = new Map(preBids.map((bid) => [bid.bidderId, bid]));
  const checkBidder = await hooks.loadBidderCheck(tx, auction, [...latestByBidder.keys()]);

  const selected: StoredBid[] = [];
  for (const bid of preBids) {
    const isLatest = latestByBidder.get(bid.bidderId) === bid;
    if (isLatest && !checkBidder(bid.bidderId, bid.maxCents ?? bid.amountCents)) selected.push(bid);
    else await voidBids(tx, { auctionId: auction.id, id: bid.id });
  }
  return selected;
}

/**
 * Starts the public history: each beaten pre-bid at its maximum, then the leader's at the opening price. Each keeps the
 * time at which it was placed, since that decides a tie.
 */
async function insertOpeningBids(
  tx: Transaction,
  auctionId: string,
  preBids: StoredBid[],
  { leaderId, currentCents }: { leaderId: string; currentCents: number },
): Promise<void> {
  const rows = preBids.map(({ bidderId, amountCents, maxCents, createdAt }) => ({
    auctionId,
    id: randomUUID(),
    kind: 'automatic' as const,
    bidderId,
    amountCents: bidderId === leaderId ? currentCents : (maxCents ?? amountCents),
    createdAt,
  }));
  const beatenRows = rows
    .filter((row) => row.bidderId !== leaderId)
    .sort((first, second) => first.amountCents - second.amountCents);
  const leaderRows = rows.filter((row) => row.bidderId === leaderId);
  await tx
    .insertInto('bids')
    .values([...beatenRows, ...leaderRows])
    .execute();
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
    bidCount: preBids.length,
  };
  await saveAuction(tx, auction);

  const { leaderId, currentCents } = auction;
  if (leaderId !== null && currentCents !== null) {
    await insertOpeningBids(tx, auctionId, preBids, { leaderId, currentCents });
    await hooks.onPriceChanged(
      tx,
      auction,
      preBids.map((bid) => bid.bidderId).filter((userId) => userId !== leaderId),
    );
  }
  return auction;
}
