import { listingEndpoints } from '@lca/contract/listings';
import type { Platform } from '../../platform/platform';
import { listPublicBids, type PlaceBid } from '../auctions';
import { browseListings } from './browse';
import { registerListingChannel } from './channel';
import { editListing, endListing, publishListing, relistListing, type OnListingPublished } from './lifecycle';
import { getListing, listListingsBidOn, listOwnListings } from './listing-queries';
import { getVisibleListingRow } from './listing-state';
import { addWatch, listWatchedListings, removeWatch } from './watch-list';

export interface ListingDependencies extends Pick<Platform, 'db' | 'router' | 'scheduler' | 'sockets'> {
  placeBid: PlaceBid;
  onListingPublished: OnListingPublished;
}

function registerSellerRoutes({ db, router, onListingPublished }: ListingDependencies): void {
  router.handle(listingEndpoints.listMyListings, ({ query, session }) =>
    listOwnListings(db, session.userId, query),
  );
  router.handle(listingEndpoints.createListing, async ({ body, session }) => {
    const listingId = await db.transact((tx) => publishListing(tx, onListingPublished, session.userId, body));
    return getListing(db, listingId, session.userId);
  });
  router.handle(listingEndpoints.updateListing, async ({ params, body, session }) => {
    await db.transact((tx) => editListing(tx, params.id, session.userId, body));
    return getListing(db, params.id, session.userId);
  });
  router.handle(listingEndpoints.endListing, async ({ params, session }) => {
    await db.transact((tx) => endListing(tx, params.id, session.userId));
    return getListing(db, params.id, session.userId);
  });
  router.handle(listingEndpoints.relistListing, async ({ params, session }) => {
    const listingId = await db.transact((tx) =>
      relistListing(tx, onListingPublished, params.id, session.userId),
    );
    return getListing(db, listingId, session.userId);
  });
}

function registerBuyerRoutes({ db, router, placeBid }: ListingDependencies): void {
  router.handle(listingEndpoints.listListings, ({ query }) => browseListings(db, query));
  router.handle(listingEndpoints.getListing, ({ params, session }) =>
    getListing(db, params.id, session?.userId ?? null),
  );
  router.handle(listingEndpoints.listBids, async ({ params, query }) => {
    const { id } = await getVisibleListingRow(db, params.id);
    return listPublicBids(db, id, query);
  });
  router.handle(listingEndpoints.bidOnListing, async ({ params, body, session }) => {
    const { id } = await getVisibleListingRow(db, params.id);
    return placeBid(
      { kind: 'listing', id },
      { ...body, bidderId: session.userId, bidderHandle: session.handle },
    );
  });
  router.handle(listingEndpoints.listMyBids, ({ query, session }) =>
    listListingsBidOn(db, session.userId, query),
  );
  router.handle(listingEndpoints.listWatchedListings, ({ query, session }) =>
    listWatchedListings(db, session.userId, query),
  );
  router.handle(listingEndpoints.setWatched, async ({ params, body, session }) => {
    const watch = { userId: session.userId, listingId: params.id };
    await (body.isWatched ? addWatch(db, watch) : removeWatch(db, watch));
    return {};
  });
}

export function registerListings(dependencies: ListingDependencies): void {
  registerSellerRoutes(dependencies);
  registerBuyerRoutes(dependencies);
  registerListingChannel(dependencies);
}
