import * as z from 'zod';
import type { Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { resolveAttempt, type PaymentDependencies } from './attempts';

const sendRefundJob = defineJob('send-refund', z.object({ refundId: z.string() }));

/** Commits to returning the whole of a successful charge. A second request for the same charge does nothing. */
export async function requestRefund(tx: Transaction, chargeId: string): Promise<void> {
  const charge = await tx
    .selectFrom('paymentAttempts')
    .select(['userId', 'amountCents', 'paymentRef'])
    .where('id', '=', chargeId)
    .where('status', '=', 'succeeded')
    .executeTakeFirstOrThrow();
  const refund = await tx
    .insertInto('paymentAttempts')
    .values({ ...charge, kind: 'refund', refundedChargeId: chargeId })
    .onConflict((conflict) => conflict.column('refundedChargeId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (refund) await enqueueJob(tx, sendRefundJob, { refundId: refund.id });
}

export function registerRefunds(dependencies: PaymentDependencies & Pick<Platform, 'jobs'>): void {
  dependencies.jobs.handle(sendRefundJob, async ({ refundId }) => {
    const outcome = await resolveAttempt(dependencies, refundId);
    if (outcome.status !== 'unknown') return;
    await dependencies.db.transact((tx) =>
      enqueueJob(
        tx,
        sendRefundJob,
        { refundId },
        { delaySec: 1 + outcome.retryDelaySec, deduplicationKey: refundId },
      ),
    );
  });
}
