import type { Address } from '@lca/contract/checkout-setup';
import type { BuyerState, OwnBid, Win } from '@lca/contract/show-buying';
import { sql } from 'kysely';
import { loadAddresses } from '../../features/accounts';
import { getShowRow, type ShowRow } from '../../features/shows';
import {
  calculateCommittedCents,
  getNextShippingCents,
  listCommitments,
  loadSpendingLimits,
  type Commitment,
  type SpendingLimit,
} from '../../features/spending-limits';
import type { Queryable, Transaction } from '../../platform/database/database';
import { groupBy } from '../../platform/group-by';

/** What is stored about one buyer in one show. */
interface BuyerRecords {
  show: ShowRow;
  address: Address | undefined;
  limit: SpendingLimit | undefined;
  wins: Win[];
  commitments: Commitment[];
  bids: OwnBid[];
}

function listWins(db: Queryable, showId: string, buyerIds: string[]): Promise<(Win & { buyerId: string })[]> {
  return db
    .selectFrom('orders')
    .select(['id', 'buyerId', 'title', 'photoUrl', 'itemCents', 'shippingCents', 'taxCents', 'totalCents'])
    .where('showId', '=', showId)
    .where('buyerId', '=', sql<string>`any(${buyerIds})`)
    .where('status', 'not in', ['cancelled', 'refunded'])
    .orderBy('createdAt', 'desc')
    .execute();
}

function listOwnBids(
  db: Queryable,
  showId: string,
  bidderIds: string[],
): Promise<(OwnBid & { bidderId: string })[]> {
  return db
    .selectFrom('bids')
    .innerJoin('auctions', 'auctions.id', 'bids.auctionId')
    .distinctOn(['auctionId', 'bidderId'])
    .select((eb) => [
      'auctionId as lotId',
      'bidderId',
      eb.fn.coalesce('maxCents', 'amountCents').as('maxCents'),
      'isVoid',
    ])
    .where('showId', '=', showId)
    .where('bidderId', '=', sql<string>`any(${bidderIds})`)
    .where('bids.kind', '!=', 'automatic')
    .orderBy('auctionId')
    .orderBy('bidderId')
    .orderBy('sequence', 'desc')
    .execute();
}

/** One result for each of `buyerIds`, in order. */
export async function listBuyerRecords(
  tx: Transaction,
  showId: string,
  buyerIds: string[],
): Promise<BuyerRecords[]> {
  const [show, addressesByUserId, limitsByUserId, wins, commitments, bids] = await Promise.all([
    getShowRow(tx, showId),
    loadAddresses(tx, buyerIds),
    loadSpendingLimits(tx, showId, buyerIds),
    listWins(tx, showId, buyerIds),
    listCommitments(tx, showId, buyerIds),
    listOwnBids(tx, showId, buyerIds),
  ]);
  const winsByBuyerId = groupBy(wins, (win) => win.buyerId);
  const commitmentsByBuyerId = groupBy(commitments, (commitment) => commitment.buyerId);
  const bidsByBidderId = groupBy(bids, (bid) => bid.bidderId);
  return buyerIds.map((buyerId) => ({
    show,
    address: addressesByUserId.get(buyerId),
    limit: limitsByUserId.get(buyerId),
    wins: winsByBuyerId.get(buyerId) ?? [],
    commitments: commitmentsByBuyerId.get(buyerId) ?? [],
    bids: bidsByBidderId.get(buyerId) ?? [],
  }));
}

export function calculateBuyerState(
  { show, limit, wins, commitments, bids }: BuyerRecords,
  taxRate: number | null,
): BuyerState {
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
    bids,
  };
}
