import type { VipSubscription } from '@lca/contract/vip';
import { sql } from 'kysely';
import { NOW, type Queryable } from '../../platform/database/database';

function getStatus(period: {
  provisionalUntil: Date | null;
  willRenew: boolean | null;
  expiresAt: Date;
  entitledUntil: Date;
}): VipSubscription['status'] {
  if (period.provisionalUntil) return 'provisional';
  if (period.entitledUntil > period.expiresAt) return 'grace_period';
  return period.willRenew === false ? 'cancelled' : 'renewing';
}

/** Only the latest billing period of a subscription counts, so the refund of an earlier one does not end VIP. */
export async function findActiveSubscription(db: Queryable, userId: string): Promise<VipSubscription | null> {
  const latestPeriods = db
    .selectFrom('storeTransactions as period')
    .leftJoin('storeRenewals as renewal', 'renewal.originalTransactionId', 'period.originalTransactionId')
    .distinctOn('period.originalTransactionId')
    .select(['userId', 'productId', 'expiresAt', 'isRevoked', 'provisionalUntil', 'willRenew'])
    // `least` and `greatest` ignore nulls.
    .select(
      sql<Date>`least(greatest(expires_at, grace_period_ends_at), provisional_until)`.as('entitledUntil'),
    )
    .where('period.originalTransactionId', 'in', (eb) =>
      eb
        .selectFrom('storeTransactions as own')
        .select('own.originalTransactionId')
        .where('own.userId', '=', userId),
    )
    .orderBy('period.originalTransactionId')
    .orderBy('purchasedAt', 'desc')
    .orderBy('transactionId', 'desc');

  const period = await db
    .selectFrom(latestPeriods.as('latest'))
    .selectAll()
    .where('userId', '=', userId)
    .where('isRevoked', '=', false)
    .where('entitledUntil', '>', NOW)
    .orderBy('entitledUntil', 'desc')
    .executeTakeFirst();
  if (!period) return null;
  return {
    productId: period.productId,
    expiresAt: period.entitledUntil.toISOString(),
    status: getStatus(period),
  };
}
