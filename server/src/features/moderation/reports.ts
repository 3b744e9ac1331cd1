import type { Page, PageQuery } from '@lca/contract/common';
import type { ModerationTarget, Report, ReportInput } from '@lca/contract/moderation';
import type { Queryable, Transaction } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { attachTargets, getTarget } from './targets';

const REPORTS_PER_USER: RateLimit = {
  name: 'reports-per-user',
  maxCount: 60,
  windowSec: 3600,
  message: "You've sent a lot of reports. Try again in a while.",
};

export async function createReport(db: Queryable, reporterId: string, input: ReportInput): Promise<void> {
  await consumeRateLimit(db, REPORTS_PER_USER, reporterId);
  const target = await getTarget(db, input.targetType, input.targetId);
  if (target.userStatus === 'deleted') throw createNotFoundError(target.type);
  if (target.userId === reporterId) throw createConflictError('own_account', "You can't report yourself.");
  await db
    .insertInto('reports')
    .values({ ...input, reporterId, targetUserId: target.userId })
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'targetType', 'reporterId'])
        .where((eb) => eb.ref('isOpen'))
        .doUpdateSet(input),
    )
    .execute();
}

export async function listOpenReports(db: Queryable, pageQuery: PageQuery): Promise<Page<Report>> {
  const query = db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .selectAll('reports')
    .select('handle as reporterHandle')
    .where('isOpen', '=', true);
  return attachTargets(db, await fetchNewestFirstPage(query, 'reports', pageQuery));
}

/** Closes one open report, and returns what it was about. */
export async function closeReport(tx: Transaction, reportId: string): Promise<ModerationTarget> {
  const { targetType, targetId } = await tx
    .updateTable('reports')
    .set({ isOpen: false })
    .where('id', '=', reportId)
    .where('isOpen', '=', true)
    .returning(['targetType', 'targetId'])
    .executeTakeFirstOrThrow(() => createNotFoundError('open report'));
  return getTarget(tx, targetType, targetId);
}

export async function closeReportsOnTarget(tx: Transaction, { type, id }: ModerationTarget): Promise<void> {
  await tx
    .updateTable('reports')
    .set({ isOpen: false })
    .where((eb) => eb.and({ targetType: type, targetId: id }))
    // Inside `eb.and` this would compile to `is true`, which the partial index does not match.
    .where('isOpen', '=', true)
    .execute();
}
