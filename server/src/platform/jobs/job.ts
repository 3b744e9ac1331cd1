import type * as z from 'zod';
import { addSecondsToNow, type Transaction } from '../database/database';

/** The internal bus channel that wakes the workers. */
export const JOB_CHANNEL = 'jobs';

/** A kind of job. A job can run more than once, so its handler must be idempotent. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

interface EnqueueOptions {
  delaySec?: number;
  /** While an unclaimed job of this type has the same key, no second one is added. */
  deduplicationKey?: string;
}

export function defineJob<Payload>(name: string, payloadSchema: z.ZodType<Payload>): JobType<Payload> {
  return { name, payloadSchema };
}

/** Queues a job in the caller's transaction: it exists if and only if that transaction commits. */
export async function enqueueJob<Payload>(
  tx: Transaction,
  { name }: JobType<Payload>,
  payload: NoInfer<Payload>,
  { delaySec = 0, deduplicationKey }: EnqueueOptions = {},
): Promise<void> {
  await tx
    .insertInto('jobs')
    .values({ name, payload: JSON.stringify(payload), runAt: addSecondsToNow(delaySec), deduplicationKey })
    // The no-op update locks the existing job, so no worker starts it before this transaction's writes are visible.
    .onConflict((conflict) =>
      conflict
        .columns(['name', 'deduplicationKey'])
        .where('deduplicationKey', 'is not', null)
        .doUpdateSet({ name }),
    )
    .execute();
  if (delaySec === 0) tx.publish(JOB_CHANNEL, { type: 'job_queued' });
}
