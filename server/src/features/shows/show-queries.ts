import { idSchema, type Page } from '@lca/contract/common';
import type { Show, ShowListQuery, ShowSummary } from '@lca/contract/shows';
import { sql, type SqlBool } from 'kysely';
import * as z from 'zod';
import { addSecondsToNow, NOW, type Queryable } from '../../platform/database/database';
import { buildPage, decodeCursor } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/http/errors';
import { getPublicUser, loadPublicUsers } from '../accounts';
import { selectBlockedEitherWayIds, selectFolloweeIds } from '../social';
import { listLots } from './lots';
import { LOT_SUMMARY_COLUMNS, toShowState } from './show-state';

/** A scheduled show leaves the public list when its host is this late. */
const MAX_START_DELAY_SEC = 2 * 3600;

/** Bounds the public list of ended shows, which no index can sort because followed hosts come first. */
const RECENTLY_ENDED_IDS = sql<string>`(select id from shows where status = 'ended' order by ended_at desc limit 1000)`;

export const VIEWER_COUNT = sql<number>`(
  select coalesce(sum(viewer_count), 0) from show_viewer_counts where show_id = shows.id and expires_at > ${NOW}
)`;

/** Ascending sort keys. */
const SORT_KEYS = {
  live: sql<number>`-${VIEWER_COUNT}`,
  scheduled: sql<number>`(extract(epoch from scheduled_at) * 1000)::bigint`,
  ended: sql<number>`(extract(epoch from ended_at) * -1000)::bigint`,
};

/** Includes the secret `ingestUrl`. For a caller who may not be the host, use `getShowViews`. */
export async function getHostShow(
  db: Queryable,
  showId: string,
  lotScope: 'all' | 'current' = 'all',
): Promise<Show> {
  const row = await db
    .selectFrom('shows')
    .selectAll()
    .select([...LOT_SUMMARY_COLUMNS, VIEWER_COUNT.as('viewerCount')])
    .where('id', '=', showId)
    .executeTakeFirstOrThrow(() => createNotFoundError('show'));
  return {
    ...toShowState(row),
    viewerCount: row.viewerCount,
    host: await getPublicUser(db, row.hostId),
    lots: await listLots(db, row, lotScope),
    ingestUrl: row.ingestKey ? row.ingestUrl : undefined,
  };
}

export interface ShowViews {
  hostView: Show;
  publicView: Show;
}

export async function getShowViews(...input: Parameters<typeof getHostShow>): Promise<ShowViews> {
  const hostView = await getHostShow(...input);
  return { hostView, publicView: { ...hostView, ingestUrl: undefined } };
}

export async function listShows(
  db: Queryable,
  viewerId: string | undefined,
  { status, category, hostId, hosts, cursor, limit }: ShowListQuery,
): Promise<Page<ShowSummary>> {
  // False sorts first, which puts followed hosts before the others.
  const isUnfollowed = viewerId
    ? sql<boolean>`(host_id not in ${selectFolloweeIds(viewerId)})`
    : sql<boolean>`true`;
  let query = db
    .selectFrom('shows')
    .selectAll()
    .select([...LOT_SUMMARY_COLUMNS, VIEWER_COUNT.as('viewerCount'), SORT_KEYS[status].as('sortKey')])
    .select(isUnfollowed.as('isUnfollowed'))
    .where('status', '=', status)
    .orderBy('isUnfollowed')
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit + 1);
  if (category) query = query.where('category', '=', category);
  if (hosts === 'followed') query = query.where(isUnfollowed, '=', false);
  if (viewerId) query = query.where('hostId', 'not in', selectBlockedEitherWayIds(viewerId));
  if (hostId) query = query.where('hostId', '=', hostId);
  else if (status === 'scheduled')
    query = query.where('scheduledAt', '>', addSecondsToNow(-MAX_START_DELAY_SEC));
  else if (status === 'ended') query = query.where('id', 'in', RECENTLY_ENDED_IDS);
  if (cursor) {
    const lastKey = decodeCursor(cursor, z.tuple([z.boolean(), z.int(), idSchema]));
    query = query.where(sql<SqlBool>`(${isUnfollowed}, ${SORT_KEYS[status]}, id) > (${sql.join(lastKey)})`);
  }

  const page = buildPage(await query.execute(), limit, (row) => [row.isUnfollowed, row.sortKey, row.id]);
  const getHost = await loadPublicUsers(
    db,
    page.items.map((row) => row.hostId),
  );
  return {
    ...page,
    items: page.items.map((row) => ({
      ...toShowState(row),
      viewerCount: row.viewerCount,
      host: getHost(row.hostId),
    })),
  };
}
