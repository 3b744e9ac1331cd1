import type { Transaction } from '../../platform/database/database';
import { redactTerms } from '../../platform/database/redaction';

/** For account deletion. Items that others bought from the user stay, without `personalTerms` in their titles. */
export async function removeCollectionRecords(
  tx: Transaction,
  userId: string,
  personalTerms: string[],
): Promise<void> {
  for (const table of ['collectionItems', 'collectionImports', 'collectionEdits'] as const)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  const soldOrderIds = tx.selectFrom('orders').select('id').where('sellerId', '=', userId);
  const loggedHitIds = tx.selectFrom('breakHits').select('id').where('orderId', 'in', soldOrderIds);
  await tx
    .updateTable('collectionItems')
    .set({ customTitle: redactTerms('customTitle', personalTerms) })
    .where(
      'id',
      'in',
      tx
        .selectFrom('collectionItems')
        .select('id')
        .where('orderId', 'in', soldOrderIds)
        .unionAll(tx.selectFrom('collectionItems').select('id').where('hitId', 'in', loggedHitIds)),
    )
    .execute();
}
