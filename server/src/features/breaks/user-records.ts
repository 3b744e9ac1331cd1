import type { Transaction } from '../../platform/database/database';

/** For account deletion: clears what the user typed as a host. Orders still refer to the rows. */
export async function anonymizeBreaks(tx: Transaction, userId: string): Promise<void> {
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
}
