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
  await tx
    .updateTable('collectionItems')
    .set({ customTitle: redactTerms('customTitle', personalTerms) })
    .where('orderId', 'in', tx.selectFrom('orders').select('id').where('sellerId', '=', userId))
    .execute();
}
