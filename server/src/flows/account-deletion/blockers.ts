import type { DeletionBlocker } from '@lca/contract/account-deletion';
import type { Expression } from 'kysely';
import { hasChargeableBid, listAuctionIdsWithOpenBids } from '../../features/auctions';
import { hasAcceptedTrade } from '../../features/trades';
import type { Queryable } from '../../platform/database/database';

interface BlockerRule extends DeletionBlocker {
  applies: (db: Queryable, userId: string) => Promise<boolean>;
}

async function hasRow(db: Queryable, query: Expression<unknown>): Promise<boolean> {
  const { isFound } = await db.selectNoFrom((eb) => eb.exists(query).as('isFound')).executeTakeFirstOrThrow();
  return Boolean(isFound);
}

function hasUndeliveredOrder(
  db: Queryable,
  column: 'buyerId' | 'sellerId',
  userId: string,
): Promise<boolean> {
  return hasRow(
    db,
    db
      .selectFrom('orders')
      .select('id')
      .where(column, '=', userId)
      .where('status', 'in', ['paid', 'shipped']),
  );
}

// In the order bid → payment → order, so that a sale which advances between two checks is seen by the later one.
const RULES: BlockerRule[] = [
  {
    code: 'live_show',
    message: "You're live. End your show first.",
    applies: (db, userId) =>
      hasRow(
        db,
        db.selectFrom('shows').select('id').where('hostId', '=', userId).where('status', '=', 'live'),
      ),
  },
  {
    code: 'open_bid',
    message: 'You have a bid that could still win. Wait for that auction to end.',
    applies: hasChargeableBid,
  },
  {
    code: 'auction_with_bids',
    message: 'One of your auctions has bids. Wait for it to end.',
    applies: async (db, sellerId) => (await listAuctionIdsWithOpenBids(db, { sellerId })).length > 0,
  },
  {
    code: 'pending_payment',
    message: 'A payment is still being confirmed. Wait for it to finish.',
    applies: (db, userId) =>
      hasRow(
        db,
        db
          .selectFrom('sales')
          .select('id')
          .where('status', 'in', ['waiting', 'charging'])
          .where((eb) => eb.or({ buyerId: userId, sellerId: userId })),
      ),
  },
  {
    code: 'undelivered_purchase',
    message: "Something you bought or won hasn't been delivered yet.",
    applies: (db, userId) => hasUndeliveredOrder(db, 'buyerId', userId),
  },
  {
    code: 'undelivered_sale',
    message: "Something you sold hasn't been delivered yet.",
    applies: (db, userId) => hasUndeliveredOrder(db, 'sellerId', userId),
  },
  {
    code: 'accepted_trade',
    message: 'You have an accepted trade. Finish or cancel it first.',
    applies: hasAcceptedTrade,
  },
];

export async function listDeletionBlockers(db: Queryable, userId: string): Promise<DeletionBlocker[]> {
  const blockers: DeletionBlocker[] = [];
  for (const { applies, ...blocker } of RULES) {
    if (await applies(db, userId)) blockers.push(blocker);
  }
  return blockers;
}
