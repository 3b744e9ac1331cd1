import { NOW, type Queryable, type Transaction } from '../../platform/database/database';
import { findAddress, removeAddress } from './addresses';
import { endSessions } from './sessions';
import { getUser } from './users';

/** Waits for the user's bids in flight, which hold a key-share lock on the row. Later bids wait for the commit. */
export async function lockAccount(tx: Transaction, userId: string): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
}

export async function suspendAccount(tx: Transaction, userId: string): Promise<void> {
  await lockAccount(tx, userId);
  await tx.updateTable('users').set({ suspendedAt: NOW }).where('id', '=', userId).execute();
  await endSessions(tx, { userId });
}

export async function restoreAccount(tx: Transaction, userId: string): Promise<void> {
  await tx.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
}

export async function isSuspended(db: Queryable, userId: string): Promise<boolean> {
  const { suspendedAt } = await db
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return suspendedAt !== null;
}

/** The texts that identify the user: handle, email, name and street address. */
export async function listPersonalTerms(db: Queryable, userId: string): Promise<string[]> {
  const { handle, email } = await getUser(db, userId);
  const address = await findAddress(db, userId);
  return [handle, email, address?.name, address?.line1].filter((term) => typeof term === 'string');
}

/** Leaves only the id, which orders and bids refer to. */
export async function anonymizeAccount(tx: Transaction, userId: string): Promise<void> {
  await endSessions(tx, { userId });
  await removeAddress(tx, userId);
  await tx.deleteFrom('emailCodes').where('userId', '=', userId).execute();
  await tx
    .updateTable('users')
    .set((eb) => ({
      // Sign-up refuses hyphens, so nobody can hold this handle.
      handle: `deleted-${userId.slice(-12)}`,
      email: null,
      emailConfirmedAt: null,
      passwordHash: null,
      avatarUrl: null,
      role: 'user',
      deletedAt: eb.fn.coalesce('deletedAt', NOW),
    }))
    .where('id', '=', userId)
    .execute();
}
