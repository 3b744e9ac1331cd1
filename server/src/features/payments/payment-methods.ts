import { randomUUID } from 'node:crypto';
import type { PaymentMethod } from '@lca/contract/checkout-setup';
import { sql } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import { createConflictError, createUnavailableError } from '../../platform/http/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { awaitWithTimeout } from '../../platform/timeout';
import { GATEWAY_TIMEOUT_MS, type PaymentDependencies } from './attempts';

/** Keeps an account from being used to test stolen cards. */
const CARD_SAVES_PER_USER: RateLimit = {
  name: 'card-saves-per-user',
  maxCount: 30,
  windowSec: 3600,
  message: "You've tried a lot of cards. Wait an hour and try again.",
};

/** By user id. */
export async function loadPaymentMethods(
  db: Queryable,
  userIds: string[],
): Promise<Map<string, PaymentMethod>> {
  const rows = await db
    .selectFrom('paymentMethods')
    .select(['userId', 'id', 'brand', 'last4', 'declineReason'])
    .where('userId', '=', sql<string>`any(${userIds})`)
    .execute();
  return new Map(rows.map(({ userId, ...paymentMethod }) => [userId, paymentMethod]));
}

/** Replaces the saved card. A refused card leaves the previous one in place. */
export async function savePaymentMethod(
  { db, gateway, logger }: PaymentDependencies,
  userId: string,
  token: string,
): Promise<PaymentMethod> {
  await consumeRateLimit(db, CARD_SAVES_PER_USER, userId);
  const result = await awaitWithTimeout(
    gateway.vault({ token, customerId: userId }),
    GATEWAY_TIMEOUT_MS,
  ).catch((error: unknown) => {
    logger.warn({ err: error }, 'payment gateway gave no answer');
    throw createUnavailableError("We couldn't reach the payment processor. Please try again.");
  });
  if (result.status === 'declined') throw createConflictError('card_refused', result.reason);

  const paymentMethod = { id: randomUUID(), brand: result.brand, last4: result.last4, declineReason: null };
  const row = { ...paymentMethod, userId, processorToken: result.processorToken };
  await db
    .insertInto('paymentMethods')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
  return paymentMethod;
}

export async function removePaymentMethod(db: Queryable, userId: string): Promise<void> {
  await db.deleteFrom('paymentMethods').where('userId', '=', userId).execute();
}

/** Blocks bidding with the card that `chargeId` used. A card saved since then is unaffected. */
export async function markCardDeclined(
  tx: Transaction,
  chargeId: string,
  declineReason: string,
): Promise<void> {
  await tx
    .updateTable('paymentMethods')
    .set({ declineReason })
    .where('id', '=', tx.selectFrom('paymentAttempts').select('paymentMethodId').where('id', '=', chargeId))
    .execute();
}
