import type { ApiError } from '@lca/contract/errors';
import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { createConflictError, createForbiddenError } from '../../platform/http/errors';
import { REMOVED_FROM_SHOW } from '../moderation';
import type { GiveawayRow } from './giveaway-queries';

const ENTRIES_CLOSED = createConflictError('giveaway_ended', 'Entries for this giveaway have closed.');
const OWN_GIVEAWAY = createForbiddenError("You can't enter your own giveaway.", 'own_giveaway');
const BLOCKED_BY_HOST = createForbiddenError("You can't enter this host's giveaways.", 'blocked');
const FOLLOWERS_ONLY = createForbiddenError('Follow the host to enter this giveaway.', 'followers_only');
const BUYERS_ONLY = createForbiddenError(
  'This giveaway is for people who have bought in this show.',
  'buyers_only',
);

async function loadBlockedIds(db: Queryable, hostId: string, userIds: string[]): Promise<Set<string>> {
  const blocks = await db
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', hostId)
    .where('blockedId', '=', sql<string>`any(${userIds})`)
    .execute();
  return new Set(blocks.map(({ blockedId }) => blockedId));
}

async function loadRemovedIds(db: Queryable, showId: string): Promise<Set<string>> {
  const removals = await db
    .selectFrom('showRoles')
    .select('userId')
    .where('showId', '=', showId)
    .where('role', '=', 'removed')
    .execute();
  return new Set(removals.map(({ userId }) => userId));
}

async function loadFollowerIds(db: Queryable, hostId: string, userIds: string[]): Promise<Set<string>> {
  const follows = await db
    .selectFrom('follows')
    .select('followerId')
    .where('followeeId', '=', hostId)
    .where('followerId', '=', sql<string>`any(${userIds})`)
    .execute();
  return new Set(follows.map(({ followerId }) => followerId));
}

async function loadBuyerIds(db: Queryable, showId: string, userIds: string[]): Promise<Set<string>> {
  const orders = await db
    .selectFrom('orders')
    .select('buyerId')
    .where('showId', '=', showId)
    .where('buyerId', '=', sql<string>`any(${userIds})`)
    .where('sourceType', '!=', 'prize')
    .where('status', 'not in', ['cancelled', 'refunded'])
    .execute();
  return new Set(orders.map(({ buyerId }) => buyerId));
}

/** Returns a function that gives the refusal for one of `userIds`, or null if that user may enter. */
export async function loadEntrantCheck(
  db: Queryable,
  { status, eligibility, hostId, showId }: GiveawayRow,
  userIds: string[],
): Promise<(userId: string) => ApiError | null> {
  if (status !== 'open') return () => ENTRIES_CLOSED;
  const [blockedIds, removedIds, followerIds, buyerIds] = await Promise.all([
    loadBlockedIds(db, hostId, userIds),
    loadRemovedIds(db, showId),
    eligibility === 'followers' ? loadFollowerIds(db, hostId, userIds) : null,
    eligibility === 'buyers' ? loadBuyerIds(db, showId, userIds) : null,
  ]);
  return (userId) => {
    if (userId === hostId) return OWN_GIVEAWAY;
    if (blockedIds.has(userId)) return BLOCKED_BY_HOST;
    if (removedIds.has(userId)) return REMOVED_FROM_SHOW;
    if (followerIds && !followerIds.has(userId)) return FOLLOWERS_ONLY;
    if (buyerIds && !buyerIds.has(userId)) return BUYERS_ONLY;
    return null;
  };
}
