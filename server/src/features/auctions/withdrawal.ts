import { randomUUID } from 'node:crypto';
import { NOW, type Queryable, type Transaction } from '../../platform/database/database';
import type { Auction } from './auction';
import { listValidBids, voidBids } from './bids';
import { replayBids, type Standing } from './standing';
import { changeAuction } from './transitions';

/** The unfinished auctions that have a valid bid by `bidderId` or to `sellerId`, earliest end first. */
export async function listAuctionIdsWithOpenBids(
  db: Queryable,
  filter: { bidderId: string } | { sellerId: string },
): Promise<string[]> {
  const auctions = await db
    .selectFrom('auctions')
    .innerJoin('bids', 'bids.auctionId', 'auctions.id')
    .select('auctions.id')
    .where((eb) => eb.and({ ...filter, isVoid: false }))
    .where('status', 'in', ['queued', 'open', 'settling'])
    .groupBy('auctions.id')
    .orderBy('endsAt')
    .execute();
  return auctions.map(({ id }) => id);
}

/** Makes the automatic bids in the public history agree with `standing`. Returns the count of valid public bids. */
async function correctPublicBids(
  tx: Transaction,
  auctionId: string,
  { leaderId, currentCents }: Standing,
): Promise<number> {
  if (leaderId === null || currentCents === null) return 0;
  await tx
    .updateTable('bids')
    .set({ isVoid: true })
    .where((eb) => eb.and({ auctionId, kind: 'automatic' }))
    .where('amountCents', '>', currentCents)
    .execute();
  const publicBids = (await listValidBids(tx, auctionId)).filter(
    ({ kind }) => kind === 'manual' || kind === 'automatic',
  );
  if (publicBids.some((bid) => bid.bidderId === leaderId && bid.amountCents === currentCents))
    return publicBids.length;
  await tx
    .insertInto('bids')
    .values({
      auctionId,
      id: randomUUID(),
      kind: 'automatic',
      bidderId: leaderId,
      amountCents: currentCents,
      createdAt: NOW,
    })
    .execute();
  return publicBids.length + 1;
}

/** Voids one bidder's bids on a locked auction. For the leader of a settling auction, use `passOverBidder`. */
export async function withdrawBidder(tx: Transaction, auction: Auction, bidderId: string): Promise<Auction> {
  await voidBids(tx, { auctionId: auction.id, bidderId });
  // The leader's charge has started, so the price stays.
  if (auction.status === 'settling') return auction;
  const bids = await listValidBids(tx, auction.id);
  if (auction.status === 'queued') return changeAuction(tx, auction, { bidCount: bids.length });
  const standing = replayBids(bids);
  return changeAuction(tx, auction, {
    ...standing,
    bidCount: await correctPublicBids(tx, auction.id, standing),
  });
}

/** For account deletion: deletes the auctions of a seller's timed listings, with their bids. */
export async function deleteListingAuctions(tx: Transaction, sellerId: string): Promise<void> {
  await tx.deleteFrom('auctions').where('sellerId', '=', sellerId).where('kind', '=', 'listing').execute();
}
