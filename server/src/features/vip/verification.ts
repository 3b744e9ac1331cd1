import { ApiError } from '@lca/contract/errors';
import { SUBSCRIPTION_ENDED_CODE, type VipSubscription } from '@lca/contract/vip';
import * as z from 'zod';
import type { AppleServices } from '../../outside/apple';
import type { AppStoreVerifier, Verified } from '../../outside/apple/app-store';
import { createConflictError, createForbiddenError } from '../../platform/http/errors';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { findActiveSubscription } from './entitlement';
import type { OnVipExpired } from './memberships';
import { storeRenewalSchema, storeTransactionSchema } from './store-payloads';
import { applySubscriptionUpdate, endProvisionalGrant, type SubscriptionUpdate } from './subscriptions';

export interface VerificationDependencies extends Pick<Platform, 'db'> {
  apple: AppleServices | null;
  onVipExpired: OnVipExpired;
}

const reverificationSchema = z.object({ transactionId: z.string(), signedTransaction: z.string() });
export const reverifyTransactionJob = defineJob('reverify-store-transaction', reverificationSchema);

function requireAppStore({ apple }: VerificationDependencies): AppStoreVerifier {
  if (!apple) throw createConflictError('apple_not_configured', "VIP isn't on sale right now.");
  return apple.appStore;
}

function createInvalidTransactionError(): ApiError {
  return new ApiError(400, { code: 'invalid_transaction', message: "We couldn't verify that purchase." });
}

function requireVerified<Payload>(result: Verified<Payload> | null): Verified<Payload> {
  if (!result) throw createInvalidTransactionError();
  return result;
}

async function saveUpdate(
  { db, onVipExpired }: VerificationDependencies,
  update: SubscriptionUpdate,
  signedTransaction: string,
): Promise<void> {
  const { transactionId } = update.transaction;
  await db.transact(async (tx) => {
    await applySubscriptionUpdate(tx, update, onVipExpired);
    if (!update.isProvisional) return;
    const payload = { transactionId, signedTransaction };
    await enqueueJob(tx, reverifyTransactionJob, payload, { deduplicationKey: transactionId });
  });
}

export async function submitTransaction(
  dependencies: VerificationDependencies,
  userId: string,
  signedTransaction: string,
): Promise<VipSubscription> {
  const appStore = requireAppStore(dependencies);
  const { payload, isProvisional } = requireVerified(await appStore.verifyTransaction(signedTransaction));
  const transaction = storeTransactionSchema.safeParse(payload).data;
  if (!transaction) throw createInvalidTransactionError();
  if (transaction.userId !== userId) {
    throw createForbiddenError(
      'That subscription belongs to another account. Sign in to the account that bought it.',
      'other_account',
    );
  }

  await saveUpdate(dependencies, { transaction, renewal: null, isProvisional }, signedTransaction);
  const subscription = await findActiveSubscription(dependencies.db, userId);
  if (!subscription) throw createConflictError(SUBSCRIPTION_ENDED_CODE, 'That subscription has ended.');
  return subscription;
}

/** Every notification carries the subscription's whole state, so all types, known or not, are handled alike. */
export async function receiveNotification(
  dependencies: VerificationDependencies,
  signedPayload: string,
): Promise<void> {
  const appStore = requireAppStore(dependencies);
  const notification = requireVerified(await appStore.verifyNotification(signedPayload)).payload;
  const { signedTransactionInfo, signedRenewalInfo } = notification.data ?? {};
  if (!signedTransactionInfo) return;

  const { payload, isProvisional } = requireVerified(await appStore.verifyTransaction(signedTransactionInfo));
  const transaction = storeTransactionSchema.safeParse(payload).data;
  if (!transaction) return;
  const renewal = signedRenewalInfo
    ? storeRenewalSchema.parse(requireVerified(await appStore.verifyRenewalInfo(signedRenewalInfo)).payload)
    : null;
  await saveUpdate(dependencies, { transaction, renewal, isProvisional }, signedTransactionInfo);
}

/** Turns a provisional grant into the full period, or ends it. Throws, to be retried, while the outage lasts. */
export async function reverifyTransaction(
  dependencies: VerificationDependencies,
  { transactionId, signedTransaction }: z.infer<typeof reverificationSchema>,
): Promise<void> {
  const { db, onVipExpired } = dependencies;
  const result = await requireAppStore(dependencies).verifyTransaction(signedTransaction);
  if (!result) return db.transact((tx) => endProvisionalGrant(tx, transactionId, onVipExpired));
  if (result.isProvisional)
    throw new Error(`The online check of transactionId ${transactionId} is unreachable`);
  const transaction = storeTransactionSchema.parse(result.payload);
  await saveUpdate(dependencies, { transaction, renewal: null, isProvisional: false }, signedTransaction);
}
