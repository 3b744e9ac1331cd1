import type { Address } from '@lca/contract/checkout-setup';
import type { Page, PageQuery } from '@lca/contract/common';
import type { Order, OrderEvent, OrderSide } from '@lca/contract/orders';
import type { Insertable, Selectable, SelectQueryBuilder } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { DB, Orders } from '../../platform/database/schema.generated';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { findOrCreateParcel } from './parcel-assignment';

export type OrderRow = Selectable<Orders>;

/** Runs in the transaction that created an order (`status` is `paid`) or changed its status. */
export type OnOrderStatusChanged = (tx: Transaction, order: OrderRow) => Promise<void>;

type NewOrder = Omit<Insertable<Orders>, 'parcelId'> & { address: Address | null };
type JoinedOrderRow = OrderRow &
  Pick<Order, 'buyerHandle' | 'sellerHandle' | 'address' | 'carrier' | 'tracking'>;

function publishOrderChange(tx: Transaction, order: OrderRow): void {
  const event: OrderEvent = { type: 'order_changed', orderId: order.id };
  tx.publish(`user:${order.buyerId}`, event);
  tx.publish(`user:${order.sellerId}`, event);
}

/** Creates a paid order in its parcel. */
export async function createOrder(tx: Transaction, { address, ...values }: NewOrder): Promise<OrderRow> {
  const parcelId = await findOrCreateParcel(
    tx,
    { buyerId: values.buyerId, showId: values.showId ?? null, address },
    values.sellerId,
  );
  const order = await tx
    .insertInto('orders')
    .values({ ...values, parcelId })
    .returningAll()
    .executeTakeFirstOrThrow();
  publishOrderChange(tx, order);
  return order;
}

function selectOrders(db: Queryable): SelectQueryBuilder<DB, 'orders' | 'parcels', JoinedOrderRow> {
  return db
    .selectFrom('orders')
    .innerJoin('parcels', 'parcels.id', 'orders.parcelId')
    .selectAll('orders')
    .select((eb) => [
      'parcels.address',
      'parcels.carrier',
      'parcels.tracking',
      eb
        .selectFrom('users')
        .select('handle')
        .whereRef('users.id', '=', 'orders.buyerId')
        .$asScalar()
        .$notNull()
        .as('buyerHandle'),
      eb
        .selectFrom('users')
        .select('handle')
        .whereRef('users.id', '=', 'orders.sellerId')
        .$asScalar()
        .$notNull()
        .as('sellerHandle'),
    ]);
}

function toOrder(row: JoinedOrderRow): Order {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** The caller must have checked that its user is the order's buyer or seller. */
export async function getOrder(db: Queryable, orderId: string): Promise<Order> {
  return toOrder(await selectOrders(db).where('orders.id', '=', orderId).executeTakeFirstOrThrow());
}

export async function listOrders(
  db: Queryable,
  userId: string,
  query: PageQuery & { side: OrderSide },
): Promise<Page<Order>> {
  const userColumn = query.side === 'purchases' ? 'orders.buyerId' : 'orders.sellerId';
  const page = await fetchNewestFirstPage(selectOrders(db).where(userColumn, '=', userId), 'orders', query);
  return { ...page, items: page.items.map(toOrder) };
}
