import * as z from 'zod';
import { addSecondsToNow, NOW, type Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { queueAlert, type NewAlert } from './delivery';

const SWEEP_INTERVAL_MS = 500;
/** The least time between two alerts to one user about one auction. */
const THROTTLE_SEC = 60;

const outbidSchema = z.object({ auctionId: z.string(), userId: z.string() });
const alertOutbidUsersJob = defineJob('alert-outbid-users', z.array(outbidSchema));

/** Runs in the bid's transaction, so it is one statement. A sweep sends the alerts. */
export async function alertOutbid(
  tx: Transaction,
  auction: { id: string },
  outbidUserIds: string[],
): Promise<void> {
  if (outbidUserIds.length === 0) return;
  await tx
    .insertInto('outbidThrottles')
    .values(outbidUserIds.map((userId) => ({ auctionId: auction.id, userId })))
    .onConflict((conflict) =>
      conflict
        .columns(['auctionId', 'userId'])
        .doUpdateSet({ isPending: true })
        .where('outbidThrottles.isPending', '=', false),
    )
    .execute();
}

/** Bids wait for the rows that this locks, so it only moves them to a job. */
async function claimDueOutbids(tx: Transaction): Promise<void> {
  const outbids = await tx
    .updateTable('outbidThrottles')
    .set({ isPending: false, nextAlertAt: addSecondsToNow(THROTTLE_SEC) })
    .where((eb) =>
      eb(
        eb.refTuple('auctionId', 'userId'),
        'in',
        eb
          .selectFrom('outbidThrottles')
          .select(['auctionId', 'userId'])
          .where('isPending', '=', true)
          .where('nextAlertAt', '<=', NOW)
          .forUpdate()
          .skipLocked()
          .$asTuple('auctionId', 'userId'),
      ),
    )
    .returning(['auctionId', 'userId'])
    .execute();
  if (outbids.length > 0) await enqueueJob(tx, alertOutbidUsersJob, outbids);
}

async function queueOutbidAlert(
  tx: Transaction,
  { auctionId, userId }: z.infer<typeof outbidSchema>,
): Promise<void> {
  const auction = await tx
    .selectFrom('auctions')
    .leftJoin('lots', 'lots.id', 'auctions.id')
    .leftJoin('listings', 'listings.id', 'auctions.id')
    .select(['auctions.showId', 'auctions.leaderId', 'auctions.version'])
    .select((eb) => eb.fn.coalesce('lots.title', 'listings.title').as('title'))
    .where('auctions.id', '=', auctionId)
    .executeTakeFirst();
  if (!auction?.title || auction.leaderId === userId) return;

  const alert: NewAlert = {
    // A lot lasts seconds, so it alerts each bidder once. A timed listing may alert again.
    eventKey: auction.showId ? `outbid:${auctionId}` : `outbid:${auctionId}:${auction.version}`,
    title: "You've been outbid",
    body: auction.title,
    data: { type: 'outbid', lotId: auctionId, showId: auction.showId ?? undefined },
  };
  await queueAlert(tx, alert, [userId]);
}

export function registerOutbidAlerts({
  db,
  jobs,
  scheduler,
}: Pick<Platform, 'db' | 'jobs' | 'scheduler'>): void {
  scheduler.addSweep('claim-due-outbids', SWEEP_INTERVAL_MS, () => db.transact(claimDueOutbids));
  scheduler.addSweep('delete-expired-outbid-throttles', THROTTLE_SEC * 1000, () =>
    db.deleteFrom('outbidThrottles').where('isPending', '=', false).where('nextAlertAt', '<=', NOW).execute(),
  );
  jobs.handle(alertOutbidUsersJob, (outbids) =>
    db.transact(async (tx) => {
      for (const outbid of outbids) await queueOutbidAlert(tx, outbid);
    }),
  );
}
