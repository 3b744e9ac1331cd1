import { sql } from 'kysely';
import { takeAdvisoryLock } from '../../platform/database/advisory-lock';
import { addSecondsToNow, NOW, type Transaction } from '../../platform/database/database';
import { lockUser, syncMembership, type OnVipExpired } from './memberships';
import type { StoreRenewal, StoreTransaction } from './store-payloads';

const PROVISIONAL_GRANT_SEC = 24 * 3600;

export interface SubscriptionUpdate {
  transaction: StoreTransaction;
  renewal: StoreRenewal | null;
  isProvisional: boolean;
}

// Each upsert keeps the version with the later `signedAt`. The other columns break a tie, so that the result
// never depends on the order of arrival.

async function upsertTransaction(
  tx: Transaction,
  { transaction, isProvisional }: SubscriptionUpdate,
): Promise<void> {
  await tx
    .insertInto('storeTransactions')
    // `provisionalUntil` is set on insert only: a repeated submission cannot extend the grant.
    .values({ ...transaction, provisionalUntil: addSecondsToNow(PROVISIONAL_GRANT_SEC) })
    .onConflict((conflict) =>
      conflict
        .column('transactionId')
        .doUpdateSet(transaction)
        .where(
          sql<boolean>`(excluded.signed_at, excluded.is_revoked, excluded.expires_at) >
            (store_transactions.signed_at, store_transactions.is_revoked, store_transactions.expires_at)`,
        ),
    )
    .execute();
  if (isProvisional) return;
  await tx
    .updateTable('storeTransactions')
    .set({ provisionalUntil: null })
    .where('transactionId', '=', transaction.transactionId)
    .execute();
}

async function upsertRenewal(tx: Transaction, renewal: StoreRenewal): Promise<void> {
  await tx
    .insertInto('storeRenewals')
    .values(renewal)
    .onConflict((conflict) =>
      conflict
        .column('originalTransactionId')
        .doUpdateSet(renewal)
        .where(
          sql<boolean>`(excluded.signed_at, excluded.will_renew, coalesce(excluded.grace_period_ends_at, 'epoch')) >
            (store_renewals.signed_at, store_renewals.will_renew, coalesce(store_renewals.grace_period_ends_at, 'epoch'))`,
        ),
    )
    .execute();
}

/** Stores verified data and updates the memberships that depend on it. Ignores unknown and deleted accounts. */
export async function applySubscriptionUpdate(
  tx: Transaction,
  update: SubscriptionUpdate,
  onVipExpired: OnVipExpired,
): Promise<void> {
  const { originalTransactionId, userId } = update.transaction;
  await takeAdvisoryLock(tx, `subscription:${originalTransactionId}`);
  if (!(await lockUser(tx, userId))) return;
  await upsertTransaction(tx, update);
  if (update.renewal) await upsertRenewal(tx, update.renewal);

  // An Apple ID that subscribes again from another account keeps its original transaction id.
  const subscribers = await tx
    .selectFrom('storeTransactions')
    .select('userId')
    .distinct()
    .where('originalTransactionId', '=', originalTransactionId)
    .execute();
  for (const subscriber of subscribers) await syncMembership(tx, subscriber.userId, onVipExpired);
}

export async function endProvisionalGrant(
  tx: Transaction,
  transactionId: string,
  onVipExpired: OnVipExpired,
): Promise<void> {
  const transaction = await tx
    .updateTable('storeTransactions')
    .set({ provisionalUntil: sql`date_trunc('second', ${NOW})` })
    .where('transactionId', '=', transactionId)
    .where('provisionalUntil', 'is not', null)
    .returning('userId')
    .executeTakeFirst();
  if (transaction) await syncMembership(tx, transaction.userId, onVipExpired);
}

/** For account deletion. It does not run `onVipExpired`, and cannot cancel the billing at Apple. */
export async function removeVipRecords(tx: Transaction, userId: string): Promise<void> {
  await lockUser(tx, userId);
  const periods = tx.selectFrom('storeTransactions').select('originalTransactionId');
  const ownIds = periods.where('userId', '=', userId);
  const sharedIds = periods.where('originalTransactionId', 'in', ownIds).where('userId', '!=', userId);
  await tx
    .deleteFrom('storeRenewals')
    .where('originalTransactionId', 'in', ownIds.except(sharedIds))
    .execute();
  await tx.deleteFrom('storeTransactions').where('userId', '=', userId).execute();
  await tx.deleteFrom('vipMemberships').where('userId', '=', userId).execute();
}
