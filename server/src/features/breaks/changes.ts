import type { Break, BreakChange, BreakEvent } from '@lca/contract/breaks';
import { sql, type UpdateObject } from 'kysely';
import type { Transaction } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema.generated';
import type { Platform } from '../../platform/platform';
import { getBreak, fetchBreaks, fetchSpots } from './queries';

/** Keeps an event under the bus's size limit, whatever the names. */
const MAX_SPOTS_PER_EVENT = 12;
const SYNC_INTERVAL_MS = 1000;

interface Change extends Pick<BreakChange, 'hit' | 'removedHitId'> {
  values?: UpdateObject<DB, 'breaks'>;
  /** The spots that the transaction has changed. */
  spotIds?: string[];
}

/** Applies `values` and publishes the change with its data, so that no viewer has to refetch. */
export async function changeBreak(
  tx: Transaction,
  breakId: string,
  { values, spotIds = [], ...hitChange }: Change = {},
): Promise<void> {
  const eventCount = Math.max(1, Math.ceil(spotIds.length / MAX_SPOTS_PER_EVENT));
  await tx
    .updateTable('breaks')
    .set((eb) => ({ ...values, version: eb('version', '+', eventCount) }))
    .where('id', '=', breakId)
    .execute();
  const summary = await getBreak(tx, breakId);
  const spots = await fetchSpots(tx, sql`break_spots.id = any(${spotIds})`);

  for (let version = summary.version - eventCount + 1; version <= summary.version; version++) {
    const event: BreakChange = {
      ...hitChange,
      type: 'break_changed',
      break: { ...summary, version },
      spots: spots.splice(0, MAX_SPOTS_PER_EVENT),
    };
    tx.publish(`show:${summary.showId}`, event);
  }
}

/** Announces the new `showStatus` of a show's breaks. */
export async function publishShowBreaks(tx: Transaction, show: { id: string }): Promise<void> {
  const breaks = await tx.selectFrom('breaks').select('id').where('showId', '=', show.id).execute();
  for (const { id } of breaks) await changeBreak(tx, id);
}

/**
 * Tells this process's viewers each committed version, so that they notice a change that the bus lost. A version is
 * sent one sweep after it was read: sent at once, it could overtake its own event and make every viewer refetch.
 */
export function registerBreakSync({
  db,
  sockets,
  scheduler,
}: Pick<Platform, 'db' | 'sockets' | 'scheduler'>): void {
  let readVersionsById = new Map<string, number>();
  let pendingBreaks: Break[] = [];

  scheduler.addSweep('sync-breaks', SYNC_INTERVAL_MS, async () => {
    for (const summary of pendingBreaks.splice(0)) {
      const event: BreakEvent = { type: 'break_synced', break: summary };
      sockets.deliverLocally(`show:${summary.showId}`, event);
    }

    const showIds = sockets.listChannelIds('show');
    if (showIds.length === 0) return;
    const rows = await db
      .selectFrom('breaks')
      .select(['id', 'version'])
      .where('showId', '=', sql<string>`any(${showIds})`)
      .execute();
    const changedIds = rows
      .filter(({ id, version }) => readVersionsById.get(id) !== version)
      .map(({ id }) => id);
    if (changedIds.length > 0) pendingBreaks = await fetchBreaks(db, sql`id = any(${changedIds})`);
    readVersionsById = new Map(rows.map(({ id, version }) => [id, version]));
  });
}
