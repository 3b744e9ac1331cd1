import { isVipRange, type ChartRange } from '@lca/contract/price-guide';
import { NOW, type Queryable } from '../../platform/database/database';
import { createForbiddenError } from '../../platform/http/errors';

export async function assertVip(db: Queryable, userId: string | undefined, message: string): Promise<void> {
  const membership =
    userId &&
    (await db
      .selectFrom('vipMemberships')
      .select('userId')
      .where('userId', '=', userId)
      .where('expiresAt', '>', NOW)
      .executeTakeFirst());
  if (!membership) throw createForbiddenError(message, 'vip_required');
}

/** `userId` is undefined for a signed-out request. */
export async function assertRangeAllowed(
  db: Queryable,
  userId: string | undefined,
  range: ChartRange,
): Promise<void> {
  if (isVipRange(range)) await assertVip(db, userId, 'Charts past 90 days are for VIP members.');
}
