import { sql, type Selectable } from 'kysely';
import type { PaymentGateway, PaymentResult } from '../../outside/payment-gateway';
import { NOW, type Transaction } from '../../platform/database/database';
import type { PaymentAttempts } from '../../platform/database/schema.generated';
import type { Platform } from '../../platform/platform';
import { awaitWithTimeout } from '../../platform/timeout';

export const GATEWAY_TIMEOUT_MS = 8000;
/** Processors forget a key after about 24 hours; resending later could charge twice. */
const MAX_RESEND_AGE_SEC = 20 * 3600;
const MAX_RETRY_DELAY_SEC = 600;

export type PaymentDependencies = Pick<Platform, 'db' | 'logger'> & { gateway: PaymentGateway };
export type AttemptOutcome = PaymentResult | { status: 'unknown'; retryDelaySec: number };
type Attempt = Selectable<PaymentAttempts>;

/** Saves a charge and its key before anything is sent. Returns its id, or null when the user has no card. */
export async function createCharge(
  tx: Transaction,
  userId: string,
  amountCents: number,
): Promise<string | null> {
  const card = await tx
    .selectFrom('paymentMethods')
    .select(['id', 'processorToken'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!card) return null;
  const { id } = await tx
    .insertInto('paymentAttempts')
    .values({
      kind: 'charge',
      userId,
      amountCents,
      paymentMethodId: card.id,
      processorToken: card.processorToken,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

function findStoredResult({ status, paymentRef, declineReason }: Attempt): PaymentResult | null {
  if (status === 'succeeded' && paymentRef !== null) return { status, paymentRef };
  if (status === 'declined' && declineReason !== null) return { status, reason: declineReason };
  return null;
}

function sendAttempt(
  gateway: PaymentGateway,
  { id: key, kind, amountCents, processorToken, paymentRef }: Attempt,
): Promise<PaymentResult> {
  if (kind === 'charge' && processorToken) return gateway.charge({ key, processorToken, amountCents });
  if (kind === 'refund' && paymentRef) return gateway.refund({ key, paymentRef, amountCents });
  throw new Error(`Payment attempt ${key} has neither a processorToken to charge nor a paymentRef to refund`);
}

async function requestResult(gateway: PaymentGateway, attempt: Attempt): Promise<PaymentResult | null> {
  if (attempt.sendCount > 1) {
    const result = await awaitWithTimeout(gateway.lookup(attempt.id), GATEWAY_TIMEOUT_MS);
    if (result.status !== 'not_found') return result;
  }
  // "Not found" proves nothing, as the first request may still be in transit: resend under the same key.
  return attempt.status === 'stuck'
    ? null
    : awaitWithTimeout(sendAttempt(gateway, attempt), GATEWAY_TIMEOUT_MS);
}

/**
 * Sends a saved charge or refund and stores its result. Safe to call repeatedly and concurrently.
 * Holds no transaction across the gateway call.
 */
export async function resolveAttempt(
  { db, gateway, logger }: PaymentDependencies,
  attemptId: string,
): Promise<AttemptOutcome> {
  const ageSec = sql<number>`extract(epoch from ${NOW} - created_at)`;
  const attempt = await db
    .updateTable('paymentAttempts')
    .set((eb) => ({
      sendCount: eb('sendCount', '+', 1),
      status: sql`case when status = 'pending' and ${ageSec} > ${MAX_RESEND_AGE_SEC} then 'stuck' else status end`,
    }))
    .where('id', '=', attemptId)
    .returningAll()
    .returning(ageSec.as('ageSec'))
    .executeTakeFirstOrThrow();
  const storedResult = findStoredResult(attempt);
  if (storedResult) return storedResult;

  const result = await requestResult(gateway, attempt).catch((error: unknown) => {
    logger.warn({ err: error, attemptId }, 'payment gateway gave no answer');
    return null;
  });
  if (!result)
    return { status: 'unknown', retryDelaySec: Math.min(attempt.ageSec / 10, MAX_RETRY_DELAY_SEC) };

  await db
    .updateTable('paymentAttempts')
    .set({ status: result.status, processorToken: null })
    .set(result.status === 'succeeded' ? { paymentRef: result.paymentRef } : { declineReason: result.reason })
    .where('id', '=', attemptId)
    .execute();
  return result;
}
