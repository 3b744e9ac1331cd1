import type { Page, PageQuery } from '@lca/contract/common';
import type { FollowSide } from '@lca/contract/social';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';

export type RelationList = FollowSide | 'blocked';

/** A derived table of the listed users' ids, each with the time that the relation was created. */
function selectRelated(
  userId: string,
  list: RelationList,
): AliasedRawBuilder<{ id: string; createdAt: Date }, 'related'> {
  const queries = {
    followers: sql`select follower_id as id, created_at from follows where followee_id = ${userId}`,
    following: sql`select followee_id as id, created_at from follows where follower_id = ${userId}`,
    blocked: sql`select blocked_id as id, created_at from blocks where blocker_id = ${userId}`,
  };
  return sql<{ id: string; createdAt: Date }>`(${queries[list]})`.as('related');
}

export async function countRelatedUsers(db: Queryable, userId: string, list: RelationList): Promise<number> {
  const { userCount } = await db
    .selectFrom(selectRelated(userId, list))
    .select((eb) => eb.fn.countAll<number>().as('userCount'))
    .executeTakeFirstOrThrow();
  return userCount;
}

export async function listRelatedUserIds(
  db: Queryable,
  userId: string,
  list: RelationList,
  pageQuery: PageQuery,
): Promise<Page<string>> {
  const query = db.selectFrom(selectRelated(userId, list)).select(['id', 'createdAt']);
  const page = await fetchNewestFirstPage(query, 'related', pageQuery);
  return { ...page, items: page.items.map((row) => row.id) };
}
