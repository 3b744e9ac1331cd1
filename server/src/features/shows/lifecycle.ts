import { randomBytes, randomUUID } from 'node:crypto';
import type { ShowChanges, ShowInput } from '@lca/contract/shows';
import type { StreamProvider } from '../../outside/stream-provider';
import { addSecondsToNow, NOW, type Transaction } from '../../platform/database/database';
import { createConflictError, createFieldError } from '../../platform/http/errors';
import { enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { lockAuction, markAuctionUnsold, markQueuedAuctionsUnsold } from '../auctions';
import { assertPhotosOwned } from '../photos';
import { addLots, type OnCardsOffered } from './add-lots';
import { lockHostedShow, lockShow, updateShow, type ShowRow } from './show-state';
import { endStreamJob } from './streams';

const HOST_ABSENCE_TIMEOUT_SEC = 600;
/** Tolerates a form that was filled in a few minutes before it was sent. */
const SCHEDULE_TOLERANCE_MS = 5 * 60_000;
const MAX_SCHEDULE_AHEAD_MS = 366 * 24 * 3_600_000;

export interface ShowHooks {
  /** Lots were added or edited. `cardIds` may be empty. */
  onCardsOffered: OnCardsOffered;
  onShowStarted: (tx: Transaction, show: ShowRow) => Promise<void>;
  onShowEnded: (tx: Transaction, show: ShowRow) => Promise<void>;
}

function assertSchedulable(scheduledAt: string, nowMs: number): void {
  const leadTimeMs = Date.parse(scheduledAt) - nowMs;
  if (leadTimeMs < -SCHEDULE_TOLERANCE_MS)
    throw createFieldError('scheduledAt', 'Choose a time in the future.');
  if (leadTimeMs > MAX_SCHEDULE_AHEAD_MS)
    throw createFieldError('scheduledAt', 'Choose a time within the next year.');
}

export async function createShow(
  {
    db,
    clock,
    streamProvider,
    showHooks,
  }: Pick<Platform, 'db' | 'clock'> & { streamProvider: StreamProvider; showHooks: ShowHooks },
  hostId: string,
  { lots, scheduledAt, ...details }: ShowInput,
): Promise<string> {
  if (scheduledAt) assertSchedulable(scheduledAt, clock.getTimeMs());
  await assertPhotosOwned(db, hostId, [details.thumbnailUrl]);
  const id = randomUUID();
  const ingestKey = randomBytes(24).toString('hex');
  const streamUrls = await streamProvider.createStream(id, ingestKey);

  await db.transact(async (tx) => {
    const show = await tx
      .insertInto('shows')
      .values({
        ...details,
        ...streamUrls,
        id,
        hostId,
        ingestKey,
        scheduledAt: scheduledAt ? new Date(scheduledAt) : NOW,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await addLots(tx, showHooks.onCardsOffered, show, { lots });
  });
  return id;
}

/** A buyer who has bid or bought did so at the shipping prices of that moment. */
async function assertShippingEditable(tx: Transaction, showId: string): Promise<void> {
  // The locks make a concurrent pre-bid either visible here, or later than the change.
  const auctions = await tx
    .selectFrom('auctions')
    .select('bidCount')
    .where('showId', '=', showId)
    .forShare()
    .execute();
  const sale = await tx
    .selectFrom('sales')
    .select('id')
    .where('showId', '=', showId)
    .where('status', '<>', 'failed')
    .limit(1)
    .executeTakeFirst();
  if (sale || auctions.some((auction) => auction.bidCount > 0))
    throw createConflictError('shipping_locked', "Shipping can't change once the show has a bid or a sale.");
}

export async function editShow(
  tx: Transaction,
  show: ShowRow,
  { scheduledAt, ...details }: ShowChanges,
  nowMs: number,
): Promise<void> {
  if (show.status !== 'scheduled')
    throw createConflictError('show_started', 'This show has already started.');
  const startTime = scheduledAt ? new Date(scheduledAt) : show.scheduledAt;
  if (startTime.getTime() !== show.scheduledAt.getTime()) assertSchedulable(startTime.toISOString(), nowMs);
  const editedShow = { ...show, ...details };
  if (
    editedShow.firstItemShippingCents !== show.firstItemShippingCents ||
    editedShow.furtherItemShippingCents !== show.furtherItemShippingCents
  )
    await assertShippingEditable(tx, show.id);
  await updateShow(tx, show.id, { ...details, scheduledAt: startTime });
}

export async function startShow(
  tx: Transaction,
  hooks: ShowHooks,
  showId: string,
  userId: string,
): Promise<void> {
  const { status } = await lockHostedShow(tx, showId, userId);
  if (status === 'live') return;
  await hooks.onShowStarted(
    tx,
    await updateShow(tx, showId, { status: 'live', startedAt: NOW, hostSeenAt: NOW }),
  );
}

/** Ends a locked show. If its open lot has bids, the show is only marked, and ends when that lot has run out. */
export async function endShow(tx: Transaction, hooks: ShowHooks, show: ShowRow): Promise<void> {
  if (show.status === 'ended') return;
  const auction = show.currentLotId ? await lockAuction(tx, show.currentLotId) : undefined;
  if (auction?.status === 'open' && auction.leaderId) {
    if (!show.isEnding) await updateShow(tx, show.id, { isEnding: true });
    return;
  }

  if (auction?.status === 'open') await markAuctionUnsold(tx, auction);
  await markQueuedAuctionsUnsold(tx, show.id);
  await enqueueJob(tx, endStreamJob, { showId: show.id });
  const endedShow = await updateShow(tx, show.id, {
    status: 'ended',
    endedAt: NOW,
    ingestKey: null,
    isEnding: false,
    isStreaming: false,
  });
  await hooks.onShowEnded(tx, endedShow);
}

export function registerShowEnder(
  { db, scheduler }: Pick<Platform, 'db' | 'scheduler'>,
  hooks: ShowHooks,
): void {
  scheduler.addSweep('end-due-shows', 1000, async () => {
    const shows = await db
      .selectFrom('shows')
      .select('id')
      .where('status', '=', 'live')
      .where((eb) =>
        eb('isEnding', '=', true).or('hostSeenAt', '<', addSecondsToNow(-HOST_ABSENCE_TIMEOUT_SEC)),
      )
      .execute();
    for (const { id } of shows) await db.transact(async (tx) => endShow(tx, hooks, await lockShow(tx, id)));
  });
}
