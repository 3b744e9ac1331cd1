import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { idSchema } from '@lca/contract/common';
import type { ShowEvent } from '@lca/contract/shows';
import { sql } from 'kysely';
import { addSecondsToNow, NOW, type Database } from '../../platform/database/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import type { SocketHub } from '../../platform/sockets/hub';
import { createShowAccessCheck } from '../moderation';
import { selectCurrentLotIds } from './lots';
import { VIEWER_COUNT } from './show-queries';
import { markHostsPresent } from './streams';

const HEARTBEAT_INTERVAL_MS = 3000;
/** The counts of a killed process expire after this long. */
const VIEWER_COUNT_TTL_SEC = 10;

async function replaceViewerCounts(
  db: Database,
  processId: string,
  countsByShowId: Map<string, number>,
): Promise<void> {
  await db.transact(async (tx) => {
    await tx
      .deleteFrom('showViewerCounts')
      .where((eb) => eb('processId', '=', processId).or('expiresAt', '<', NOW))
      .execute();
    await sql`
      insert into show_viewer_counts (show_id, viewer_count, process_id, expires_at)
      select show_id, viewer_count, ${processId}, ${addSecondsToNow(VIEWER_COUNT_TTL_SEC)}
      from unnest(${[...countsByShowId.keys()]}::uuid[], ${[...countsByShowId.values()]}::integer[])
        as counts (show_id, viewer_count)
    `.execute(tx);
  });
}

/** Reports this process's viewers, and notes the hosts among its sockets as present. */
async function reportPresence(db: Database, sockets: SocketHub, processId: string): Promise<string[]> {
  const shows = await db
    .selectFrom('shows')
    .select(['id', 'hostId'])
    .where('id', '=', sql<string>`any(${sockets.listChannelIds('show')})`)
    .execute();

  const countsByShowId = new Map<string, number>();
  const hostedShowIds: string[] = [];
  for (const { id, hostId } of shows) {
    // An account counts once, however many sockets it opens.
    const viewers = new Set(
      sockets.listSubscribers(`show:${id}`).map((socket) => socket.session?.userId ?? socket),
    );
    if (viewers.delete(hostId)) hostedShowIds.push(id);
    countsByShowId.set(id, viewers.size);
  }
  await replaceViewerCounts(db, processId, countsByShowId);
  await markHostsPresent(db, hostedShowIds);
  return shows.map((show) => show.id);
}

/** The versions come from the database, so a viewer detects any event that was lost on the way. */
async function sendHeartbeats(db: Database, sockets: SocketHub, showIds: string[]): Promise<void> {
  const currentLotIds = selectCurrentLotIds(sql.ref('shows.id'), sql.ref('shows.currentLotId'));
  const lotVersions = sql<Record<string, number> | null>`(
    select json_object_agg(lot.id, lot.version) from auctions lot
    where lot.id in ${currentLotIds}
  )`;
  // `not in` would match no lot while `currentLotId` is null.
  const otherLotVersionSum = sql<number>`(
    select coalesce(sum(lot.version), 0) from auctions lot
    where lot.show_id = shows.id and (lot.id in ${currentLotIds}) is not true
  )`;
  const shows = await db
    .selectFrom('shows')
    .select([
      'id',
      'version',
      VIEWER_COUNT.as('viewerCount'),
      lotVersions.as('lotVersions'),
      otherLotVersionSum.as('otherLotVersionSum'),
    ])
    .where('id', '=', sql<string>`any(${showIds})`)
    .execute();
  for (const show of shows) {
    const event: ShowEvent = {
      type: 'heartbeat',
      viewerCount: show.viewerCount,
      versions: { [show.id]: show.version, ...show.lotVersions },
      otherLotVersionSum: show.otherLotVersionSum,
    };
    sockets.deliverLocally(`show:${show.id}`, event);
    // Hundreds of small rooms in one turn of the event loop would delay bids and closes.
    await yieldToEventLoop();
  }
}

export function registerShowChannel({
  db,
  sockets,
  scheduler,
}: Pick<Platform, 'db' | 'sockets' | 'scheduler'>): void {
  const assertShowAccess = createShowAccessCheck(db);
  sockets.defineChannel('show', {
    droppableTypes: ['chat'],
    async authorize(showId, session) {
      if (idSchema.safeParse(showId).data !== showId) throw createNotFoundError('show');
      await assertShowAccess(showId, session);
    },
  });
  const processId = randomUUID();
  scheduler.addSweep('send-show-heartbeats', HEARTBEAT_INTERVAL_MS, async () => {
    await sendHeartbeats(db, sockets, await reportPresence(db, sockets, processId));
  });
}
