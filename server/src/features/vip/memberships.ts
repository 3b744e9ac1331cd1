import type { AccountEvent } from '@lca/contract/accounts';
import { NOW, type Database, type Transaction } from '../../platform/database/database';
import { findActiveSubscription } from './entitlement';

const SWEEP_BATCH_SIZE = 500;

/** Runs once each time that a membership ends, in the transaction that ends it. */
export type OnVipExpired = (tx: Transaction, userId: string) => Promise<void>;

const ACCOUNT_UPDATED: AccountEvent = { type: 'account_updated' };

/** Serializes the changes to a user's membership. Returns false when the account is unknown or deleted. */
export async function lockUser(tx: Transaction, userId: string): Promise<boolean> {
  const user = await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user !== undefined;
}

async function endMembershipIfLapsed(
  tx: Transaction,
  userId: string,
  onVipExpired: OnVipExpired,
): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('vipMemberships')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', NOW)
    .executeTakeFirst();
  if (numDeletedRows === 0n) return;
  await onVipExpired(tx, userId);
  tx.publish(`user:${userId}`, ACCOUNT_UPDATED);
}

/** Derives the user's membership from the stored transactions. */
export async function syncMembership(
  tx: Transaction,
  userId: string,
  onVipExpired: OnVipExpired,
): Promise<void> {
  await lockUser(tx, userId);
  const subscription = await findActiveSubscription(tx, userId);
  if (!subscription) {
    await tx.updateTable('vipMemberships').set({ expiresAt: NOW }).where('userId', '=', userId).execute();
  }
  // Also runs before a renewal, so that a lapse has the same effects whether or not the sweep saw it.
  await endMembershipIfLapsed(tx, userId, onVipExpired);
  if (!subscription) return;

  const { expiresAt } = subscription;
  await tx
    .insertInto('vipMemberships')
    .values({ userId, expiresAt })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ expiresAt }))
    .execute();
  tx.publish(`user:${userId}`, ACCOUNT_UPDATED);
}

export async function endLapsedMemberships(db: Database, onVipExpired: OnVipExpired): Promise<void> {
  const memberships = await db
    .selectFrom('vipMemberships')
    .select('userId')
    .where('expiresAt', '<=', NOW)
    .limit(SWEEP_BATCH_SIZE)
    .execute();
  for (const { userId } of memberships) {
    await db.transact(async (tx) => {
      await lockUser(tx, userId);
      await endMembershipIfLapsed(tx, userId, onVipExpired);
    });
  }
}
