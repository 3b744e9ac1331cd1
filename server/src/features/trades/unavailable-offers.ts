import { sql } from 'kysely';
import { NOW, type Transaction } from '../../platform/database/database';
import { DESCRIPTION_COLUMNS } from '../collection';
import { matchParticipant, type TradeRow } from './queries';
import { deactivateShare } from './shares';
import { publishTradeUpdate } from './updates';

const CURRENT_DESCRIPTION = sql.join(
  DESCRIPTION_COLUMNS.map((column) => sql.ref(`collectionItems.${column}`)),
);
const OFFERED_DESCRIPTION = sql.join(DESCRIPTION_COLUMNS.map((column) => sql.ref(`tradeItems.${column}`)));

/** Why a pending offer can no longer be accepted, or null while it can. */
const WITHDRAWAL_REASON = sql<TradeRow['withdrawalReason']>`(case
  when exists (select from users where users.id in (from_id, to_id) and suspended_at is not null)
    or exists (select from blocks where (blocker_id, blocked_id) in ((from_id, to_id), (to_id, from_id)))
    then 'user_unavailable'
  when (select count(*) from vip_memberships where user_id in (from_id, to_id) and expires_at > ${NOW}) < 2
    then 'vip_ended'
  when exists (
    select from trade_items
    where trade_id = trade_offers.id and not exists (
      select from collection_items
      where collection_items.id = item_id and user_id = owner_id and quantity > reserved_quantity
        and (${CURRENT_DESCRIPTION}) is not distinct from (${OFFERED_DESCRIPTION})
    )
  ) then 'item_unavailable'
end)::trade_withdrawal_reason`;

/** Withdraws the pending offers that can no longer be accepted: those of `userId`, or everyone's without it. */
export async function withdrawUnavailableOffers(tx: Transaction, userId?: string): Promise<void> {
  // Locks in id order, so that the sweep and a request cannot deadlock.
  let query = tx
    .selectFrom('tradeOffers')
    .selectAll()
    .select(WITHDRAWAL_REASON.as('reason'))
    .where('status', '=', 'pending')
    .where(WITHDRAWAL_REASON, 'is not', null)
    .orderBy('id')
    .forUpdate();
  if (userId) query = query.where(matchParticipant(userId));

  for (const offer of await query.execute()) {
    await tx
      .updateTable('tradeOffers')
      .set({ status: 'withdrawn', withdrawalReason: offer.reason })
      .where('id', '=', offer.id)
      .execute();
    await publishTradeUpdate(tx, offer, 'withdrawn', null);
  }
}

/** Runs once the user's VIP membership has ended. Accepted trades continue. */
export async function endSharingAndOffers(tx: Transaction, userId: string): Promise<void> {
  await deactivateShare(tx, userId);
  await withdrawUnavailableOffers(tx, userId);
}
