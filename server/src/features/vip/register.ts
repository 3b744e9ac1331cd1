import { vipEndpoints } from '@lca/contract/vip';
import type { Platform } from '../../platform/platform';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { findActiveSubscription } from './entitlement';
import { endLapsedMemberships } from './memberships';
import {
  receiveNotification,
  reverifyTransaction,
  reverifyTransactionJob,
  submitTransaction,
  type VerificationDependencies,
} from './verification';

const TRANSACTIONS_PER_USER: RateLimit = {
  name: 'store-transactions-per-user',
  maxCount: 100,
  windowSec: 900,
  message: 'Too many tries. Wait a few minutes and try again.',
};

export function registerVip(
  dependencies: VerificationDependencies & Pick<Platform, 'router' | 'jobs' | 'scheduler'>,
): void {
  const { db, router, jobs, scheduler, apple, onVipExpired } = dependencies;

  router.handle(vipEndpoints.getVipStatus, async ({ session }) => ({
    legalLinks: apple?.legalLinks ?? null,
    subscription: session && (await findActiveSubscription(db, session.userId)),
  }));
  router.handle(vipEndpoints.submitTransaction, async ({ session, body }) => {
    await consumeRateLimit(db, TRANSACTIONS_PER_USER, session.userId);
    return submitTransaction(dependencies, session.userId, body.signedTransaction);
  });
  router.handle(vipEndpoints.receiveNotification, async ({ body }) => {
    await receiveNotification(dependencies, body.signedPayload);
    return {};
  });

  jobs.handle(reverifyTransactionJob, (payload) => reverifyTransaction(dependencies, payload));
  scheduler.addSweep('end-lapsed-vip-memberships', 10_000, () => endLapsedMemberships(db, onVipExpired));
}
