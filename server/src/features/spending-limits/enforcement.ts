import { formatCents } from '@lca/contract/money';
import type { Transaction } from '../../platform/database/database';
import { createBidRefusal, type LoadBidderCheck } from '../auctions';
import type { Sale } from '../orders';
import { getShowRow } from '../shows';
import { listCommitments } from './commitments';
import { addBid, addCharge, calculateCommittedCents } from './committed-amount';
import { lockSpendingLimits } from './limits';

function findExcessMessage(committedCents: number, limitCents: number): string | null {
  if (committedCents <= limitCents) return null;
  const excess = formatCents(committedCents - limitCents);
  return `With shipping and tax, that would put you ${excess} over your ${formatCents(limitCents)} limit for this show.`;
}

/** Checks bids, raised maximums and pre-bids. One query when no bidder has a limit, and three when any number do. */
export const loadSpendingLimitCheck: LoadBidderCheck = async (tx, { id: auctionId, showId }, bidderIds) => {
  if (showId === null) return () => null;
  const limits = await lockSpendingLimits(tx, showId, bidderIds);
  if (limits.length === 0) return () => null;

  const limitsByUserId = new Map(limits.map((limit) => [limit.userId, limit]));
  const show = await getShowRow(tx, showId);
  const commitments = await listCommitments(tx, showId, [...limitsByUserId.keys()]);

  return (bidderId, maxCents) => {
    const limit = limitsByUserId.get(bidderId);
    if (!limit) return null;
    const ownCommitments = commitments.filter((commitment) => commitment.buyerId === bidderId);
    const committedCents = calculateCommittedCents(
      addBid(ownCommitments, auctionId, maxCents),
      show,
      limit.taxRate,
    );
    const message = findExcessMessage(committedCents, limit.limitCents);
    return message === null ? null : createBidRefusal('spending_limit', message);
  };
};

/** Checks every charge in a show: a winner's, a runner-up's and a fixed-price spot's. */
export async function findSpendingLimitRefusal(
  tx: Transaction,
  { showId, buyerId, sourceId }: Pick<Sale, 'showId' | 'buyerId' | 'sourceId'>,
  totalCents: number,
): Promise<string | null> {
  if (showId === null) return null;
  const [limit] = await lockSpendingLimits(tx, showId, [buyerId]);
  if (!limit) return null;

  const show = await getShowRow(tx, showId);
  const commitments = addCharge(await listCommitments(tx, showId, [buyerId]), sourceId, totalCents);
  return findExcessMessage(calculateCommittedCents(commitments, show, limit.taxRate), limit.limitCents);
}
