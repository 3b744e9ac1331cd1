import * as z from 'zod';
import {
  anonymizeAccount,
  listPersonalTerms,
  lockAccount,
  removeAppleIdentities,
} from '../../features/accounts';
import { removeAlertRecords } from '../../features/alerts';
import { anonymizeBreaks } from '../../features/breaks';
import { removeMessages } from '../../features/chat';
import { removeCollectionRecords } from '../../features/collection';
import { anonymizeGiveaways } from '../../features/giveaways';
import { removeListingRecords, removeUnusedSearchWords } from '../../features/listings';
import { removeModerationRecords } from '../../features/moderation';
import { anonymizeOrders } from '../../features/orders';
import { removePaymentMethod } from '../../features/payments';
import { anonymizeShows, endHostedShows, type ShowHooks } from '../../features/shows';
import { removeRelations } from '../../features/social';
import { removeAllSpendingLimits } from '../../features/spending-limits';
import { removeTradeRecords } from '../../features/trades';
import { removeVipRecords } from '../../features/vip';
import type { Transaction } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import { listDeletionBlockers } from './blockers';

/** By then, every request and job that was in flight at the deletion has finished. */
const SECOND_PASS_DELAY_SEC = 300;

const userJobSchema = z.object({ userId: z.string() });
export const removePhotosJob = defineJob('remove-user-photos', userJobSchema);
export const eraseRecordsJob = defineJob('erase-user-records', userJobSchema);

/** Locks the rows through which a blocker could arise. The account comes last, as it does for a bid or a draw. */
async function lockUserActivity(tx: Transaction, userId: string): Promise<void> {
  await tx.selectFrom('shows').select('id').where('hostId', '=', userId).forNoKeyUpdate().execute();
  await tx
    .selectFrom('auctions')
    .select('id')
    .where('sellerId', '=', userId)
    .where('status', 'in', ['queued', 'open'])
    .forNoKeyUpdate()
    .execute();
  await tx.selectFrom('listings').select('id').where('sellerId', '=', userId).forNoKeyUpdate().execute();
  await tx
    .selectFrom('giveaways')
    .innerJoin('giveawayEntries', 'giveawayId', 'giveaways.id')
    .select('giveaways.id')
    .where('userId', '=', userId)
    .where('status', '=', 'open')
    .forShare('giveaways')
    .execute();
  await lockAccount(tx, userId);
}

/** Idempotent. */
export async function eraseUserRecords(tx: Transaction, showHooks: ShowHooks, userId: string): Promise<void> {
  const personalTerms = await listPersonalTerms(tx, userId);
  await endHostedShows(tx, showHooks, userId);
  await anonymizeShows(tx, userId);
  await anonymizeBreaks(tx, userId);
  await anonymizeGiveaways(tx, userId, personalTerms);
  await anonymizeOrders(tx, userId, personalTerms);
  // Before the listings and trades, whose rows identify the alerts about them.
  await removeAlertRecords(tx, userId, personalTerms);
  await removeListingRecords(tx, userId);
  await removeTradeRecords(tx, userId);
  await removeCollectionRecords(tx, userId, personalTerms);
  await removeMessages(tx, userId);
  await removeRelations(tx, userId);
  await removeModerationRecords(tx, userId, personalTerms);
  await removeAllSpendingLimits(tx, userId);
  await removePaymentMethod(tx, userId);
  await removeVipRecords(tx, userId);
  await removeAppleIdentities(tx, userId);
  await anonymizeAccount(tx, userId);
  await enqueueJob(tx, removePhotosJob, { userId });
  // Last, because its lock blocks all publishing until the commit.
  await removeUnusedSearchWords(tx, personalTerms);
}

export async function deleteAccount(tx: Transaction, showHooks: ShowHooks, userId: string): Promise<void> {
  await lockUserActivity(tx, userId);
  const [blocker] = await listDeletionBlockers(tx, userId);
  if (blocker) throw createConflictError(blocker.code, blocker.message);
  await eraseUserRecords(tx, showHooks, userId);
  await enqueueJob(tx, eraseRecordsJob, { userId }, { delaySec: SECOND_PASS_DELAY_SEC });
}
