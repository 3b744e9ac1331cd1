import { idSchema } from '@lca/contract/common';
import { ApiError } from '@lca/contract/errors';
import { formatExactCents } from '@lca/contract/money';
import { listItems } from '../features/collection';
import { getVisibleListingRow, type ListingRow } from '../features/listings';
import { getHostShow } from '../features/shows';
import { findSharedCollection } from '../features/trades';
import type { Queryable } from '../platform/database/database';
import { serveAppLinkFiles } from '../platform/http/app-links';
import { serveWebApp, type LinkPreview } from '../platform/http/web-app';
import type { Platform } from '../platform/platform';
import { awaitWithTimeout } from '../platform/timeout';

const PREVIEW_TIMEOUT_MS = 2000;
const MAX_SEARCHED_ITEM_COUNT = 20;
const PREVIEW_URL_PATTERN = /^\/(shows|listings|shared)\/([\w-]{1,100})\/?(?:\?|$)/;

async function getShowPreview(db: Queryable, showId: string): Promise<LinkPreview> {
  const { title, host, thumbnailUrl } = await getHostShow(db, showId, 'current');
  return { title, description: `A show by ${host.handle} on Live Card Auction`, imageUrl: thumbnailUrl };
}

/** Other sites cache a preview, so it leaves out an auction's current bid. */
function describeListing({ status, format, priceCents }: ListingRow): string {
  if (status !== 'active') return 'No longer for sale';
  return format === 'auction' ? 'Up for auction' : `Buy it now for ${formatExactCents(priceCents)}`;
}

async function getListingPreview(db: Queryable, listingId: string): Promise<LinkPreview> {
  const listing = await getVisibleListingRow(db, listingId);
  return {
    title: listing.title,
    description: `${describeListing(listing)} on Live Card Auction`,
    imageUrl: listing.photos[0] ?? null,
  };
}

async function findCollectionPreview(db: Queryable, slug: string): Promise<LinkPreview | null> {
  const collection = await findSharedCollection(db, slug);
  if (!collection) return null;
  const { items } = await listItems(db, collection.owner.id, { limit: MAX_SEARCHED_ITEM_COUNT });
  return {
    title: collection.title,
    description: 'Browse the cards on Live Card Auction',
    imageUrl: items.map(({ card }) => card?.imageUrl).find(Boolean) ?? collection.owner.avatarUrl,
  };
}

async function findLinkPreview(db: Queryable, url: string): Promise<LinkPreview | null> {
  const [, section, key = ''] = PREVIEW_URL_PATTERN.exec(url) ?? [];
  if (section === 'shared') return findCollectionPreview(db, key);
  if (!idSchema.safeParse(key).success) return null;
  return section === 'shows' ? getShowPreview(db, key) : getListingPreview(db, key);
}

export function registerWebPages({
  db,
  http,
  logger,
  settings,
}: Pick<Platform, 'db' | 'http' | 'logger' | 'settings'>): Promise<void> {
  serveAppLinkFiles(http, settings);
  return serveWebApp(http, settings, (url) =>
    // The app must load even when the subject is gone or the database is down; it explains both itself.
    awaitWithTimeout(findLinkPreview(db, url), PREVIEW_TIMEOUT_MS).catch((error: unknown) => {
      if (!(error instanceof ApiError)) logger.warn({ err: error }, 'link preview failed');
      return null;
    }),
  );
}
