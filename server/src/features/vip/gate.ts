import { isVipRange, type ChartRange } from '@lca/contract/price-guide';
import { NOW, type Queryable } from '../../platform/database/database';
import { createForbiddenError } from '../../platform/http/errors';

/** False from the instant that the membership lapses, whether or not a sweep has run. */
export async function isVip(db: Queryable, userId: string): Promise<boolean> {
  const membership = await db
    .selectFrom('vipMemberships')
    .select('userId')
    .where('userId', '=', userId)
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();
  return membership !== undefined;
}

/** `userId` is undefined for a signed-out request. */
export async function assertVip(
  db: Queryable,
  userId: string | undefined,
  message = 'That is for VIP members.',
): Promise<void> {
  if (!userId || !(await isVip(db, userId))) throw createForbiddenError(message, 'vip_required');
}

export async function assertRangeAllowed(
  db: Queryable,
  userId: string | undefined,
  range: ChartRange,
): Promise<void> {
  if (isVipRange(range)) await assertVip(db, userId, 'Charts past 90 days are for VIP members.');
}
