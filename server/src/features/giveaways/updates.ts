import type { GiveawayEvent } from '@lca/contract/giveaways';
import { sql } from 'kysely';
import type { Platform } from '../../platform/platform';
import { toGiveaway, WINNER_HANDLE } from './giveaway-queries';

const UPDATE_INTERVAL_MS = 1000;

/**
 * Sends this process's viewers their show's latest giveaway whenever its committed version has changed.
 * That throttles the entry count, and replaces any event that the bus lost.
 */
export function registerGiveawayUpdates({
  db,
  sockets,
  scheduler,
}: Pick<Platform, 'db' | 'sockets' | 'scheduler'>): void {
  let sentVersionsById = new Map<string, number>();

  scheduler.addSweep('send-giveaway-updates', UPDATE_INTERVAL_MS, async () => {
    const showIds = sockets.listChannelIds('show');
    if (showIds.length === 0) return;
    const rows = await db
      .selectFrom('giveaways')
      .distinctOn('showId')
      .selectAll()
      .select(WINNER_HANDLE)
      .where('showId', '=', sql<string>`any(${showIds})`)
      .orderBy('showId', 'desc')
      .orderBy('position', 'desc')
      .execute();

    for (const row of rows) {
      if (sentVersionsById.get(row.id) === row.version) continue;
      const event: GiveawayEvent = { type: 'giveaway_updated', giveaway: toGiveaway(row) };
      sockets.deliverLocally(`show:${row.showId}`, event);
    }
    sentVersionsById = new Map(rows.map(({ id, version }) => [id, version]));
  });
}
