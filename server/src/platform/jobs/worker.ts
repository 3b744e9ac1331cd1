import type { Bus } from '../bus/bus';
import { addSecondsToNow, NOW, type Database } from '../database/database';
import type { Logger } from '../logger';
import type { Scheduler } from '../scheduler';
import { JOB_CHANNEL, type JobType } from './job';

const CONCURRENCY = 6;
const POLL_INTERVAL_MS = 1000;
/** A job held by a killed process becomes due again when its lease ends. */
const LEASE_SEC = 20;
const LEASE_RENEWAL_INTERVAL_MS = 5000;
const MAX_RETRY_DELAY_SEC = 3600;
/** With exponential back-off, about one day of retries. */
const MAX_ATTEMPT_COUNT = 35;

export interface JobWorker {
  handle: <Payload>(type: JobType<Payload>, handler: (payload: Payload) => Promise<unknown>) => void;
  /** Resolves when no job is due and none is running in this process. */
  drain: () => Promise<void>;
}

interface ClaimedJob {
  id: number;
  name: string;
  payload: unknown;
  attemptCount: number;
}

function claimDueJobs(db: Database, limit: number): Promise<ClaimedJob[]> {
  return db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('jobs')
          .select('id')
          .where('runAt', '<=', NOW)
          .orderBy('runAt')
          .limit(limit)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('jobs')
    .from('due')
    .whereRef('jobs.id', '=', 'due.id')
    .set((eb) => ({
      runAt: addSecondsToNow(LEASE_SEC),
      attemptCount: eb('attemptCount', '+', 1),
      deduplicationKey: null,
    }))
    .returning(['jobs.id', 'name', 'payload', 'attemptCount'])
    .execute();
}

async function scheduleRetry(db: Database, job: ClaimedJob, error: unknown): Promise<void> {
  const delaySec = Math.min(2 ** (job.attemptCount - 1), MAX_RETRY_DELAY_SEC);
  await db
    .updateTable('jobs')
    .set({ runAt: addSecondsToNow(delaySec), lastError: String(error) })
    .where('id', '=', job.id)
    .execute();
}

export function createJobWorker(db: Database, bus: Bus, scheduler: Scheduler, logger: Logger): JobWorker {
  const handlers = new Map<string, (payload: unknown) => Promise<unknown>>();
  const runningJobs = new Map<number, Promise<void>>();
  let isClaimRequested = false;
  let startedJobCount = 0;

  async function runJob(job: ClaimedJob): Promise<void> {
    try {
      const handler = handlers.get(job.name);
      if (!handler) throw new Error(`No handler is registered for job name "${job.name}"`);
      await handler(job.payload);
    } catch (error) {
      logger.warn({ err: error, job: job.name, attemptCount: job.attemptCount }, 'job failed');
      if (job.attemptCount < MAX_ATTEMPT_COUNT) return scheduleRetry(db, job, error);
      logger.error({ job: job.name }, 'job discarded after MAX_ATTEMPT_COUNT attempts');
    }
    await db.deleteFrom('jobs').where('id', '=', job.id).execute();
  }

  function requestClaim(): void {
    if (isClaimRequested) return;
    isClaimRequested = true;
    void scheduler.runSweep('start-due-jobs');
  }

  scheduler.addSweep('start-due-jobs', POLL_INTERVAL_MS, async () => {
    isClaimRequested = false;
    if (runningJobs.size >= CONCURRENCY) return;
    for (const job of await claimDueJobs(db, CONCURRENCY - runningJobs.size)) {
      const running = scheduler
        .runTask(job.name, () => runJob(job))
        .then(() => {
          runningJobs.delete(job.id);
          requestClaim();
        });
      startedJobCount++;
      runningJobs.set(job.id, running);
    }
  });

  scheduler.addSweep('renew-job-leases', LEASE_RENEWAL_INTERVAL_MS, async () => {
    if (runningJobs.size === 0) return;
    await db
      .updateTable('jobs')
      .set({ runAt: addSecondsToNow(LEASE_SEC) })
      .where('id', 'in', [...runningJobs.keys()])
      .execute();
  });

  bus.subscribe((channel) => {
    if (channel === JOB_CHANNEL) requestClaim();
  });

  return {
    handle: (type, handler) =>
      void handlers.set(type.name, (payload) => handler(type.payloadSchema.parse(payload))),
    async drain() {
      let previousJobCount: number;
      do {
        previousJobCount = startedJobCount;
        await Promise.all(runningJobs.values());
        await scheduler.runSweep('start-due-jobs');
      } while (startedJobCount > previousJobCount);
    },
  };
}
