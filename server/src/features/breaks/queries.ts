import type { Board, Break, Hit, OrderBreak, Spot } from '@lca/contract/breaks';
import type { DrawEntry, DrawRecord } from '@lca/contract/draws';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import type { Breaks } from '../../platform/database/schema.generated';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';

export type BreakRow = Selectable<Breaks>;

const SPOT_STATUS = sql<Spot['status']>`case
  when order_id is not null then 'sold'
  when lot_id is not null then 'in_auction'
  when reserved_sale_id is not null then 'reserved'
  else 'available'
end`;

export function getBreakRow(db: Queryable, breakId: string): Promise<BreakRow> {
  return db
    .selectFrom('breaks')
    .selectAll()
    .where('id', '=', breakId)
    .executeTakeFirstOrThrow(() => createNotFoundError('break'));
}

/** Events are not stripped to a schema, so this lists the public fields: `seed` must stay out. */
export async function fetchBreaks(db: Queryable, condition: Expression<SqlBool>): Promise<Break[]> {
  const rows = await db
    .selectFrom('breaks')
    .select(['id', 'version', 'showId', 'hostId', 'title', 'format', 'status', 'createdAt'])
    .select([
      sql<Break['showStatus']>`(select status from shows where id = breaks.show_id)`.as('showStatus'),
      sql<number>`(select count(*) from break_spots where break_id = breaks.id)`.as('spotCount'),
      sql<number>`(select count(order_id) from break_spots where break_id = breaks.id)`.as('soldCount'),
    ])
    .where(condition)
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function getBreak(db: Queryable, breakId: string): Promise<Break> {
  const [summary] = await fetchBreaks(db, sql`id = ${breakId}`);
  if (!summary) throw createNotFoundError('break');
  return summary;
}

export function fetchSpots(db: Queryable, condition: Expression<SqlBool>): Promise<Spot[]> {
  return db
    .selectFrom('breakSpots')
    .leftJoin('orders', 'orders.id', 'breakSpots.orderId')
    .leftJoin('users', 'users.id', 'orders.buyerId')
    .select(['breakSpots.id', 'position', 'breakSpots.name', 'priceCents', 'lotId', 'handle as ownerHandle'])
    .select(SPOT_STATUS.as('status'))
    .where(condition)
    .orderBy('position')
    .execute();
}

async function fetchHits(db: Queryable, condition: Expression<SqlBool>): Promise<Hit[]> {
  const rows = await db
    .selectFrom('breakHits as hits')
    .innerJoin('orders', 'orders.id', 'hits.orderId')
    .innerJoin('users', 'users.id', 'orders.buyerId')
    .select(['hits.id', 'hits.spotId', 'hits.title', 'hits.cardId', 'hits.photoUrl', 'hits.createdAt'])
    .select('handle as ownerHandle')
    .where(condition)
    .orderBy('hits.createdAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function getHit(db: Queryable, hitId: string): Promise<Hit> {
  const [hit] = await fetchHits(db, sql`hits.id = ${hitId}`);
  if (!hit) throw createNotFoundError('hit');
  return hit;
}

/** The version is read first. Spots and hits may be newer, which is harmless: applying a change twice does nothing. */
export async function getBoard(db: Queryable, breakId: string): Promise<Board> {
  const summary = await getBreak(db, breakId);
  const { teams, seedHash } = await getBreakRow(db, breakId);
  const isInBreak = sql<SqlBool>`break_id = ${breakId}`;
  return {
    ...summary,
    teams,
    seedHash,
    spots: await fetchSpots(db, isInBreak),
    hits: await fetchHits(db, isInBreak),
  };
}

export async function getOrderBreak(db: Queryable, orderId: string, userId: string): Promise<OrderBreak> {
  const { breakId } = await db
    .selectFrom('breakSpots')
    .innerJoin('orders', 'orders.id', 'breakSpots.orderId')
    .select('breakId')
    .where('orderId', '=', orderId)
    .where((eb) => eb.or({ buyerId: userId, sellerId: userId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('spot'));
  const hits = await fetchHits(db, sql`hits.order_id = ${orderId}`);
  const items = await db
    .selectFrom('collectionItems')
    .select('hitId')
    .where('userId', '=', userId)
    .where('hitId', '=', sql<string>`any(${hits.map((hit) => hit.id)})`)
    .execute();
  const collectedHitIds = new Set(items.map((item) => item.hitId));
  return { breakId, hits: hits.map((hit) => ({ ...hit, isInCollection: collectedHitIds.has(hit.id) })) };
}

/** An entry's id is its spot's, which was fixed before any buyer chose a random value. */
export function listDrawEntries(db: Queryable, breakId: string): Promise<DrawEntry[]> {
  return db
    .selectFrom('breakSpots')
    .select(['id', 'randomValue'])
    .where('breakId', '=', breakId)
    .where('randomValue', 'is not', null)
    .$narrowType<{ randomValue: string }>()
    .orderBy('position')
    .execute();
}

export async function getDrawRecord(db: Queryable, breakId: string): Promise<DrawRecord> {
  const { seed, seedHash, dealtAt } = await getBreakRow(db, breakId);
  if (!dealtAt) throw createConflictError('not_drawn', "This break's teams haven't been dealt.");
  return { seed, seedHash, entries: await listDrawEntries(db, breakId) };
}
