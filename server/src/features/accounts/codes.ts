import { createHmac, randomInt } from 'node:crypto';
import * as z from 'zod';
import type { Mailer } from '../../outside/mailer';
import { addSecondsToNow, NOW, type Database } from '../../platform/database/database';
import type { CodePurpose } from '../../platform/database/schema.generated';
import { createFieldError } from '../../platform/http/errors';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { consumeRateLimit, resetRateLimit } from '../../platform/rate-limit';
import { CODE_FAILURES_PER_EMAIL, CODE_REQUESTS_PER_EMAIL } from './limits';

const CODE_LIFETIME_SEC = 600;
const MAX_ATTEMPT_COUNT = 5;

const PURPOSE_PHRASES: Record<CodePurpose, string> = {
  sign_in: 'sign in',
  confirm_email: 'confirm your email',
  reset_password: 'reset your password',
};

/** The job generates the code itself, so that no table ever holds it in clear text. */
export const sendCodeJob = defineJob(
  'send-code',
  z.object({ userId: z.string(), purpose: z.enum(['sign_in', 'confirm_email', 'reset_password']) }),
);

type CodeDependencies = Pick<Platform, 'db' | 'settings'>;

/** Keyed, because an unkeyed hash of six digits is reversed by trying them all. */
function hashCode(secret: string, userId: string, code: string): string {
  return createHmac('sha256', secret).update(`code:${userId}:${code}`).digest('hex');
}

/** Resolves alike whether or not `email` has an account. */
export async function requestCode(db: Database, email: string, purpose: CodePurpose): Promise<void> {
  await consumeRateLimit(db, CODE_REQUESTS_PER_EMAIL, email);
  await db.transact(async (tx) => {
    const user = await tx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (user) await enqueueJob(tx, sendCodeJob, { userId: user.id, purpose });
  });
}

export async function sendCode(
  { db, settings, mailer }: CodeDependencies & { mailer: Mailer },
  userId: string,
  purpose: CodePurpose,
): Promise<void> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!email) return;

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashCode(settings.JWT_SECRET, userId, code),
    attemptCount: 0,
    expiresAt: addSecondsToNow(CODE_LIFETIME_SEC),
  };
  await db
    .insertInto('emailCodes')
    .values({ userId, purpose, ...values })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(values))
    .execute();
  await mailer.send({
    to: email,
    subject: `Your code to ${PURPOSE_PHRASES[purpose]}`,
    text: `${code} is your Live Card Auction code to ${PURPOSE_PHRASES[purpose]}.\n\nIt works once, for 10 minutes. If you didn't ask for it, ignore this email.`,
  });
}

/** Consumes a correct code and returns its user's id. Commits by itself, so that a wrong attempt stays counted. */
export async function redeemCode(
  { db, settings }: CodeDependencies,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<string> {
  await consumeRateLimit(db, CODE_FAILURES_PER_EMAIL, email);
  const userId = await db.transact(async (tx) => {
    const stored = await tx
      .updateTable('emailCodes')
      .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
      .where('userId', '=', tx.selectFrom('users').select('id').where('email', '=', email))
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', NOW)
      .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
      .returning(['userId', 'codeHash'])
      .executeTakeFirst();
    if (!stored || stored.codeHash !== hashCode(settings.JWT_SECRET, stored.userId, code)) return null;
    await tx
      .deleteFrom('emailCodes')
      .where('userId', '=', stored.userId)
      .where('purpose', '=', purpose)
      .execute();
    await resetRateLimit(tx, CODE_FAILURES_PER_EMAIL, email);
    return stored.userId;
  });
  if (!userId)
    throw createFieldError('code', 'That code is wrong or has expired. Check it, or ask for a new one.');
  return userId;
}
