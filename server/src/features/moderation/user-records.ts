import type { Transaction } from '../../platform/database/database';
import { redactTerms } from '../../platform/database/redaction';

/** For account deletion. The log stays, without `personalTerms` in the reasons that the user wrote. */
export async function removeModerationRecords(
  tx: Transaction,
  userId: string,
  personalTerms: string[],
): Promise<void> {
  await tx.deleteFrom('showRoles').where('userId', '=', userId).execute();
  await tx
    .deleteFrom('reports')
    .where((eb) => eb.or({ reporterId: userId, targetUserId: userId }))
    .execute();
  await tx
    .updateTable('moderationLogEntries')
    .set({ reason: redactTerms('reason', personalTerms) })
    .where('moderatorId', '=', userId)
    .execute();
}
