import type { Address } from '@lca/contract/checkout-setup';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { takeAdvisoryLock } from '../../platform/database/advisory-lock';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { SaleItem } from './sales';

/** A buyer's orders in one show, to one address, share a parcel. An order outside a show has its own. */
interface ParcelKey {
  buyerId: string;
  /** Null matches no parcel. */
  showId: string | null;
  address: Address | null;
}

/** Serializes the pricing and parcel assignment of one buyer in one show, until the transaction ends. */
export async function lockBuyerInShow(tx: Transaction, buyerId: string, showId: string): Promise<void> {
  await takeAdvisoryLock(tx, `${buyerId}:${showId}`);
}

/** Serializes saving a buyer's address with creating an order that has none, until the transaction ends. */
export async function lockBuyerAddress(tx: Transaction, buyerId: string): Promise<void> {
  await takeAdvisoryLock(tx, `${buyerId}:address`);
}

/** A condition on `orders` joined to `parcels`: the order was charged, and has yet to ship to `address`. */
export function isChargedInOpenParcel(address: Expression<unknown>): RawBuilder<boolean> {
  return sql`(orders.status = 'paid' and orders.charge_id is not null and parcels.address = ${address}) is true`;
}

/** The first-item price, unless an unshipped parcel already holds a charged order. */
export async function calculateShippingCents(
  db: Queryable,
  { buyerId, showId, address }: ParcelKey,
  prices: Pick<SaleItem, 'firstItemShippingCents' | 'furtherItemShippingCents'>,
): Promise<number> {
  const chargedOrder = await db
    .selectFrom('orders')
    .innerJoin('parcels', 'parcels.id', 'orders.parcelId')
    .select('orders.id')
    .where('parcels.buyerId', '=', buyerId)
    .where('parcels.showId', '=', showId)
    .where(isChargedInOpenParcel(sql`${address}::jsonb`))
    .limit(1)
    .executeTakeFirst();
  return chargedOrder ? prices.furtherItemShippingCents : prices.firstItemShippingCents;
}

/** Returns the id of the unshipped parcel for `key`, locked so that it cannot ship before the order joins it. */
export async function findOrCreateParcel(tx: Transaction, key: ParcelKey, sellerId: string): Promise<string> {
  if (key.showId) await lockBuyerInShow(tx, key.buyerId, key.showId);
  const openParcel = await tx
    .selectFrom('parcels')
    .select('id')
    .where('buyerId', '=', key.buyerId)
    .where('showId', '=', key.showId)
    .where('shippedAt', 'is', null)
    .where('address', 'is not distinct from', sql<Address>`${key.address}::jsonb`)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (openParcel) return openParcel.id;
  const { id } = await tx
    .insertInto('parcels')
    .values({ ...key, sellerId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
