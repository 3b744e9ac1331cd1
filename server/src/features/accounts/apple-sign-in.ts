import type { Credentials } from '@lca/contract/accounts';
import type { AppleCredential, AppleSignInResult } from '@lca/contract/apple-sign-in';
import { ApiError } from '@lca/contract/errors';
import type { AppleServices } from '../../outside/apple';
import type { Queryable } from '../../platform/database/database';
import { createConflictError, createUnavailableError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { insertAppleIdentity, linkAppleIdentity } from './apple-identities';
import { decryptSignUpToken, encryptSignUpToken } from './apple-sign-up-token';
import { startSession } from './sessions';
import { insertUser } from './users';

export interface AppleSignInDependencies extends Pick<Platform, 'db' | 'settings' | 'logger'> {
  apple: AppleServices | null;
}

function createInvalidCredentialError(): ApiError {
  return new ApiError(401, {
    code: 'invalid_apple_credential',
    message: "We couldn't confirm that Apple sign-in. Please start again.",
  });
}

export async function signInWithApple(
  { db, settings, logger, apple }: AppleSignInDependencies,
  credential: AppleCredential,
): Promise<AppleSignInResult> {
  if (!apple) throw createConflictError('apple_not_configured', "Sign in with Apple isn't available.");
  const identity = await apple.signIn.verifyCredential(credential).catch((error: unknown) => {
    logger.error({ err: error }, 'Apple credential verification failed');
    throw createUnavailableError("Can't sign in right now.");
  });
  if (!identity) throw createInvalidCredentialError();

  const credentials = await db.transact(async (tx) => {
    const userId = await linkAppleIdentity(tx, identity);
    return userId ? startSession(tx, settings.JWT_SECRET, userId) : null;
  });
  if (credentials) return { status: 'signed_in', credentials };
  return { status: 'handle_required', signUpToken: await encryptSignUpToken(settings.JWT_SECRET, identity) };
}

async function isEmailAvailable(db: Queryable, email: string): Promise<boolean> {
  return !(await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst());
}

export async function signUpWithApple(
  { db, settings }: AppleSignInDependencies,
  { signUpToken, handle }: { signUpToken: string; handle: string },
): Promise<Credentials> {
  const identity = await decryptSignUpToken(settings.JWT_SECRET, signUpToken);
  if (!identity) throw createInvalidCredentialError();
  const { verifiedEmail: email } = identity;

  return db.transact(async (tx) => {
    // An unconfirmed account may hold the address. It is not joined, so the new account has no email.
    const hasEmail = email !== null && (await isEmailAvailable(tx, email));
    const userId = await insertUser(tx, { handle, ...(hasEmail && { email, emailConfirmedAt: new Date() }) });
    if (!(await insertAppleIdentity(tx, userId, identity))) throw createInvalidCredentialError();
    return startSession(tx, settings.JWT_SECRET, userId);
  });
}
