import { giveawayEndpoints } from '@lca/contract/giveaways';
import { createBatcher } from '../../platform/batcher';
import type { Platform } from '../../platform/platform';
import type { OnOrderStatusChanged } from '../orders';
import { saveEntryBatch, type EntryRequest } from './entry-batch';
import { getDrawRecord, getGiveaway, listGiveaways } from './giveaway-queries';
import { drawGiveaway, openGiveaway } from './lifecycle';
import { registerGiveawayUpdates } from './updates';

const MAX_QUEUED_ENTRIES_PER_GIVEAWAY = 10_000;

interface GiveawayDependencies extends Pick<Platform, 'db' | 'router' | 'scheduler' | 'sockets'> {
  onOrderStatusChanged: OnOrderStatusChanged;
}

export function registerGiveaways(dependencies: GiveawayDependencies): void {
  const { db, router, onOrderStatusChanged } = dependencies;
  const queueEntry = createBatcher(
    { maxQueueLength: MAX_QUEUED_ENTRIES_PER_GIVEAWAY },
    (giveawayId, requests: EntryRequest[]) => db.transact((tx) => saveEntryBatch(tx, giveawayId, requests)),
  );

  router.handle(giveawayEndpoints.listGiveaways, ({ params, query, session }) =>
    listGiveaways(db, params.id, session?.userId, query),
  );
  router.handle(giveawayEndpoints.getGiveaway, ({ params, session }) =>
    getGiveaway(db, params.id, session?.userId),
  );
  router.handle(giveawayEndpoints.getDrawRecord, ({ params }) => getDrawRecord(db, params.id));
  router.handle(giveawayEndpoints.openGiveaway, ({ params, body, session }) =>
    db.transact((tx) => openGiveaway(tx, params.id, session.userId, body)),
  );
  router.handle(giveawayEndpoints.enterGiveaway, ({ params, body, session }) =>
    queueEntry(params.id, { ...body, userId: session.userId }),
  );
  router.handle(giveawayEndpoints.drawGiveaway, async ({ params, session }) => {
    await db.transact((tx) => drawGiveaway(tx, onOrderStatusChanged, params.id, session.userId));
    return getGiveaway(db, params.id, session.userId);
  });
  registerGiveawayUpdates(dependencies);
}
