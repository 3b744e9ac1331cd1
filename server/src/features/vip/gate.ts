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

export async function assertVip(db: Queryable, userId: string): Promise<void> {
  if (!(await isVip(db, userId))) throw createForbiddenError('That is for VIP members.', 'vip_required');
}
