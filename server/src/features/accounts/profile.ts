import { sql } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import { createNotFoundError } from '../../platform/http/errors';
import { publishAccountUpdate } from './users';

/** Ignores letter case. A suspended or deleted account is not found. */
export async function getActiveUserId(db: Queryable, handle: string): Promise<string> {
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where(sql`lower(handle)`, '=', handle.toLowerCase())
    .where('suspendedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('user'));
  return id;
}

export async function setAvatar(tx: Transaction, userId: string, avatarUrl: string | null): Promise<void> {
  await tx.updateTable('users').set({ avatarUrl }).where('id', '=', userId).execute();
  publishAccountUpdate(tx, userId);
}
