import type { AuctionEvent } from '@lca/contract/auctions';
import { ApiError } from '@lca/contract/errors';
import { listingEndpoints, type Listing, type ListingEvent } from '@lca/contract/listings';
import { useEffect, useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { useChannel } from '../../api/use-channel';
import type { QueryStatus } from '../../ui/states';

/** The queries that a change to any listing can affect. */
export const LISTING_QUERIES = [
  listingEndpoints.getListing,
  listingEndpoints.listListings,
  listingEndpoints.listMyListings,
  listingEndpoints.listMyBids,
  listingEndpoints.listWatchedListings,
];

/** A listing that is refetched whenever an event or a heartbeat announces a later version than the cached one. */
export function useLiveListing(listingId: string): QueryStatus & { data: Listing | undefined } {
  const { data, error, isPaused, isFetching, refetch } = useApiQuery(listingEndpoints.getListing, {
    params: { id: listingId },
  });
  const [announcedVersion, setAnnouncedVersion] = useState<number | null>(null);
  useChannel<ListingEvent | AuctionEvent>(`listing:${listingId}`, {
    heartbeat: ({ version }) => setAnnouncedVersion(version),
    listing_updated: ({ version }) => setAnnouncedVersion(version),
    lot_settling: () => void refetch(),
  });

  // An announcement waits for the request in flight, so a burst of bids costs one further request.
  useEffect(() => {
    if (announcedVersion === null || isFetching) return;
    setAnnouncedVersion(null);
    if (data && announcedVersion > data.version) void refetch();
  }, [announcedVersion, isFetching, data, refetch]);

  const isHidden = error instanceof ApiError && error.status === 404;
  return { data: isHidden ? undefined : data, error, isPaused, refetch };
}
