import { sql } from 'kysely';
import { createBidRefusal, type LoadBidderCheck } from '../../features/auctions';
import { isRemovedFromShow, REMOVED_FROM_SHOW } from '../../features/moderation';
import { isBlockedBy } from '../../features/social';

const ACCOUNT_INACTIVE = createBidRefusal('suspended', 'This account can no longer bid.');
const BLOCKED_BY_SELLER = createBidRefusal('blocked', "You can't bid on this seller's items.");
const REMOVED = createBidRefusal(REMOVED_FROM_SHOW.body.code, REMOVED_FROM_SHOW.message);
const SELLER_SUSPENDED = createBidRefusal('auction_closed', 'Auction closed.');

/** Refuses suspended, deleted, removed and blocked bidders, and every bid to a suspended seller. */
export const loadModerationCheck: LoadBidderCheck = async (tx, { sellerId, showId }, bidderIds) => {
  const bidders = await tx
    .selectFrom('users')
    .select([
      'id',
      'suspendedAt',
      'deletedAt',
      isRemovedFromShow(showId, 'users.id').as('isRemoved'),
      isBlockedBy(sellerId, 'users.id').as('isBlocked'),
      tx.selectFrom('users').select('suspendedAt').where('id', '=', sellerId).as('sellerSuspendedAt'),
    ])
    .where('id', '=', sql<string>`any(${bidderIds})`)
    // A bid's foreign key takes this lock anyway. Taking it here orders the bid with `lockAccount`.
    .forKeyShare()
    .execute();
  const biddersById = new Map(bidders.map((bidder) => [bidder.id, bidder]));

  return (bidderId) => {
    const bidder = biddersById.get(bidderId);
    if (!bidder || bidder.suspendedAt || bidder.deletedAt) return ACCOUNT_INACTIVE;
    if (bidder.sellerSuspendedAt) return SELLER_SUSPENDED;
    if (bidder.isBlocked) return BLOCKED_BY_SELLER;
    return bidder.isRemoved ? REMOVED : null;
  };
};
