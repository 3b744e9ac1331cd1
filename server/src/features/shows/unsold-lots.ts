import type { ShowWithUnsoldLots } from '@lca/contract/show-results';
import type { Lot } from '@lca/contract/shows';
import { sql } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { fetchLots } from './lots';

const MAX_LISTED_SHOWS = 20;

/** A condition on `lots` joined to `auctions`: the item did not sell, and no later lot offers it. */
export const IS_LEFT_UNSOLD = sql<boolean>`(
  auctions.status = 'unsold' and not lots.is_spot
  and not exists (select from lots copy where copy.source_lot_id = lots.id)
)`;

export function listUnsoldLots(db: Queryable, showId: string): Promise<Lot[]> {
  return fetchLots(db, sql`lots.show_id = ${showId} and ${IS_LEFT_UNSOLD}`);
}

export async function listShowsWithUnsoldLots(db: Queryable, hostId: string): Promise<ShowWithUnsoldLots[]> {
  const rows = await db
    .selectFrom('shows')
    .innerJoin('lots', 'lots.showId', 'shows.id')
    .innerJoin('auctions', 'auctions.id', 'lots.id')
    .select(({ fn }) => [
      'shows.id',
      'shows.title',
      'scheduledAt',
      fn.countAll<number>().as('unsoldLotCount'),
    ])
    .where('hostId', '=', hostId)
    .where('shows.status', '=', 'ended')
    .where(IS_LEFT_UNSOLD)
    .groupBy('shows.id')
    .orderBy('endedAt', 'desc')
    .limit(MAX_LISTED_SHOWS)
    .execute();
  return rows.map((row) => ({ ...row, scheduledAt: row.scheduledAt.toISOString() }));
}

/** Refuses unless each id names a distinct lot of `hostId` that is left unsold. */
export async function lockUnsoldLots(tx: Transaction, hostId: string, lotIds: string[]): Promise<void> {
  if (lotIds.length === 0) return;
  await tx.selectFrom('lots').select('id').where('id', 'in', lotIds).orderBy('id').forUpdate().execute();
  // A separate statement sees a copy that was committed during the wait for the locks.
  const lots = await fetchLots(
    tx,
    sql`lots.id = any(${lotIds}) and seller_id = ${hostId} and ${IS_LEFT_UNSOLD}`,
  );
  if (lots.length < lotIds.length)
    throw createConflictError(
      'lot_not_carryable',
      'Only your own unsold lots can be carried, and each only once.',
    );
}
