import { startSession } from '@lca/server/features/accounts/index';
import { createAccountClient, signUpBuyer, type Account } from '../api-actions';
import type { Environment } from '../environment';

/** Signs up with a random password that is kept nowhere. After a restart, the session is started directly. */
export async function signInSampleAccount({ url, server }: Environment, handle: string): Promise<Account> {
  const user = await server.db
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .executeTakeFirst();
  if (!user) return signUpBuyer(url, { handle });
  return createAccountClient(
    url,
    await server.db.transact((tx) => startSession(tx, server.settings.JWT_SECRET, user.id)),
  );
}
