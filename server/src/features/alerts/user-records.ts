import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../platform/database/database';
import { redactTerms } from '../../platform/database/redaction';

/** An event key is `type:subjectId`, with optional further parts. */
const SUBJECT_ID = sql`split_part(event_key, ':', 2)`;

/** For account deletion. Others keep their alerts about the user's items, without `personalTerms` in the titles. */
export async function removeAlertRecords(
  tx: Transaction,
  userId: string,
  personalTerms: string[],
): Promise<void> {
  for (const table of ['alertRules', 'mutedAlertTopics', 'inboxEntries', 'outbidThrottles'] as const)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  const isAboutOwnTrade = sql<SqlBool>`${SUBJECT_ID} in (
    select id::text from trade_offers where ${userId} in (from_id, to_id)
  )`;
  await tx.deleteFrom('alerts').where(isAboutOwnTrade).execute();
  await tx.deleteFrom('alerts').where('senderId', '=', userId).execute();

  const isAboutOwnItem = sql<SqlBool>`${SUBJECT_ID} in (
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
