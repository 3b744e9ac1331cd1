import type { Page, PageQuery } from '@lca/contract/common';
import type { ActionInput, LogEntry, ModerationTarget } from '@lca/contract/moderation';
import type { Queryable, Transaction } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { attachTargets } from './targets';

export async function addLogEntry(
  tx: Transaction,
  moderatorId: string,
  { action, reason }: ActionInput,
  target: ModerationTarget,
): Promise<void> {
  await tx
    .insertInto('moderationLogEntries')
    .values({
      moderatorId,
      action,
      reason,
      targetType: target.type,
      targetId: target.id,
      targetUserId: target.userId,
    })
    .execute();
}

export async function listLogEntries(db: Queryable, pageQuery: PageQuery): Promise<Page<LogEntry>> {
  const query = db
    .selectFrom('moderationLogEntries')
    .innerJoin('users as moderator', 'moderator.id', 'moderatorId')
    .innerJoin('users as targetUser', 'targetUser.id', 'targetUserId')
    .selectAll('moderationLogEntries')
    .select(['moderator.handle as moderatorHandle', 'targetUser.handle as targetHandle']);
  return attachTargets(db, await fetchNewestFirstPage(query, 'moderationLogEntries', pageQuery));
}
