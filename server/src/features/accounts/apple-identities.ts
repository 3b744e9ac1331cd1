import * as z from 'zod';
import type { AppleIdentity } from '../../outside/apple/sign-in';
import type { Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';

export const revokeAppleTokenJob = defineJob('revoke-apple-token', z.object({ refreshToken: z.string() }));

/** Returns false when the Apple ID already belongs to an account. */
export async function insertAppleIdentity(
  tx: Transaction,
  userId: string,
  { subject, refreshToken }: AppleIdentity,
): Promise<boolean> {
  const inserted = await tx
    .insertInto('appleIdentities')
    .values({ subject, userId, refreshToken })
    .onConflict((conflict) => conflict.column('subject').doNothing())
    .returning('subject')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Stores `identity` with the account that has its subject, or else its confirmed email. Returns that account's id. */
export async function linkAppleIdentity(tx: Transaction, identity: AppleIdentity): Promise<string | null> {
  const linked = await tx
    .updateTable('appleIdentities')
    .set({ refreshToken: identity.refreshToken })
    .where('subject', '=', identity.subject)
    .returning('userId')
    .executeTakeFirst();
  if (linked) return linked.userId;
  if (!identity.verifiedEmail) return null;

  const user = await tx
    .selectFrom('users')
    .select('id')
    .where('email', '=', identity.verifiedEmail)
    .where('emailConfirmedAt', 'is not', null)
    .forShare()
    .executeTakeFirst();
  if (!user) return null;
  await insertAppleIdentity(tx, user.id, identity);
  return user.id;
}

/** For account deletion: drops the user's Apple identities, and queues the revocation of their tokens. */
export async function removeAppleIdentities(tx: Transaction, userId: string): Promise<void> {
  const identities = await tx
    .deleteFrom('appleIdentities')
    .where('userId', '=', userId)
    .returning('refreshToken')
    .execute();
  for (const { refreshToken } of identities) await enqueueJob(tx, revokeAppleTokenJob, { refreshToken });
}
