import type { Queryable, Transaction } from '../../platform/database/database';
import { matchParticipant, OPEN_STATUSES } from './queries';
import { deleteShare } from './shares';

/** Also locks the user's pending offers, so that none is accepted before the caller's transaction ends. */
export async function hasAcceptedTrade(db: Queryable, userId: string): Promise<boolean> {
  const openTrades = await db
    .selectFrom('tradeOffers')
    .select('status')
    .where(matchParticipant(userId))
    .where('status', 'in', OPEN_STATUSES)
    .forUpdate()
    .execute();
  return openTrades.some((trade) => trade.status === 'accepted');
}

export async function removeTradeRecords(tx: Transaction, userId: string): Promise<void> {
  await deleteShare(tx, userId);
  await tx.deleteFrom('tradeOffers').where(matchParticipant(userId)).execute();
}
