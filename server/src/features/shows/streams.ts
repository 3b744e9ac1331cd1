import { idSchema } from '@lca/contract/common';
import { sql } from 'kysely';
import * as z from 'zod';
import type { StreamProvider } from '../../outside/stream-provider';
import { addSecondsToNow, NOW, type Database, type Queryable } from '../../platform/database/database';
import { defineJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { lockShow, updateShow } from './show-state';

const POLL_INTERVAL_MS = 2000;
const HOST_SEEN_RESOLUTION_SEC = 30;

export const endStreamJob = defineJob('end-stream', z.object({ showId: z.string() }));

export async function markHostsPresent(db: Queryable, showIds: string[]): Promise<void> {
  if (showIds.length === 0) return;
  await db
    .updateTable('shows')
    .set({ hostSeenAt: NOW })
    .where('id', '=', sql<string>`any(${showIds})`)
    .where('hostSeenAt', '<', addSecondsToNow(-HOST_SEEN_RESOLUTION_SEC))
    .execute();
}

async function isIngestAllowed(db: Queryable, showId: string, ingestKey: string): Promise<boolean> {
  if (!idSchema.safeParse(showId).success) return false;
  const show = await db
    .selectFrom('shows')
    .select('id')
    .where('id', '=', showId)
    .where('ingestKey', '=', ingestKey)
    .executeTakeFirst();
  return show !== undefined;
}

/** Keeps `isStreaming` true to the provider. Viewers reconnect when it turns true. */
async function pollStreams(db: Database, streamProvider: StreamProvider): Promise<void> {
  const liveShows = await db
    .selectFrom('shows')
    .select(['id', 'isStreaming'])
    .where('status', '=', 'live')
    .execute();
  if (liveShows.length === 0) return;
  const streamingIds = new Set(await streamProvider.listStreamingShowIds());
  await markHostsPresent(
    db,
    liveShows.map((show) => show.id).filter((id) => streamingIds.has(id)),
  );

  for (const { id } of liveShows.filter((show) => show.isStreaming !== streamingIds.has(show.id))) {
    await db.transact(async (tx) => {
      const show = await lockShow(tx, id);
      if (show.status === 'live') await updateShow(tx, id, { isStreaming: streamingIds.has(id) });
    });
  }
}

export function registerStreams({
  db,
  http,
  jobs,
  scheduler,
  streamProvider,
}: Pick<Platform, 'db' | 'http' | 'jobs' | 'scheduler'> & { streamProvider: StreamProvider }): void {
  streamProvider.registerIngestCheck(http, (showId, ingestKey) => isIngestAllowed(db, showId, ingestKey));
  jobs.handle(endStreamJob, ({ showId }) => streamProvider.endStream(showId));
  scheduler.addSweep('poll-streams', POLL_INTERVAL_MS, () => pollStreams(db, streamProvider));
}
