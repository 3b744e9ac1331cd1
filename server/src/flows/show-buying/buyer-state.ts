import type { BuyerState, OwnBid, Win } from '@lca/contract/show-buying';
import { getShowRow } from '../../features/shows';
import {
  calculateCommittedCents,
  findSpendingLimit,
  getNextShippingCents,
  listCommitments,
} from '../../features/spending-limits';
import type { Queryable } from '../../platform/database/database';

function listWins(db: Queryable, showId: string, buyerId: string): Promise<Win[]> {
  return db
    .selectFrom('orders')
    .select(['id', 'title', 'photoUrl', 'itemCents', 'shippingCents', 'taxCents', 'totalCents'])
    .where((eb) => eb.and({ showId, buyerId }))
    .where('status', 'not in', ['cancelled', 'refunded'])
    .orderBy('createdAt', 'desc')
    .execute();
}

function listOwnBids(db: Queryable, showId: string, bidderId: string): Promise<OwnBid[]> {
  return db
    .selectFrom('bids')
    .innerJoin('auctions', 'auctions.id', 'bids.auctionId')
    .distinctOn('auctionId')
    .select((eb) => [
      'auctionId as lotId',
      eb.fn.coalesce('maxCents', 'amountCents').as('maxCents'),
      'isVoid',
    ])
    .where((eb) => eb.and({ showId, bidderId }))
    .where('bids.kind', '!=', 'automatic')
    .orderBy('auctionId')
    .orderBy('sequence', 'desc')
    .execute();
}

export async function getBuyerState(
  db: Queryable,
  showId: string,
  userId: string,
  taxRate: number | null,
): Promise<BuyerState> {
  const show = await getShowRow(db, showId);
  const limit = await findSpendingLimit(db, { showId, userId });
  const wins = await listWins(db, showId, userId);
  const commitments = await listCommitments(db, showId, [userId]);
  return {
    taxRate,
    nextShippingCents: getNextShippingCents(
      commitments.filter((commitment) => commitment.stage !== 'leading'),
      show,
    ),
    wins,
    totalCents: wins.reduce((sumCents, win) => sumCents + win.totalCents, 0),
    limitCents: limit?.limitCents ?? null,
    committedCents: calculateCommittedCents(commitments, show, taxRate ?? limit?.taxRate ?? 0),
    bids: await listOwnBids(db, showId, userId),
  };
}
