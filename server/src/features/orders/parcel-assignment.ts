import type { Address } from '@lca/contract/checkout-setup';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema.generated';
import type { SaleItem } from './sales';

/** A buyer's orders in one show, to one address, share a parcel. An order outside a show has its own. */
interface ParcelKey {
  buyerId: string;
  showId: string | null;
  address: Address | null;
}

/** Serializes the pricing and parcel assignment of one buyer in one show, until the transaction ends. */
export async function lockBuyerInShow(tx: Transaction, buyerId: string, showId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${buyerId}:${showId}`}, 0))`.execute(tx);
}

/** Serializes saving a buyer's address with creating an order that has none, until the transaction ends. */
export async function lockBuyerAddress(tx: Transaction, buyerId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${buyerId}:address`}, 0))`.execute(tx);
}

function selectUnshippedParcel(
  db: Queryable,
  { buyerId, showId, address }: ParcelKey,
): SelectQueryBuilder<DB, 'parcels', { id: string }> {
  // A null `showId` matches no parcel.
  return db
    .selectFrom('parcels')
    .select('id')
    .where('buyerId', '=', buyerId)
    .where('showId', '=', showId)
    .where('shippedAt', 'is', null)
    .where('address', 'is not distinct from', sql<Address>`${address}::jsonb`);
}

/** The first-item price, unless an unshipped parcel already holds a charged order. */
export async function calculateShippingCents(
  db: Queryable,
  key: ParcelKey,
  prices: Pick<SaleItem, 'firstItemShippingCents' | 'furtherItemShippingCents'>,
): Promise<number> {
  const chargedOrder = await db
    .selectFrom('orders')
    .select('id')
    .where('parcelId', 'in', selectUnshippedParcel(db, key))
    .where('status', '=', 'paid')
    .where('chargeId', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return chargedOrder ? prices.furtherItemShippingCents : prices.firstItemShippingCents;
}

/** Returns the id of the unshipped parcel for `key`, locked so that it cannot ship before the order joins it. */
export async function findOrCreateParcel(tx: Transaction, key: ParcelKey, sellerId: string): Promise<string> {
  if (key.showId) await lockBuyerInShow(tx, key.buyerId, key.showId);
  const parcel =
    (await selectUnshippedParcel(tx, key).forNoKeyUpdate().executeTakeFirst()) ??
    (await tx
      .insertInto('parcels')
      .values({ ...key, sellerId })
      .returning('id')
      .executeTakeFirstOrThrow());
  return parcel.id;
}
