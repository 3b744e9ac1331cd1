import { showRoleEndpoints, type ShowRole, type ShowRoleEvent } from '@lca/contract/show-roles';
import { sql } from 'kysely';
import { createBatchReader } from '../../platform/batcher';
import type { Queryable } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { Session } from '../../platform/session';
import type { SocketHub } from '../../platform/sockets/hub';
import {
  assertHostOrModerator,
  listShowMembers,
  listShowRoles,
  REMOVED_FROM_SHOW,
  type ShowUser,
} from './show-roles';

const EVICTION_INTERVAL_MS = 3000;

function createRoleLoader(db: Queryable): (showUser: ShowUser) => Promise<ShowRole> {
  return createBatchReader((showUsers: ShowUser[]) => listShowRoles(db, showUsers));
}

/** The check throws a 403 error for a viewer who has been removed from the show. */
export function createShowAccessCheck(
  db: Queryable,
): (showId: string, session: Session | null) => Promise<void> {
  const loadRole = createRoleLoader(db);
  return async (showId, session) => {
    if (session && (await loadRole({ showId, userId: session.userId })) === 'removed')
      throw REMOVED_FROM_SHOW;
  };
}

function evictViewers(sockets: SocketHub, showId: string, userIds: ReadonlySet<string>): void {
  const channel = `show:${showId}` as const;
  for (const connection of sockets.listSubscribers(channel)) {
    if (!connection.session || !userIds.has(connection.session.userId)) continue;
    sockets.unsubscribe(connection, channel);
    connection.sendControlEvent({ type: 'refused', channel, ...REMOVED_FROM_SHOW.body });
  }
}

/** Covers a `show_role_changed` event that the bus lost, and a removal that raced with a subscription. */
async function evictRemovedViewers(db: Queryable, sockets: SocketHub): Promise<void> {
  const showIds = sockets.listChannelIds('show');
  if (showIds.length === 0) return;
  const removals = await db
    .selectFrom('showRoles')
    .select(['showId', sql<string[]>`array_agg(user_id)`.as('userIds')])
    .where('showId', '=', sql<string>`any(${showIds})`)
    .where('role', '=', 'removed')
    .groupBy('showId')
    .execute();
  for (const { showId, userIds } of removals) evictViewers(sockets, showId, new Set(userIds));
}

export function registerShowRoles({
  db,
  router,
  bus,
  sockets,
  scheduler,
}: Pick<Platform, 'db' | 'router' | 'bus' | 'sockets' | 'scheduler'>): void {
  const loadRole = createRoleLoader(db);
  router.handle(showRoleEndpoints.getRole, async ({ params: { id: showId, userId }, session }) => {
    if (userId !== session.userId) await assertHostOrModerator(db, showId, session.userId);
    return { role: await loadRole({ showId, userId }) };
  });
  router.handle(showRoleEndpoints.listMembers, async ({ params, query, session }) => {
    await assertHostOrModerator(db, params.id, session.userId);
    return listShowMembers(db, params.id, query);
  });

  bus.subscribe((_channel, event) => {
    if (event.type !== 'show_role_changed') return;
    const { showId, userId, role } = event as ShowRoleEvent;
    if (role === 'removed') evictViewers(sockets, showId, new Set([userId]));
  });
  scheduler.addSweep('evict-removed-viewers', EVICTION_INTERVAL_MS, () => evictRemovedViewers(db, sockets));
}
