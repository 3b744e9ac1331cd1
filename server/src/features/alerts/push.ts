import * as z from 'zod';
import type { Notifier, PushMessage, PushResult } from '../../outside/notifier';
import { NOW, readDatabaseTime, type Queryable, type Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { awaitWithTimeout } from '../../platform/timeout';
import { toAlertContent } from './content';
import { deleteDeviceTokens } from './device-tokens';
import { matchAnyId } from './id-batch';

const SEND_TIMEOUT_MS = 15_000;
const MAX_RETRY_DELAY_SEC = 900;

const pushBatchSchema = z.object({
  alertId: z.string(),
  sessionIds: z.array(z.string()),
  expiresAtMs: z.number(),
  retryCount: z.int(),
});
type PushBatch = z.infer<typeof pushBatchSchema>;
const sendPushJob = defineJob('send-push', pushBatchSchema);

export interface PushDependencies extends Pick<Platform, 'db' | 'clock' | 'jobs' | 'logger'> {
  notifier: Notifier;
}

interface Push {
  sessionId: string;
  message: PushMessage;
}

export async function queuePush(
  tx: Transaction,
  alertId: string,
  userIds: string[],
  ttlSec: number,
): Promise<void> {
  const devices = await tx
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .select('sessionId')
    .where('userId', '=', matchAnyId(userIds))
    .where('expiresAt', '>', NOW)
    .execute();
  const sessionIds = devices.map((device) => device.sessionId);
  if (sessionIds.length === 0) return;
  const expiresAtMs = (await readDatabaseTime(tx)).getTime() + ttlSec * 1000;
  await enqueueJob(tx, sendPushJob, { alertId, sessionIds, expiresAtMs, retryCount: 0 });
}

/** Tokens are read for each attempt, so a retry never reaches a device that has signed out or changed accounts. */
async function loadPushes(db: Queryable, { alertId, sessionIds }: PushBatch): Promise<Push[]> {
  const alert = await db
    .selectFrom('alerts')
    .leftJoin('users', 'users.id', 'alerts.senderId')
    .select(['title', 'body', 'data', 'handle as senderHandle'])
    .where('alerts.id', '=', alertId)
    .executeTakeFirst();
  if (!alert) return [];
  const content = toAlertContent(alert);

  const devices = await db
    .selectFrom('deviceTokens')
    .selectAll()
    .where('sessionId', '=', matchAnyId(sessionIds))
    .execute();
  return devices.map(({ sessionId, token, platform }) => ({
    sessionId,
    message: { ...content, id: `${alertId}:${sessionId}`, deviceToken: token, platform },
  }));
}

async function sendPushBatch(
  { db, clock, logger, notifier }: PushDependencies,
  batch: PushBatch,
): Promise<void> {
  if (clock.getTimeMs() > batch.expiresAtMs) return;
  const pushes = await loadPushes(db, batch);
  if (pushes.length === 0) return;

  let results: PushResult[] = [];
  try {
    results = await awaitWithTimeout(notifier.send(pushes.map((push) => push.message)), SEND_TIMEOUT_MS);
  } catch (error) {
    logger.warn({ err: error, alertId: batch.alertId }, 'notifier.send failed');
  }

  const invalidTokens = pushes
    .filter((_push, index) => results[index] === 'invalid_token')
    .map((push) => push.message.deviceToken);
  const failedSessionIds = pushes
    .filter((_push, index) => (results[index] ?? 'failed') === 'failed')
    .map((push) => push.sessionId);

  if (invalidTokens.length > 0) await deleteDeviceTokens(db, invalidTokens);
  if (failedSessionIds.length > 0) {
    // A new job rather than a thrown error, which would resend the successful messages too.
    const retryBatch = { ...batch, sessionIds: failedSessionIds, retryCount: batch.retryCount + 1 };
    const delaySec = Math.min(2 ** batch.retryCount, MAX_RETRY_DELAY_SEC);
    await db.transact((tx) => enqueueJob(tx, sendPushJob, retryBatch, { delaySec }));
  }
}

export function registerPush(dependencies: PushDependencies): void {
  dependencies.jobs.handle(sendPushJob, (batch) => sendPushBatch(dependencies, batch));
}
