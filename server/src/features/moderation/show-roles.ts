import type { Page, PageQuery } from '@lca/contract/common';
import {
  canModerate,
  type AssignableRole,
  type ShowMember,
  type ShowRole,
  type ShowRoleEvent,
} from '@lca/contract/show-roles';
import { sql, type RawBuilder } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { createForbiddenError } from '../../platform/http/errors';
import { isBlockedBy } from '../social';

export const REMOVED_FROM_SHOW = createForbiddenError(
  "You've been removed from this show.",
  'removed_from_show',
);

export interface ShowUser {
  showId: string;
  userId: string;
}

/** An SQL condition: the user in `userIdColumn` has been removed from `showId`. */
export function isRemovedFromShow(showId: string | null, userIdColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from show_roles
    where show_roles.show_id = ${showId} and show_roles.user_id = ${sql.ref(userIdColumn)} and show_roles.role = 'removed'
  )`;
}

/** One role per element of `showUsers`, in order. In an unknown show, everyone is a viewer. */
export async function listShowRoles(db: Queryable, showUsers: ShowUser[]): Promise<ShowRole[]> {
  const showIds = showUsers.map(({ showId }) => showId);
  const userIds = showUsers.map(({ userId }) => userId);
  const { rows } = await sql<{ role: ShowRole }>`
    select case when host_id = user_id then 'host' else coalesce(role::text, 'viewer') end as role
    from unnest(${showIds}::uuid[], ${userIds}::uuid[]) with ordinality as request (show_id, user_id, index)
    left join show_roles using (show_id, user_id)
    left join shows on shows.id = show_id
    order by index
  `.execute(db);
  return rows.map(({ role }) => role);
}

async function getShowRole(db: Queryable, showId: string, userId: string): Promise<ShowRole> {
  const [role = 'viewer'] = await listShowRoles(db, [{ showId, userId }]);
  return role;
}

export async function assertCanChat(
  db: Queryable,
  show: { id: string; hostId: string },
  userId: string,
): Promise<void> {
  const { role, isBlocked } = await db
    .selectFrom('users')
    .leftJoin('showRoles', (join) => join.onRef('userId', '=', 'users.id').on('showId', '=', show.id))
    .select(['showRoles.role', isBlockedBy(show.hostId, 'users.id').as('isBlocked')])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  if (role === 'removed') throw REMOVED_FROM_SHOW;
  if (role === 'muted') throw createForbiddenError("You've been muted in this show.", 'muted');
  if (isBlocked) throw createForbiddenError("You can't chat in this host's shows.", 'blocked');
}

export async function assertHostOrModerator(db: Queryable, showId: string, userId: string): Promise<void> {
  const role = await getShowRole(db, showId, userId);
  if (!canModerate(role, 'viewer'))
    throw createForbiddenError("Only the host and the show's moderators can do that.");
}

export async function assertCanModerate(
  db: Queryable,
  actorId: string,
  { showId, userId }: ShowUser,
): Promise<void> {
  if (!canModerate(await getShowRole(db, showId, actorId), await getShowRole(db, showId, userId)))
    throw createForbiddenError("You can't moderate that person in this show.");
}

export async function assignShowRole(
  tx: Transaction,
  actorId: string,
  showUser: ShowUser,
  role: AssignableRole,
): Promise<void> {
  await assertCanModerate(tx, actorId, showUser);
  if (role === 'moderator' && (await getShowRole(tx, showUser.showId, actorId)) !== 'host')
    throw createForbiddenError('Only the host can name moderators.');

  if (role === 'viewer') {
    await tx
      .deleteFrom('showRoles')
      .where((eb) => eb.and(showUser))
      .execute();
  } else {
    await tx
      .insertInto('showRoles')
      .values({ ...showUser, role })
      .onConflict((conflict) => conflict.columns(['showId', 'userId']).doUpdateSet({ role }))
      .execute();
  }
  const event: ShowRoleEvent = { type: 'show_role_changed', ...showUser, role };
  tx.publish(`user:${showUser.userId}`, event);
}

export function listShowMembers(
  db: Queryable,
  showId: string,
  pageQuery: PageQuery,
): Promise<Page<ShowMember>> {
  const members = db
    .selectFrom('showRoles')
    .innerJoin('users', 'users.id', 'showRoles.userId')
    .select(['users.id', 'handle', 'showRoles.role', 'showRoles.createdAt'])
    .where('showId', '=', showId)
    .where('suspendedAt', 'is', null);
  return fetchNewestFirstPage(db.selectFrom(members.as('members')).selectAll(), 'members', pageQuery);
}
