import type { AccountEvent, PublicUser, User } from '@lca/contract/accounts';
import { ApiError } from '@lca/contract/errors';
import { sql, type Insertable } from 'kysely';
import { NOW, type Queryable, type Transaction } from '../../platform/database/database';
import { isUniqueViolation } from '../../platform/database/errors';
import type { Users } from '../../platform/database/schema.generated';
import { createNotFoundError } from '../../platform/http/errors';
import { assertNoBlockedWord } from '../moderation';

async function fetchUsers(db: Queryable, userIds: string[]): Promise<User[]> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('sellerRatings', 'sellerRatings.userId', 'users.id')
    .leftJoin('vipMemberships', 'vipMemberships.userId', 'users.id')
    .select([
      'id',
      'handle',
      'avatarUrl',
      'email',
      'emailConfirmedAt',
      'role',
      'users.createdAt',
      'ratingSum',
      'ratingCount',
    ])
    .select((eb) => ['vipMemberships.expiresAt', eb('vipMemberships.expiresAt', '>', NOW).as('vip')])
    .where('users.id', '=', sql<string>`any(${userIds})`)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    handle: row.handle,
    avatarUrl: row.avatarUrl,
    email: row.email,
    emailConfirmed: row.emailConfirmedAt !== null,
    role: row.role,
    vip: row.vip === true,
    vipExpiresAt: row.expiresAt?.toISOString() ?? null,
    rating: row.ratingSum && row.ratingCount ? row.ratingSum / row.ratingCount : 0,
    ratingCount: row.ratingCount ?? 0,
    createdAt: row.createdAt.toISOString(),
  }));
}

/** Includes private fields: send the result only to that user. */
export async function getUser(db: Queryable, userId: string): Promise<User> {
  const [user] = await fetchUsers(db, [userId]);
  if (!user) throw createNotFoundError('user');
  return user;
}

function omitPrivateFields({ email, emailConfirmed, role, vipExpiresAt, ...publicUser }: User): PublicUser {
  return publicUser;
}

export async function getPublicUser(db: Queryable, userId: string): Promise<PublicUser> {
  return omitPrivateFields(await getUser(db, userId));
}

/** Loads the users of a list in one query, and returns a lookup by id. */
export async function loadPublicUsers(
  db: Queryable,
  userIds: string[],
): Promise<(userId: string) => PublicUser> {
  const usersById = new Map(
    (await fetchUsers(db, userIds)).map((user) => [user.id, omitPrivateFields(user)]),
  );
  return (userId) => {
    const user = usersById.get(userId);
    if (!user) throw new Error(`userId ${userId} was not loaded by loadPublicUsers`);
    return user;
  };
}

function createTakenError(field: 'email' | 'handle', message: string): ApiError {
  return new ApiError(409, { code: `${field}_taken`, message, fields: { [field]: message } });
}

export async function insertUser(tx: Transaction, user: Insertable<Users>): Promise<string> {
  assertNoBlockedWord('handle', user.handle);
  try {
    const { id } = await tx.insertInto('users').values(user).returning('id').executeTakeFirstOrThrow();
    return id;
  } catch (error) {
    if (isUniqueViolation(error, 'users_handle_key'))
      throw createTakenError('handle', 'That handle is taken.');
    if (isUniqueViolation(error, 'users_email_key')) {
      throw createTakenError('email', 'That email already has an account. Sign in instead.');
    }
    throw error;
  }
}

/** Returns false when no account has `handle`. */
export async function promoteToModerator(tx: Transaction, handle: string): Promise<boolean> {
  const user = await tx
    .updateTable('users')
    .set({ role: 'moderator' })
    .where(sql`lower(handle)`, '=', handle.trim().toLowerCase())
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (user) publishAccountUpdate(tx, user.id);
  return user !== undefined;
}

export function publishAccountUpdate(tx: Transaction, userId: string): void {
  const event: AccountEvent = { type: 'account_updated' };
  tx.publish(`user:${userId}`, event);
}
