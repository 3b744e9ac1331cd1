import { categorySchema } from '@lca/contract/categories';
import * as z from 'zod';
import type { Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { getShowRow } from '../shows';
import { SENDER_PLACEHOLDER } from './content';
import { queueAlert, type NewAlert } from './delivery';
import { fetchUserIds } from './id-batch';
import { listUserIdsWatchingCards, listUserIdsWatchingListing } from './rules';

// Alerts with an unbounded audience. The caller's transaction only queues one job, which then finds the
// recipients, so going live or publishing takes the same time for any audience.

const listingSchema = z.object({
  id: z.string(),
  sellerId: z.string(),
  title: z.string(),
  category: categorySchema,
  cardId: z.string().nullable(),
});
type PublishedListing = z.infer<typeof listingSchema>;

const cardLotsSchema = z.object({ showId: z.string(), hostId: z.string(), cardIds: z.array(z.string()) });
type CardLots = z.infer<typeof cardLotsSchema>;

const showStartedJob = defineJob('broadcast-show-started', z.object({ showId: z.string() }));
const listingPublishedJob = defineJob('broadcast-listing-published', listingSchema);
const cardLotsJob = defineJob('broadcast-card-lots', cardLotsSchema);

export async function alertShowStarted(tx: Transaction, show: { id: string }): Promise<void> {
  await enqueueJob(tx, showStartedJob, { showId: show.id });
}

export async function alertListingPublished(
  tx: Transaction,
  { id, sellerId, title, category, cardId }: PublishedListing,
): Promise<void> {
  await enqueueJob(tx, listingPublishedJob, { id, sellerId, title, category, cardId });
}

/** Call it whenever lots are linked to cards. A user gets one alert per show, however many lots match. */
export async function alertCardLots(tx: Transaction, cardLots: CardLots): Promise<void> {
  if (cardLots.cardIds.length > 0) await enqueueJob(tx, cardLotsJob, cardLots);
}

async function broadcastShowStarted(tx: Transaction, showId: string): Promise<void> {
  const show = await getShowRow(tx, showId);
  if (show.status !== 'live') return;
  const followerIds = await fetchUserIds(
    tx,
    tx.selectFrom('follows').select('followerId as userId').where('followeeId', '=', show.hostId),
  );
  const alert: NewAlert = {
    eventKey: `breaker_live:${showId}`,
    senderId: show.hostId,
    title: `${SENDER_PLACEHOLDER} is live`,
    body: show.title,
    data: { type: 'breaker_live', showId },
  };
  await queueAlert(tx, alert, followerIds);
}

async function broadcastListingPublished(tx: Transaction, listing: PublishedListing): Promise<void> {
  const alert: NewAlert = {
    eventKey: `key_listing:${listing.id}`,
    senderId: listing.sellerId,
    title: 'New listing for your alert',
    body: listing.title,
    data: { type: 'key_listing', listingId: listing.id },
  };
  await queueAlert(tx, alert, await listUserIdsWatchingListing(tx, listing));
}

async function broadcastCardLots(tx: Transaction, { showId, hostId, cardIds }: CardLots): Promise<void> {
  const show = await getShowRow(tx, showId);
  if (show.status === 'ended') return;
  const alert: NewAlert = {
    eventKey: `key_lot:${showId}`,
    senderId: hostId,
    title: `A card you want is in ${SENDER_PLACEHOLDER}'s show`,
    body: show.title,
    data: { type: 'key_lot', showId },
  };
  await queueAlert(tx, alert, await listUserIdsWatchingCards(tx, cardIds));
}

export function registerBroadcasts({ db, jobs }: Pick<Platform, 'db' | 'jobs'>): void {
  jobs.handle(showStartedJob, ({ showId }) => db.transact((tx) => broadcastShowStarted(tx, showId)));
  jobs.handle(listingPublishedJob, (listing) => db.transact((tx) => broadcastListingPublished(tx, listing)));
  jobs.handle(cardLotsJob, (cardLots) => db.transact((tx) => broadcastCardLots(tx, cardLots)));
}
