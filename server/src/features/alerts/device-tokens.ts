import type { DeviceToken } from '@lca/contract/alerts';
import { sql } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import { createSignInRequiredError } from '../../platform/http/errors';

/** Replaces the session's token, and takes `token` from any other session that holds it. */
export async function saveDeviceToken(
  tx: Transaction,
  sessionId: string,
  { token, platform }: DeviceToken,
): Promise<void> {
  // The lock orders this call with a concurrent sign-out, or another token for the same session.
  await tx
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createSignInRequiredError());
  await tx.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
  await tx
    .insertInto('deviceTokens')
    .values({ sessionId, token, platform })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform }))
    .execute();
}

export async function deleteDeviceTokens(db: Queryable, tokens: string[]): Promise<void> {
  await db
    .deleteFrom('deviceTokens')
    .where('token', '=', sql<string>`any(${tokens})`)
    .execute();
}
