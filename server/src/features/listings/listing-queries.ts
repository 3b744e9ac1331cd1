import type { Page, PageQuery } from '@lca/contract/common';
import type { Listing, ListingSummary, ListingWithMyBid } from '@lca/contract/listings';
import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import type { ListingStatus } from '../../platform/database/schema.generated';
import { createNotFoundError } from '../../platform/http/errors';
import { getPublicUser } from '../accounts';
import { listBidderPositions } from '../auctions';
import { IS_VISIBLE, PUBLIC_VERSION } from './listing-state';

/** Omits hidden listings, except those that `viewerId` sells. */
async function fetchSummaries(
  db: Queryable,
  listingIds: string[],
  viewerId: string | null,
): Promise<ListingSummary[]> {
  const rows = await db
    .selectFrom('listings')
    .leftJoin('auctions', 'auctions.id', 'listings.id')
    .selectAll('listings')
    .select([
      'auctions.startCents as startBid',
      'auctions.currentCents as currentBid',
      'auctions.bidCount',
      'auctions.status as auctionStatus',
      PUBLIC_VERSION.as('publicVersion'),
    ])
    .where('listings.id', '=', sql<string>`any(${listingIds})`)
    .where((eb) => eb.or([IS_VISIBLE, eb('listings.sellerId', '=', viewerId)]))
    .execute();
  return rows.map((row) => ({
    ...row,
    version: row.publicVersion,
    price: row.priceCents,
    bidCount: row.bidCount ?? 0,
    isPaymentPending: row.reservedSaleId !== null || row.auctionStatus === 'settling',
    endsAt: row.endsAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}

/** Adds its listing to each item of a page of listing ids, in the page's order. */
export async function attachListings<Item extends { id: string }>(
  db: Queryable,
  page: Page<Item>,
  viewerId: string | null = null,
): Promise<Page<Omit<Item, keyof ListingSummary> & ListingSummary>> {
  const summaries = await fetchSummaries(
    db,
    page.items.map((item) => item.id),
    viewerId,
  );
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  const items = page.items.flatMap((item) => {
    const summary = summariesById.get(item.id);
    return summary ? [{ ...item, ...summary }] : [];
  });
  return { ...page, items };
}

async function getViewerFields(
  db: Queryable,
  listingId: string,
  viewerId: string,
): Promise<Pick<Listing, 'myBid' | 'orderId'>> {
  const positions = await listBidderPositions(db, viewerId, { 'auctions.id': listingId }, { limit: 1 });
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('sourceType', '=', 'listing')
    .where('sourceId', '=', listingId)
    .where((eb) => eb.or({ buyerId: viewerId, sellerId: viewerId }))
    .executeTakeFirst();
  return { myBid: positions.items[0]?.myBid ?? null, orderId: order?.id ?? null };
}

export async function getListing(
  db: Queryable,
  listingId: string,
  viewerId: string | null,
): Promise<Listing> {
  const [summary] = await fetchSummaries(db, [listingId], viewerId);
  if (!summary) throw createNotFoundError('listing');
  const watches = await db
    .selectFrom('listingWatches')
    .select([
      sql<number>`count(*)`.as('watcherCount'),
      sql<boolean>`coalesce(bool_or(user_id = ${viewerId}), false)`.as('isWatched'),
    ])
    .where('listingId', '=', listingId)
    .executeTakeFirstOrThrow();
  const viewerFields = viewerId
    ? await getViewerFields(db, listingId, viewerId)
    : { myBid: null, orderId: null };
  return { ...summary, ...watches, ...viewerFields, seller: await getPublicUser(db, summary.sellerId) };
}

export async function listOwnListings(
  db: Queryable,
  sellerId: string,
  { status, ...pageQuery }: PageQuery & { status: ListingStatus },
): Promise<Page<ListingSummary>> {
  const query = db
    .selectFrom('listings')
    .select(['id', 'createdAt'])
    .where((eb) => eb.and({ sellerId, status, isRelisted: false }));
  return attachListings(db, await fetchNewestFirstPage(query, 'listings', pageQuery), sellerId);
}

export async function listListingsBidOn(
  db: Queryable,
  bidderId: string,
  pageQuery: PageQuery,
): Promise<Page<ListingWithMyBid>> {
  return attachListings(
    db,
    await listBidderPositions(db, bidderId, { 'auctions.kind': 'listing' }, pageQuery),
  );
}
