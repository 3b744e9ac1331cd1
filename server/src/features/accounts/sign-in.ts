import type { Credentials, User } from '@lca/contract/accounts';
import { ApiError } from '@lca/contract/errors';
import { NOW, type Transaction } from '../../platform/database/database';
import { enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { consumeRateLimit, resetRateLimit } from '../../platform/rate-limit';
import { redeemCode, sendCodeJob } from './codes';
import { PASSWORD_FAILURES_PER_EMAIL } from './limits';
import { hashPassword, verifyPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import { getUser, insertUser, publishAccountUpdate } from './users';

export interface SignInDependencies extends Pick<Platform, 'db' | 'settings'> {
  /** Runs when a signed-out user first proves ownership of the address; removes what a stranger may have saved. */
  onAccountClaimed: (tx: Transaction, userId: string) => Promise<void>;
}

export async function signUp(
  { db, settings }: SignInDependencies,
  { email, password, handle }: { email: string; password: string; handle: string },
): Promise<Credentials> {
  const passwordHash = await hashPassword(password, settings.PASSWORD_HASH_COST);
  return db.transact(async (tx) => {
    const userId = await insertUser(tx, { email, handle, passwordHash });
    await enqueueJob(tx, sendCodeJob, { userId, purpose: 'confirm_email' });
    return startSession(tx, settings.JWT_SECRET, userId);
  });
}

function createWrongPasswordError(): ApiError {
  return new ApiError(401, { code: 'wrong_password', message: 'That email or password is wrong.' });
}

export async function signInWithPassword(
  { db, settings }: SignInDependencies,
  { email, password }: { email: string; password: string },
): Promise<Credentials> {
  // Counted before the check, so that parallel guesses cannot exceed the limit.
  await consumeRateLimit(db, PASSWORD_FAILURES_PER_EMAIL, email);
  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isCorrect = await verifyPassword(password, user?.passwordHash ?? null, settings.PASSWORD_HASH_COST);
  if (!user || !isCorrect) throw createWrongPasswordError();

  return db.transact(async (tx) => {
    // A password reset may have committed while the hash was being verified.
    const current = await tx
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .forShare()
      .executeTakeFirstOrThrow();
    if (current.passwordHash !== user.passwordHash) throw createWrongPasswordError();
    await resetRateLimit(tx, PASSWORD_FAILURES_PER_EMAIL, email);
    return startSession(tx, settings.JWT_SECRET, user.id);
  });
}

/** Returns true when the address was unconfirmed until now. */
async function markEmailConfirmed(tx: Transaction, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('users')
    .set({ emailConfirmedAt: NOW })
    .where('id', '=', userId)
    .where('emailConfirmedAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** A stranger may have registered an unconfirmed address, so its first signed-out confirmation ends their access. */
async function claimAccount(
  { onAccountClaimed }: SignInDependencies,
  tx: Transaction,
  userId: string,
): Promise<void> {
  if (!(await markEmailConfirmed(tx, userId))) return;
  await tx.updateTable('users').set({ passwordHash: null }).where('id', '=', userId).execute();
  await endSessions(tx, { userId });
  await onAccountClaimed(tx, userId);
}

export async function signInWithCode(
  dependencies: SignInDependencies,
  { email, code }: { email: string; code: string },
): Promise<Credentials> {
  const userId = await redeemCode(dependencies, email, 'sign_in', code);
  return dependencies.db.transact(async (tx) => {
    await claimAccount(dependencies, tx, userId);
    return startSession(tx, dependencies.settings.JWT_SECRET, userId);
  });
}

export async function resetPassword(
  dependencies: SignInDependencies,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<Credentials> {
  const { db, settings } = dependencies;
  const userId = await redeemCode(dependencies, email, 'reset_password', code);
  const passwordHash = await hashPassword(password, settings.PASSWORD_HASH_COST);
  return db.transact(async (tx) => {
    await claimAccount(dependencies, tx, userId);
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endSessions(tx, { userId });
    await resetRateLimit(tx, PASSWORD_FAILURES_PER_EMAIL, email);
    return startSession(tx, settings.JWT_SECRET, userId);
  });
}

export async function confirmEmail(
  dependencies: SignInDependencies,
  userId: string,
  code: string,
): Promise<User> {
  const user = await getUser(dependencies.db, userId);
  if (user.emailConfirmed || !user.email) return user;
  await redeemCode(dependencies, user.email, 'confirm_email', code);
  return dependencies.db.transact(async (tx) => {
    await markEmailConfirmed(tx, userId);
    publishAccountUpdate(tx, userId);
    return getUser(tx, userId);
  });
}
