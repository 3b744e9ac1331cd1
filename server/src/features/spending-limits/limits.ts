import { formatCents } from '@lca/contract/money';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { DB, SpendingLimits } from '../../platform/database/schema.generated';
import { createConflictError } from '../../platform/http/errors';
import { getShowRow } from '../shows';
import { listCommitments } from './commitments';
import { calculateCommittedCents } from './committed-amount';

export type SpendingLimit = Selectable<SpendingLimits>;
type LimitKey = Pick<SpendingLimit, 'userId' | 'showId'>;

function selectSpendingLimits(
  db: Queryable,
  showId: string,
  userIds: string[],
): SelectQueryBuilder<DB, 'spendingLimits', SpendingLimit> {
  return db
    .selectFrom('spendingLimits')
    .selectAll()
    .where('showId', '=', showId)
    .where('userId', '=', sql<string>`any(${userIds})`);
}

/** By user id. */
export async function loadSpendingLimits(
  db: Queryable,
  showId: string,
  userIds: string[],
): Promise<Map<string, SpendingLimit>> {
  const limits = await selectSpendingLimits(db, showId, userIds).execute();
  return new Map(limits.map((limit) => [limit.userId, limit]));
}

/** Whatever adds a commitment holds this lock from its check to its commit, so two cannot share the same headroom. */
export function lockSpendingLimits(
  tx: Transaction,
  showId: string,
  userIds: string[],
): Promise<SpendingLimit[]> {
  return selectSpendingLimits(tx, showId, userIds).orderBy('userId').forNoKeyUpdate().execute();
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
