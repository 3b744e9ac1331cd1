import { accountEndpoints } from '@lca/contract/accounts';
import { appleSignInEndpoints } from '@lca/contract/apple-sign-in';
import type { Mailer } from '../../outside/mailer';
import { createForbiddenError, createSignInRequiredError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { consumeRateLimit } from '../../platform/rate-limit';
import { revokeAppleTokenJob } from './apple-identities';
import { signInWithApple, signUpWithApple, type AppleSignInDependencies } from './apple-sign-in';
import { requestCode, sendCode, sendCodeJob } from './codes';
import { CODE_REQUESTS_PER_IP, SIGN_INS_PER_IP, SIGN_UPS_PER_IP } from './limits';
import {
  closeSocketsOfEndedSessions,
  deleteExpiredSessions,
  endSessions,
  subscribeToEndedSessions,
} from './sessions';
import {
  confirmEmail,
  resetPassword,
  signInWithCode,
  signInWithPassword,
  signUp,
  type SignInDependencies,
} from './sign-in';
import { getUser } from './users';

type AccountDependencies = SignInDependencies &
  AppleSignInDependencies &
  Pick<Platform, 'router' | 'jobs' | 'bus' | 'sockets' | 'scheduler'> & {
    mailer: Mailer;
  };

function registerRoutes(dependencies: AccountDependencies): void {
  const { router, db } = dependencies;

  router.handle(accountEndpoints.signUp, async ({ body, request }) => {
    await consumeRateLimit(db, SIGN_UPS_PER_IP, request.ip);
    return signUp(dependencies, body);
  });
  router.handle(accountEndpoints.signIn, async ({ body, request }) => {
    await consumeRateLimit(db, SIGN_INS_PER_IP, request.ip);
    return signInWithPassword(dependencies, body);
  });
  router.handle(accountEndpoints.signInWithCode, async ({ body, request }) => {
    await consumeRateLimit(db, SIGN_INS_PER_IP, request.ip);
    return signInWithCode(dependencies, body);
  });
  router.handle(accountEndpoints.resetPassword, async ({ body, request }) => {
    await consumeRateLimit(db, SIGN_INS_PER_IP, request.ip);
    return resetPassword(dependencies, body);
  });
  router.handle(accountEndpoints.requestCode, async ({ body, request }) => {
    await consumeRateLimit(db, CODE_REQUESTS_PER_IP, request.ip);
    await requestCode(db, body.email, body.purpose);
    return {};
  });
  router.handle(accountEndpoints.signOut, async ({ session }) => {
    await db.transact((tx) => endSessions(tx, { id: session.id }));
    return {};
  });
  router.handle(accountEndpoints.getMe, ({ session }) => getUser(db, session.userId));
  router.handle(accountEndpoints.confirmEmail, ({ session, body }) =>
    confirmEmail(dependencies, session.userId, body.code),
  );
}

function registerAppleSignIn(dependencies: AccountDependencies): void {
  const { router, db, jobs, apple } = dependencies;

  router.handle(appleSignInEndpoints.getAvailability, () => Promise.resolve({ isAvailable: apple !== null }));
  router.handle(appleSignInEndpoints.signIn, async ({ body, request }) => {
    await consumeRateLimit(db, SIGN_INS_PER_IP, request.ip);
    return signInWithApple(dependencies, body);
  });
  router.handle(appleSignInEndpoints.signUp, async ({ body, request }) => {
    await consumeRateLimit(db, SIGN_UPS_PER_IP, request.ip);
    return signUpWithApple(dependencies, body);
  });
  if (apple) jobs.handle(revokeAppleTokenJob, ({ refreshToken }) => apple.signIn.revokeToken(refreshToken));
}

export function registerAccounts(dependencies: AccountDependencies): void {
  const { db, bus, jobs, sockets, scheduler } = dependencies;
  registerRoutes(dependencies);
  registerAppleSignIn(dependencies);
  jobs.handle(sendCodeJob, ({ userId, purpose }) => sendCode(dependencies, userId, purpose));

  sockets.defineChannel('user', {
    authorize(userId, session) {
      if (!session) throw createSignInRequiredError();
      if (session.userId !== userId) throw createForbiddenError('That channel is private.');
    },
  });
  subscribeToEndedSessions(bus, (sessionId) => sockets.closeSessions(new Set([sessionId])));
  scheduler.addSweep('close-sockets-of-ended-sessions', 15_000, () =>
    closeSocketsOfEndedSessions(db, sockets),
  );
  scheduler.addSweep('delete-expired-sessions', 3_600_000, () => deleteExpiredSessions(db));
}
