import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../platform/database/database';
import { redactTerms } from '../../platform/database/redaction';

/** For account deletion. Others keep their alerts about the user's items, without `personalTerms` in the titles. */
export async function removeAlertRecords(
  tx: Transaction,
  userId: string,
  personalTerms: string[],
): Promise<void> {
  for (const table of ['alertRules', 'mutedAlertTopics', 'inboxEntries', 'outbidThrottles'] as const)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  await tx.deleteFrom('alerts').where('senderId', '=', userId).execute();

  // An event key is `type:subjectId`, with optional further parts.
  const isAboutOwnItem = sql<SqlBool>`split_part(event_key, ':', 2) in (
    select unnest(array[id, parcel_id])::text from orders where seller_id = ${userId}
    union all select id::text from sales where seller_id = ${userId}
    union all select id::text from auctions where seller_id = ${userId}
  )`;
  await tx
    .updateTable('alerts')
    .set({ body: redactTerms('body', personalTerms) })
    .where(isAboutOwnItem)
    .execute();
}
