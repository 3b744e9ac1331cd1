import type { Lot } from '@lca/contract/shows';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { createNotFoundError } from '../../platform/http/errors';
import { toAuctionState } from '../auctions';
import type { SaleItem } from '../orders';
import type { ShowRow } from './show-state';

/** A subquery for the ids of the lots that a room displays: the latest opened, and those still being settled. */
export function selectCurrentLotIds(
  showId: string | Expression<unknown>,
  currentLotId: string | null | Expression<unknown>,
): RawBuilder<string> {
  return sql`(select ${currentLotId}::uuid union select id from auctions where show_id = ${showId} and status = 'settling')`;
}

export async function fetchLots(db: Queryable, condition: Expression<SqlBool>): Promise<Lot[]> {
  const rows = await db
    .selectFrom('lots')
    .innerJoin('auctions', 'auctions.id', 'lots.id')
    .leftJoin('users', 'users.id', 'auctions.leaderId')
    .selectAll('lots')
    .select([
      'status',
      'version',
      'startCents',
      'currentCents',
      'bidCount',
      'endsAt',
      'hasAntiSnipe',
      'leaderId',
      'handle',
    ])
    .where(condition)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({
    ...toAuctionState(row, row.handle),
    id: row.id,
    showId: row.showId,
    title: row.title,
    photoUrl: row.photoUrl,
    durationSec: row.durationSec,
    suddenDeath: !row.hasAntiSnipe,
    cardId: row.cardId,
    grade: row.grade,
    isSpot: row.isSpot,
    order: row.position,
    winnerId: row.status === 'sold' ? row.leaderId : null,
  }));
}

export function listLots(db: Queryable, show: ShowRow, scope: 'all' | 'current'): Promise<Lot[]> {
  return fetchLots(
    db,
    scope === 'all'
      ? sql`lots.show_id = ${show.id}`
      : sql`lots.id in ${selectCurrentLotIds(show.id, show.currentLotId)}`,
  );
}

export async function getLot(db: Queryable, lotId: string): Promise<Lot> {
  const [lot] = await fetchLots(db, sql`lots.id = ${lotId}`);
  if (!lot) throw createNotFoundError('lot');
  return lot;
}

export async function describeLotForSale(db: Queryable, lotId: string): Promise<SaleItem> {
  const item = await db
    .selectFrom('lots')
    .innerJoin('shows', 'shows.id', 'lots.showId')
    .select([
      'lots.title',
      'photoUrl',
      'cardId',
      'grade',
      'showId',
      'hostId as sellerId',
      'firstItemShippingCents',
      'furtherItemShippingCents',
    ])
    .where('lots.id', '=', lotId)
    .executeTakeFirstOrThrow();
  return { ...item, sourceType: 'lot', sourceId: lotId };
}
