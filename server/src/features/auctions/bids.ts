import type { Queryable, Transaction } from '../../platform/database/database';
import type { Bid } from './standing';

export type StoredBid = Bid & { id: string; createdAt: Date };

/** The bids that can still win, in the order that they were accepted. */
export function listValidBids(db: Queryable, auctionId: string): Promise<StoredBid[]> {
  return db
    .selectFrom('bids')
    .select(['id', 'kind', 'bidderId', 'amountCents', 'maxCents', 'createdAt'])
    .where('auctionId', '=', auctionId)
    .where('isVoid', '=', false)
    .orderBy('sequence')
    .execute();
}

export async function voidBids(
  tx: Transaction,
  filter: { auctionId: string; bidderId?: string; id?: string },
): Promise<void> {
  await tx
    .updateTable('bids')
    .set({ isVoid: true })
    .where((eb) => eb.and(filter))
    .execute();
}

/** True while a bid of `userId` could be charged. An outbid one counts: its bidder may become the runner-up. */
export async function hasChargeableBid(db: Queryable, userId: string): Promise<boolean> {
  const bid = await db
    .selectFrom('bids')
    .innerJoin('auctions', 'auctions.id', 'bids.auctionId')
    .select('bids.id')
    .where('bidderId', '=', userId)
    .where('isVoid', '=', false)
    .where('auctions.status', 'in', ['queued', 'open', 'settling'])
    .limit(1)
    .executeTakeFirst();
  return bid !== undefined;
}
