import type { Page, PageQuery } from '@lca/contract/common';
import { showResultEndpoints, type ShowSale, type ShowTotals } from '@lca/contract/show-results';
import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import type { Platform } from '../../platform/platform';
import { assertHost, getShowRow } from './show-state';
import { IS_LEFT_UNSOLD, listShowsWithUnsoldLots, listUnsoldLots } from './unsold-lots';

const IS_REFUNDED = sql`orders.status in ('cancelled', 'refunded')`;
const IS_SOLD = sql`orders.source_type <> 'prize' and not ${IS_REFUNDED}`;
/** Other failures, such as a reached spending limit, are private to the buyer. */
const IS_FAILED_PAYMENT = sql`sales.failure_code in ('payment_declined', 'checkout_setup_required')`;

/** The contract's `isParcelShippable`, for the parcel of a row of `orders`. */
const IS_PARCEL_SHIPPABLE = sql`
  exists (select from parcels where parcels.id = orders.parcel_id and parcels.address is not null)
  and not exists (
    select from orders as spot_orders
    where spot_orders.parcel_id = orders.parcel_id and spot_orders.status = 'paid' and spot_orders.break_status <> 'opened'
  )`;

const SALE_STATUS = sql<ShowSale['status']>`case
  when sales.status = 'failed' then 'failed'
  when sales.status <> 'paid' then 'confirming'
  when ${IS_REFUNDED} then 'refunded'
  else 'paid'
end`;

function getShowTotals(db: Queryable, showId: string): Promise<ShowTotals> {
  return db
    .selectFrom('orders')
    .select([
      sql<number>`count(*) filter (where ${IS_SOLD})`.as('soldCount'),
      sql<number>`count(distinct buyer_id) filter (where ${IS_SOLD})`.as('buyerCount'),
      sql<number>`coalesce(sum(item_cents) filter (where ${IS_SOLD}), 0)`.as('itemCents'),
      sql<number>`coalesce(sum(shipping_cents) filter (where ${IS_SOLD}), 0)`.as('shippingCents'),
      sql<number>`coalesce(sum(tax_cents) filter (where ${IS_SOLD}), 0)`.as('taxCents'),
      sql<number>`coalesce(sum(total_cents) filter (where ${IS_REFUNDED}), 0)`.as('refundedCents'),
      sql<number>`count(distinct parcel_id) filter (where orders.status = 'paid')`.as('unshippedParcelCount'),
      sql<number>`count(distinct parcel_id) filter (where orders.status = 'paid' and ${IS_PARCEL_SHIPPABLE})`.as(
        'shippableParcelCount',
      ),
      sql<number>`(
        select count(*) from sales where sales.show_id = ${showId} and ${IS_FAILED_PAYMENT}
      )`.as('failedPaymentCount'),
      sql<number>`(
        select count(*) from lots join auctions using (id) where lots.show_id = ${showId} and ${IS_LEFT_UNSOLD}
      )`.as('unsoldLotCount'),
    ])
    .where('showId', '=', showId)
    .executeTakeFirstOrThrow();
}

async function listShowSales(db: Queryable, showId: string, pageQuery: PageQuery): Promise<Page<ShowSale>> {
  const query = db
    .selectFrom('sales')
    .innerJoin('users', 'users.id', 'sales.buyerId')
    .leftJoin('orders', 'orders.id', 'sales.id')
    .select(['sales.id', 'sales.createdAt', 'sales.photoUrl', 'sales.itemCents'])
    // The order of a random spot is renamed to its team at the deal.
    .select((eb) => eb.fn.coalesce('orders.title', 'sales.title').as('title'))
    .select(['users.handle as buyerHandle', SALE_STATUS.as('status')])
    .select(
      sql<ShowSale['lot']>`(
        select json_build_object('id', id, 'order', position, 'status', auctions.status, 'canRunAgain', ${IS_LEFT_UNSOLD})
        from lots join auctions using (id) where id = sales.source_id
      )`.as('lot'),
    )
    .where('sales.showId', '=', showId)
    .where(sql<boolean>`(sales.status <> 'failed' or ${IS_FAILED_PAYMENT})`);
  return fetchNewestFirstPage(query, 'sales', pageQuery);
}

export function registerShowResults({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  router.handle(showResultEndpoints.getTotals, async ({ params, session }) => {
    assertHost(await getShowRow(db, params.id), session.userId);
    return getShowTotals(db, params.id);
  });
  router.handle(showResultEndpoints.listSales, async ({ params, query, session }) => {
    assertHost(await getShowRow(db, params.id), session.userId);
    return listShowSales(db, params.id, query);
  });
  router.handle(showResultEndpoints.listUnsoldLots, async ({ params, session }) => {
    assertHost(await getShowRow(db, params.id), session.userId);
    return { items: await listUnsoldLots(db, params.id), nextCursor: null };
  });
  router.handle(showResultEndpoints.listShowsWithUnsoldLots, async ({ session }) => ({
    items: await listShowsWithUnsoldLots(db, session.userId),
    nextCursor: null,
  }));
}
