import { idSchema } from '@lca/contract/common';
import type { ListingEvent } from '@lca/contract/listings';
import { sql } from 'kysely';
import { createNotFoundError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { PUBLIC_VERSION } from './listing-state';

const HEARTBEAT_INTERVAL_MS = 3000;

/** The heartbeat's version comes from the database, so a viewer detects any event that was lost on the way. */
export function registerListingChannel({
  db,
  sockets,
  scheduler,
}: Pick<Platform, 'db' | 'sockets' | 'scheduler'>): void {
  sockets.defineChannel('listing', {
    authorize(listingId) {
      if (idSchema.safeParse(listingId).data !== listingId) throw createNotFoundError('listing');
    },
  });

  scheduler.addSweep('send-listing-heartbeats', HEARTBEAT_INTERVAL_MS, async () => {
    const listingIds = sockets.listChannelIds('listing');
    if (listingIds.length === 0) return;
    const listings = await db
      .selectFrom('listings')
      .select(['id', PUBLIC_VERSION.as('version')])
      .where('id', '=', sql<string>`any(${listingIds})`)
      .execute();
    for (const { id, version } of listings) {
      const event: ListingEvent = { type: 'heartbeat', version };
      sockets.deliverLocally(`listing:${id}`, event);
    }
  });
}
