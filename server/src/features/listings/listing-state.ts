import type { ListingEvent } from '@lca/contract/listings';
import { sql, type Selectable, type SqlBool, type Updateable } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { Listings } from '../../platform/database/schema.generated';
import { createNotFoundError } from '../../platform/http/errors';

export type ListingRow = Selectable<Listings>;

export const LISTING_SEARCH_SCOPE = 'listings';

/** The version that clients see. It rises with every change to the listing or to its auction. */
export const PUBLIC_VERSION = sql<number>`(
  listings.version + coalesce((select version from auctions where auctions.id = listings.id), 0)
)`;

/** False for a removed listing, and while the seller is suspended. */
export const IS_VISIBLE = sql<SqlBool>`(
  listings.status <> 'removed' and listings.seller_id not in (select id from users where suspended_at is not null)
)`;

export async function getVisibleListingRow(db: Queryable, listingId: string): Promise<ListingRow> {
  const listing = await db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .where(IS_VISIBLE)
    .executeTakeFirst();
  if (!listing) throw createNotFoundError('listing');
  return listing;
}

/** A caller that also needs the listing's auction must lock the auction first, as a bid does. */
export async function lockListing(tx: Transaction, listingId: string): Promise<ListingRow> {
  const listing = await tx
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!listing) throw createNotFoundError('listing');
  return listing;
}

/** Writes `changes` under a new version, and announces that version. */
export async function updateListing(
  tx: Transaction,
  listingId: string,
  changes: Updateable<Listings>,
): Promise<void> {
  const { version } = await tx
    .updateTable('listings')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', listingId)
    .returning(PUBLIC_VERSION.as('version'))
    .executeTakeFirstOrThrow();
  const event: ListingEvent = { type: 'listing_updated', version };
  tx.publish(`listing:${listingId}`, event);
}
