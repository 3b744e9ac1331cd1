import type { Page, PageQuery } from '@lca/contract/common';
import type { Parcel, ParcelCounts } from '@lca/contract/parcels';
import { sql, type Expression, type ExpressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { createNotFoundError } from '../../platform/http/errors';
import { buildSubstringPattern } from '../../platform/search/substring';

type ParcelRow = Omit<Parcel, 'createdAt' | 'orders'> & { createdAt: Date };

function selectSellerParcels(db: Queryable, sellerId: string): SelectQueryBuilder<DB, 'parcels', ParcelRow> {
  return db
    .selectFrom('parcels')
    .select(['id', 'showId', 'address', 'carrier', 'tracking', 'createdAt'])
    .select((eb) => [
      eb
        .selectFrom('users')
        .select('handle')
        .whereRef('users.id', '=', 'parcels.buyerId')
        .$asScalar()
        .$notNull()
        .as('buyerHandle'),
      eb
        .selectFrom('users')
        .select('handle')
        .where('users.id', '=', sellerId)
        .$asScalar()
        .$notNull()
        .as('sellerHandle'),
      eb.selectFrom('shows').select('title').whereRef('shows.id', '=', 'parcels.showId').as('showTitle'),
    ])
    .where('sellerId', '=', sellerId);
}

async function attachOrders(db: Queryable, rows: ParcelRow[]): Promise<Parcel[]> {
  const parcelsById = new Map<string, Parcel>(
    rows.map((row) => [row.id, { ...row, createdAt: row.createdAt.toISOString(), orders: [] }]),
  );
  const orders = await db
    .selectFrom('orders')
    .selectAll()
    .select(
      sql<string[]>`array(select title from break_hits where order_id = orders.id order by created_at)`.as(
        'hitTitles',
      ),
    )
    .where('parcelId', '=', sql<string>`any(${[...parcelsById.keys()]})`)
    .where('status', 'not in', ['cancelled', 'refunded'])
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  for (const order of orders) parcelsById.get(order.parcelId)?.orders.push(order);
  return [...parcelsById.values()];
}

export async function getParcel(db: Queryable, parcelId: string, sellerId: string): Promise<Parcel> {
  const [parcel] = await attachOrders(
    db,
    await selectSellerParcels(db, sellerId).where('id', '=', parcelId).execute(),
  );
  if (!parcel) throw createNotFoundError('parcel');
  return parcel;
}

function isAwaitingShipment(eb: ExpressionBuilder<DB, 'parcels'>): Expression<SqlBool> {
  const paidOrders = eb
    .selectFrom('orders')
    .select('orders.id')
    .whereRef('orders.parcelId', '=', 'parcels.id')
    .where('orders.status', '=', 'paid');
  return eb('parcels.shippedAt', 'is', null).and(eb.exists(paidOrders));
}

export async function countParcelsToShip(db: Queryable, sellerId: string): Promise<ParcelCounts> {
  const groups = await db
    .selectFrom('parcels')
    .where('sellerId', '=', sellerId)
    .where(isAwaitingShipment)
    .leftJoin('shows', 'shows.id', 'parcels.showId')
    .select((eb) => [
      'shows.id',
      'shows.title',
      'shows.scheduledAt',
      eb.fn.countAll<number>().as('parcelCount'),
    ])
    .groupBy('shows.id')
    .orderBy('shows.scheduledAt', 'desc')
    .execute();
  return {
    parcelCount: groups.reduce((sum, group) => sum + group.parcelCount, 0),
    shows: groups.flatMap(({ id, title, scheduledAt, parcelCount }) =>
      id && title && scheduledAt ? { id, title, scheduledAt: scheduledAt.toISOString(), parcelCount } : [],
    ),
  };
}

export async function listParcelsToShip(
  db: Queryable,
  sellerId: string,
  { showId, q: searchText, ...pageQuery }: PageQuery & { showId?: string; q?: string },
): Promise<Page<Parcel>> {
  let query = selectSellerParcels(db, sellerId).where(isAwaitingShipment);
  if (showId) query = query.where('showId', '=', showId);
  if (searchText) {
    const buyerNames = sql`concat_ws(' ', (select handle from users where users.id = buyer_id), address ->> 'name')`;
    query = query.where(buyerNames, 'ilike', buildSubstringPattern(searchText));
  }
  const page = await fetchNewestFirstPage(query, 'parcels', pageQuery);
  return { ...page, items: await attachOrders(db, page.items) };
}
