import { sql } from 'kysely';
import type { Bus } from '../bus/bus';
import { addSecondsToNow, NOW, type Database } from '../database/database';
import type { Logger } from '../logger';
import type { Scheduler } from '../scheduler';
import { JOB_CHANNEL, type JobType } from './job';

/** Per type, so that an outside service that hangs delays only the jobs that call it. */
const MAX_RUNNING_JOBS_PER_TYPE = 4;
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

/** A job whose name has no quota stays queued, for a newer process that has its handler. */
async function claimDueJobs(
  db: Database,
  quotas: { name: string; maxCount: number }[],
): Promise<ClaimedJob[]> {
  const { rows } = await sql<ClaimedJob>`
    update jobs
    set run_at = ${addSecondsToNow(LEASE_SEC)}, attempt_count = attempt_count + 1, deduplication_key = null
    where id = any(array(
      select due.id from json_to_recordset(${JSON.stringify(quotas)}) as quota (name text, "maxCount" integer), lateral (
        select id from jobs where name = quota.name and run_at <= ${NOW}
        order by run_at limit quota."maxCount" for update skip locked
      ) as due
    ))
    returning id, name, payload, attempt_count
  `.execute(db);
  return rows;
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
  const runningJobs = new Map<number, { name: string; completion: Promise<void> }>();
  /** The types whose last claim filled every slot, so that more of their jobs may be due. */
  const backloggedNames = new Set<string>();
  let isClaimRequested = false;
  let startedJobCount = 0;

  async function runJob(job: ClaimedJob): Promise<void> {
    try {
      await handlers.get(job.name)?.(job.payload);
    } catch (error) {
      logger.warn({ err: error, job: job.name, attemptCount: job.attemptCount }, 'job failed');
      if (job.attemptCount < MAX_ATTEMPT_COUNT) return scheduleRetry(db, job, error);
      logger.error({ job: job.name }, 'job discarded after MAX_ATTEMPT_COUNT attempts');
    }
    await db.deleteFrom('jobs').where('id', '=', job.id).execute();
  }

  function countFreeSlots(name: string): number {
    return MAX_RUNNING_JOBS_PER_TYPE - [...runningJobs.values()].filter((job) => job.name === name).length;
  }

  function requestClaim(): void {
    if (isClaimRequested) return;
    isClaimRequested = true;
    void scheduler.runSweep('start-due-jobs');
  }

  scheduler.addSweep('start-due-jobs', POLL_INTERVAL_MS, async () => {
    isClaimRequested = false;
    const quotas = [...handlers.keys()].map((name) => ({ name, maxCount: countFreeSlots(name) }));
    const claimedJobs = await claimDueJobs(db, quotas);
    for (const { name, maxCount } of quotas) {
      if (claimedJobs.filter((job) => job.name === name).length === maxCount) backloggedNames.add(name);
      else backloggedNames.delete(name);
    }
    for (const job of claimedJobs) {
      const completion = scheduler
        .runTask(job.name, () => runJob(job))
        .then(() => {
          runningJobs.delete(job.id);
          if (backloggedNames.has(job.name)) requestClaim();
        });
      startedJobCount++;
      runningJobs.set(job.id, { name: job.name, completion });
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
        await Promise.all([...runningJobs.values()].map((job) => job.completion));
        await scheduler.runSweep('start-due-jobs');
      } while (startedJobCount > previousJobCount);
    },
  };
}
