import type { Relations, SocialEvent } from '@lca/contract/social';
import { sql, type RawBuilder } from 'kysely';
import { takeAdvisoryLock } from '../../platform/database/advisory-lock';
import type { Queryable, Transaction } from '../../platform/database/database';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';

/** Applies to follows and to blocks separately. It bounds `Relations`, which the app loads whole. */
const MAX_RELATION_COUNT = 5000;

/** A subquery for `in`: the users whom `userId` follows. */
export function selectFolloweeIds(userId: string): RawBuilder<string> {
  return sql`(select followee_id from follows where follower_id = ${userId})`;
}

/** A subquery for `in` or `not in`: the users who blocked `userId`, and those whom `userId` blocked. */
export function selectBlockedEitherWayIds(userId: string): RawBuilder<string> {
  return sql`(
    select blocked_id from blocks where blocker_id = ${userId}
    union all
    select blocker_id from blocks where blocked_id = ${userId}
  )`;
}

/** An SQL condition: `blockerId` has blocked the user in `userIdColumn`. */
export function isBlockedBy(blockerId: string, userIdColumn: string): RawBuilder<boolean> {
  return sql`exists (select from blocks where blocker_id = ${blockerId} and blocked_id = ${sql.ref(userIdColumn)})`;
}

export async function isBlockedEitherWay(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const block = await db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', 'in', [userId, otherUserId])
    .where('blockedId', 'in', [userId, otherUserId])
    .executeTakeFirst();
  return block !== undefined;
}

/** One result for each of `userIds`, in order. */
export async function listRelations(db: Queryable, userIds: string[]): Promise<Relations[]> {
  const { rows } = await sql<Relations>`
    select
      array(select followee_id from follows where follower_id = user_id) as following_ids,
      array(select blocked_id from blocks where blocker_id = user_id) as blocked_ids
    from unnest(${userIds}::uuid[]) with ordinality as requested (user_id, position)
    order by position
  `.execute(db);
  return rows;
}

async function getRelations(db: Queryable, userId: string): Promise<Relations> {
  const [relations = { followingIds: [], blockedIds: [] }] = await listRelations(db, [userId]);
  return relations;
}

function publishRelationsChange(tx: Transaction, userId: string): void {
  const event: SocialEvent = { type: 'relations_changed' };
  tx.publish(`user:${userId}`, event);
}

/** Serializes changes between two users, so that a follow cannot commit alongside a concurrent block. */
async function lockUserPair(tx: Transaction, userId: string, otherUserId: string): Promise<void> {
  const lockKey = `relation:${[userId, otherUserId].sort().join(':')}`;
  await takeAdvisoryLock(tx, lockKey);
}

async function assertUserExists(db: Queryable, userId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('user'));
}

export async function followUser(tx: Transaction, followerId: string, followeeId: string): Promise<void> {
  if (followerId === followeeId) throw createConflictError('own_account', "You can't follow yourself.");
  await assertUserExists(tx, followeeId);
  await lockUserPair(tx, followerId, followeeId);
  if (await isBlockedEitherWay(tx, followerId, followeeId))
    throw createConflictError('blocked', "You can't follow this user.");

  const { followingIds } = await getRelations(tx, followerId);
  if (followingIds.includes(followeeId)) return;
  if (followingIds.length >= MAX_RELATION_COUNT)
    throw createConflictError('too_many_follows', 'You can follow up to 5,000 people.');
  await tx.insertInto('follows').values({ followerId, followeeId }).execute();
  publishRelationsChange(tx, followerId);
}

export async function unfollowUser(tx: Transaction, followerId: string, followeeId: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) publishRelationsChange(tx, followerId);
}

export async function blockUser(tx: Transaction, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw createConflictError('own_account', "You can't block yourself.");
  await assertUserExists(tx, blockedId);
  await lockUserPair(tx, blockerId, blockedId);

  const { blockedIds } = await getRelations(tx, blockerId);
  if (blockedIds.includes(blockedId)) return;
  if (blockedIds.length >= MAX_RELATION_COUNT)
    throw createConflictError('too_many_blocks', 'You can block up to 5,000 people.');
  await tx.insertInto('blocks').values({ blockerId, blockedId }).execute();
  await unfollowUser(tx, blockerId, blockedId);
  await unfollowUser(tx, blockedId, blockerId);
  publishRelationsChange(tx, blockerId);
}

export async function unblockUser(tx: Transaction, blockerId: string, blockedId: string): Promise<void> {
  await tx
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
  publishRelationsChange(tx, blockerId);
}
