import type { Page, PageQuery } from '@lca/contract/common';
import type { ListingSummary } from '@lca/contract/listings';
import type { Queryable } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { attachListings } from './listing-queries';
import { getVisibleListingRow } from './listing-state';

interface Watch {
  userId: string;
  listingId: string;
}

export async function addWatch(db: Queryable, watch: Watch): Promise<void> {
  await getVisibleListingRow(db, watch.listingId);
  await db
    .insertInto('listingWatches')
    .values(watch)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeWatch(db: Queryable, watch: Watch): Promise<void> {
  await db
    .deleteFrom('listingWatches')
    .where((eb) => eb.and(watch))
    .execute();
}

export async function listWatchedListings(
  db: Queryable,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<ListingSummary>> {
  const watches = db
    .selectFrom('listingWatches')
    .select(['listingId as id', 'createdAt'])
    .where('userId', '=', userId);
  const query = db.selectFrom(watches.as('watches')).selectAll();
  return attachListings(db, await fetchNewestFirstPage(query, 'watches', pageQuery));
}
