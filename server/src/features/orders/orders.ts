import type { Address } from '@lca/contract/checkout-setup';
import type { Page, PageQuery } from '@lca/contract/common';
import type { Order, OrderDetail, OrderEvent, OrderSide } from '@lca/contract/orders';
import type { Insertable, Selectable, SelectQueryBuilder } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { DB, Orders } from '../../platform/database/schema.generated';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/http/errors';
import { findAddress } from '../accounts';
import { findOrCreateParcel, lockBuyerAddress } from './parcel-assignment';

export type OrderRow = Selectable<Orders>;
export type OrderParty = OrderDetail['viewer'];

/** Runs in the transaction that created an order (`status` is `paid`) or changed its status. */
export type OnOrderStatusChanged = (tx: Transaction, order: OrderRow) => Promise<void>;

type NewOrder = Omit<Insertable<Orders>, 'parcelId'> & { address: Address | null };
type JoinedOrderRow = OrderRow &
  Pick<Order, 'buyerHandle' | 'sellerHandle' | 'address' | 'carrier' | 'tracking'>;

export function publishOrderChange(tx: Transaction, order: OrderRow): void {
  const event: OrderEvent = { type: 'order_changed', orderId: order.id };
  tx.publish(`user:${order.buyerId}`, event);
  tx.publish(`user:${order.sellerId}`, event);
}

/** Finds an address that the buyer saved after the caller of `createOrder` found none. */
async function findAddressUnderLock(tx: Transaction, buyerId: string): Promise<Address | null> {
  await lockBuyerAddress(tx, buyerId);
  return findAddress(tx, buyerId);
}

/** Creates a paid order in its parcel. */
export async function createOrder(tx: Transaction, { address, ...values }: NewOrder): Promise<OrderRow> {
  const parcelId = await findOrCreateParcel(
    tx,
    {
      buyerId: values.buyerId,
      showId: values.showId ?? null,
      address: address ?? (await findAddressUnderLock(tx, values.buyerId)),
    },
    values.sellerId,
  );
  const order = await tx
    .insertInto('orders')
    .values({ ...values, parcelId, breakStatus: values.sourceType === 'spot' ? 'selling' : null })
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
  const order = { ...row, createdAt: row.createdAt.toISOString() };
  // A cancelled or refunded order keeps its `parcelId`, but is not in the shipment.
  const hasShipped = row.status === 'shipped' || row.status === 'delivered';
  return hasShipped ? order : { ...order, carrier: null, tracking: null };
}

/** The caller must have checked that its user is the order's buyer or seller. */
export async function getOrder(db: Queryable, orderId: string): Promise<Order> {
  return toOrder(
    await selectOrders(db)
      .where('orders.id', '=', orderId)
      .executeTakeFirstOrThrow(() => createNotFoundError('order')),
  );
}

/** To anyone but its buyer and its seller, an order does not exist. */
export function getOrderParty(order: Pick<Order, 'buyerId' | 'sellerId'>, userId: string): OrderParty {
  if (userId === order.buyerId) return 'buyer';
  if (userId === order.sellerId) return 'seller';
  throw createNotFoundError('order');
}

export function lockOrder(tx: Transaction, orderId: string): Promise<OrderRow> {
  return tx
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('order'));
}

/** An order whose status changes while this waits for its lock is left out. */
export function lockParcelOrders(
  tx: Transaction,
  parcelId: string,
  status: OrderRow['status'],
): Promise<OrderRow[]> {
  return tx
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and({ parcelId, status }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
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
