import { alertDataSchema } from '@lca/contract/alerts';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { selectBlockedEitherWayIds } from '../social';
import { ALERT_POLICIES } from './content';
import { matchAnyId } from './id-batch';
import { publishAlertEvent } from './inbox';
import { queuePush } from './push';

/** Recipients per job. It bounds each transaction, and the time that one job holds the event loop. */
const BATCH_SIZE = 1000;

const newAlertSchema = z.object({
  /** A user gets at most one alert per key. */
  eventKey: z.string(),
  /** The sender, and users who have a block with the sender, do not get the alert. */
  senderId: z.string().optional(),
  title: z.string(),
  body: z.string(),
  data: alertDataSchema,
});
export type NewAlert = z.infer<typeof newAlertSchema>;

const deliverAlertJob = defineJob(
  'deliver-alert',
  z.object({ alert: newAlertSchema, userIds: z.array(z.string()) }),
);

/** Queues `alert` for the inboxes and devices of `userIds`. */
export async function queueAlert(tx: Transaction, alert: NewAlert, userIds: string[]): Promise<void> {
  for (let index = 0; index < userIds.length; index += BATCH_SIZE)
    await enqueueJob(tx, deliverAlertJob, { alert, userIds: userIds.slice(index, index + BATCH_SIZE) });
}

async function findOrCreateAlertId(tx: Transaction, alert: NewAlert): Promise<string> {
  await tx
    .insertInto('alerts')
    .values({ ...alert, data: JSON.stringify(alert.data) })
    .onConflict((conflict) => conflict.column('eventKey').doNothing())
    .execute();
  const { id } = await tx
    .selectFrom('alerts')
    .select('id')
    .where('eventKey', '=', alert.eventKey)
    .executeTakeFirstOrThrow();
  return id;
}

async function deliverAlert(tx: Transaction, alert: NewAlert, userIds: string[]): Promise<void> {
  const alertId = await findOrCreateAlertId(tx, alert);
  const { topic, pushTtlSec } = ALERT_POLICIES[alert.data.type];

  let recipients = tx
    .selectFrom('users')
    .select([sql<string>`${alertId}::uuid`.as('alertId'), 'id'])
    .where('id', '=', matchAnyId(userIds))
    .where('deletedAt', 'is', null);
  if (alert.senderId)
    recipients = recipients
      .where('id', '<>', alert.senderId)
      .where('id', 'not in', selectBlockedEitherWayIds(alert.senderId));
  if (topic) {
    recipients = recipients.where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('mutedAlertTopics')
            .select('topic')
            .whereRef('userId', '=', 'users.id')
            .where('topic', '=', topic),
        ),
      ),
    );
  }

  // Only new entries are returned, so a repeated event or job notifies nobody twice.
  const entries = await tx
    .insertInto('inboxEntries')
    .columns(['alertId', 'userId'])
    .expression(recipients)
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();
  const recipientIds = entries.map((entry) => entry.userId);
  for (const userId of recipientIds) publishAlertEvent(tx, userId, { type: 'alert_received', alertId });
  await queuePush(tx, alertId, recipientIds, pushTtlSec);
}

export function registerDelivery({ db, jobs }: Pick<Platform, 'db' | 'jobs'>): void {
  jobs.handle(deliverAlertJob, ({ alert, userIds }) => db.transact((tx) => deliverAlert(tx, alert, userIds)));
}
