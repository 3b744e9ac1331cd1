import type { Transaction } from '../../platform/database/database';
import { redactTerms } from '../../platform/database/redaction';

/** For account deletion: clears what the user typed as a host, and `personalTerms` from the hits that they own. */
export async function anonymizeBreaks(
  tx: Transaction,
  userId: string,
  personalTerms: string[],
): Promise<void> {
  const hostedBreakIds = tx.selectFrom('breaks').select('id').where('hostId', '=', userId);
  await tx.updateTable('breakSpots').set({ name: null }).where('breakId', 'in', hostedBreakIds).execute();
  await tx
    .updateTable('breakHits')
    .set({ title: 'Deleted hit', photoUrl: null })
    .where('breakId', 'in', hostedBreakIds)
    .execute();
  await tx
    .updateTable('breaks')
    .set((eb) => ({ title: 'Deleted break', teams: [], version: eb('version', '+', 1) }))
    .where('hostId', '=', userId)
    .execute();

  if (personalTerms.length === 0) return;
  await tx
    .updateTable('breakHits')
    .set({ title: redactTerms('title', personalTerms) })
    .where('orderId', 'in', tx.selectFrom('orders').select('id').where('buyerId', '=', userId))
    .execute();
}
