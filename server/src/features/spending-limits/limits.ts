import { formatCents } from '@lca/contract/money';
import { sql, type Selectable } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { SpendingLimits } from '../../platform/database/schema.generated';
import { createConflictError } from '../../platform/http/errors';
import { getShowRow } from '../shows';
import { listCommitments } from './commitments';
import { calculateCommittedCents } from './committed-amount';

type SpendingLimit = Selectable<SpendingLimits>;
type LimitKey = Pick<SpendingLimit, 'userId' | 'showId'>;

export function findSpendingLimit(db: Queryable, key: LimitKey): Promise<SpendingLimit | undefined> {
  return db
    .selectFrom('spendingLimits')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

/** Whatever adds a commitment holds this lock from its check to its commit, so two cannot share the same headroom. */
export function lockSpendingLimits(
  tx: Transaction,
  showId: string,
  userIds: string[],
): Promise<SpendingLimit[]> {
  return tx
    .selectFrom('spendingLimits')
    .selectAll()
    .where('showId', '=', showId)
    .where('userId', '=', sql<string>`any(${userIds})`)
    .orderBy('userId')
    .forNoKeyUpdate()
    .execute();
}

/** Refuses a limit below what is already committed: it would let a leader take back a bid. */
export async function setSpendingLimit(tx: Transaction, limit: SpendingLimit): Promise<void> {
  const { userId, showId, limitCents, taxRate } = limit;
  const show = await getShowRow(tx, showId);
  if (show.status === 'ended') throw createConflictError('show_ended', 'This show has ended.');
  // A first limit has no row for a bid in flight to lock, so wait for that bid on the auction's lock.
  await tx
    .selectFrom('auctions')
    .select('id')
    .where('showId', '=', showId)
    .where('status', '=', 'open')
    .forShare()
    .execute();
  await tx
    .insertInto('spendingLimits')
    .values(limit)
    .onConflict((conflict) => conflict.columns(['userId', 'showId']).doUpdateSet({ limitCents, taxRate }))
    .execute();

  const committedCents = calculateCommittedCents(await listCommitments(tx, showId, [userId]), show, taxRate);
  if (committedCents > limitCents) {
    throw createConflictError(
      'limit_below_committed',
      `Your wins and leading bid already come to ${formatCents(committedCents)}. Enter at least that.`,
    );
  }
}

export async function removeSpendingLimit(db: Queryable, key: LimitKey): Promise<void> {
  await db
    .deleteFrom('spendingLimits')
    .where((eb) => eb.and(key))
    .execute();
}

export async function removeAllSpendingLimits(db: Queryable, userId: string): Promise<void> {
  await db.deleteFrom('spendingLimits').where('userId', '=', userId).execute();
}

/** True when `userId` has a limit in a show that has not ended. */
export async function hasActiveSpendingLimit(db: Queryable, userId: string): Promise<boolean> {
  const limit = await db
    .selectFrom('spendingLimits')
    .innerJoin('shows', 'shows.id', 'spendingLimits.showId')
    .select('showId')
    .where('userId', '=', userId)
    .where('shows.status', '!=', 'ended')
    .limit(1)
    .executeTakeFirst();
  return limit !== undefined;
}

export async function updateSpendingLimitTaxRates(
  db: Queryable,
  userId: string,
  taxRate: number,
): Promise<void> {
  await db.updateTable('spendingLimits').set({ taxRate }).where('userId', '=', userId).execute();
}
