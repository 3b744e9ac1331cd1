import { sql } from 'kysely';
import * as z from 'zod';
import { addSecondsToNow, type Database, type Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { lockCards } from './card-stats';
import type { OnLineSkipped } from './dataset/dataset';
import { importDataset } from './dataset/import-dataset';
import { openDataset } from './dataset/open-dataset';
import { rebuildTrends } from './trends';

/** Night in the Americas, when the fewest shows are live. */
const REFRESH_HOUR_UTC = 9;
const SWEEP_INTERVAL_MS = 60_000;
const TREND_BATCH_SIZE = 500;
const MAX_LOGGED_LINE_COUNT = 100;

const refreshMarketJob = defineJob('refresh-market', z.object({}));

export type NightlyRefreshDependencies = Pick<Platform, 'db' | 'jobs' | 'scheduler' | 'settings' | 'logger'>;

/** Every process tries; the one that inserts the day queues the job. */
async function queueRefreshOnce(tx: Transaction, directory: string): Promise<void> {
  const claim = await tx
    .insertInto('marketRefreshDays')
    .values({ day: sql`(${addSecondsToNow(-REFRESH_HOUR_UTC * 3600)})::date`, directory })
    .onConflict((conflict) => conflict.doNothing())
    .returning('day')
    .executeTakeFirst();
  if (claim) await enqueueJob(tx, refreshMarketJob, {});
}

/** A card without a trend cannot gain one by time passing, so only the listed cards are rebuilt. */
async function moveTrendWindows(db: Database, signal: AbortSignal): Promise<void> {
  const rows = await db.selectFrom('cardTrends').select('cardId').distinct().orderBy('cardId').execute();
  for (let offset = 0; offset < rows.length; offset += TREND_BATCH_SIZE) {
    signal.throwIfAborted();
    const cardIds = rows.slice(offset, offset + TREND_BATCH_SIZE).map((row) => row.cardId);
    await db.transact(async (tx) => {
      await lockCards(tx, cardIds);
      await rebuildTrends(tx, cardIds);
    });
  }
}

async function loadDirectory(
  { db, logger, scheduler }: NightlyRefreshDependencies,
  directory: string,
): Promise<void> {
  let skippedLineCount = 0;
  const onLineSkipped: OnLineSkipped = (line) => {
    if (++skippedLineCount <= MAX_LOGGED_LINE_COUNT) logger.warn(line, 'market dataset line skipped');
  };
  const progress = await importDataset(db, openDataset(directory, onLineSkipped), {
    onLineSkipped,
    signal: scheduler.stopSignal,
  });
  logger.info({ ...progress, skippedLineCount, directory }, 'market dataset loaded');
}

export function registerNightlyRefresh(dependencies: NightlyRefreshDependencies): void {
  const { db, jobs, scheduler, settings } = dependencies;
  const directory = settings.MARKET_DATA_DIR ?? '';
  scheduler.addSweep('queue-market-refresh', SWEEP_INTERVAL_MS, () =>
    db.transact((tx) => queueRefreshOnce(tx, directory)),
  );
  jobs.handle(refreshMarketJob, async () => {
    await moveTrendWindows(db, scheduler.stopSignal);
    if (directory) await loadDirectory(dependencies, directory);
  });
}
