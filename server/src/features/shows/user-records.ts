import type { Transaction } from '../../platform/database/database';
import { endShow, type ShowHooks } from './lifecycle';

/** Ends every scheduled and live show of `hostId`. */
export async function endHostedShows(tx: Transaction, hooks: ShowHooks, hostId: string): Promise<void> {
  const shows = await tx
    .selectFrom('shows')
    .selectAll()
    .where('hostId', '=', hostId)
    .where('status', '<>', 'ended')
    .forNoKeyUpdate()
    .execute();
  for (const show of shows) await endShow(tx, hooks, show);
}

/** For account deletion: clears what the host typed and uploaded. Orders and bids still refer to the rows. */
export async function anonymizeShows(tx: Transaction, hostId: string): Promise<void> {
  await tx
    .updateTable('shows')
    .set({ title: 'Deleted show', thumbnailUrl: null, pinnedMessage: null })
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('hostId', '=', hostId)
    .execute();
  await tx
    .updateTable('lots')
    .set({ title: 'Deleted lot', photoUrl: null })
    .where('showId', 'in', tx.selectFrom('shows').select('id').where('hostId', '=', hostId))
    .execute();
}
