import type { Page } from '@lca/contract/common';
import { giveawayEndpoints, type Giveaway, type ViewerGiveaway } from '@lca/contract/giveaways';
import { createBatcher, createBatchReader, createReadCoalescer } from '../../platform/batcher';
import type { Platform } from '../../platform/platform';
import type { Session } from '../../platform/session';
import type { OnOrderStatusChanged } from '../orders';
import { saveEntryBatch, type EntryRequest } from './entry-batch';
import { checkEntries, getDrawRecord, getGiveaway, listGiveaways, type EntryKey } from './giveaway-queries';
import { drawGiveaway, openGiveaway } from './lifecycle';
import { registerGiveawayUpdates } from './updates';

const MAX_QUEUED_ENTRIES_PER_GIVEAWAY = 10_000;

interface GiveawayDependencies extends Pick<Platform, 'db' | 'router' | 'scheduler' | 'sockets'> {
  onOrderStatusChanged: OnOrderStatusChanged;
}

export function registerGiveaways(dependencies: GiveawayDependencies): void {
  const { db, router, onOrderStatusChanged } = dependencies;
  const queueEntry = createBatcher(
    { maxQueueLength: MAX_QUEUED_ENTRIES_PER_GIVEAWAY, pauseMs: 50 },
    (giveawayId, requests: EntryRequest[]) => db.transact((tx) => saveEntryBatch(tx, giveawayId, requests)),
  );

  const coalesceListReads = createReadCoalescer<Page<Giveaway>>();
  const readHasEntered = createBatchReader((keys: EntryKey[]) => checkEntries(db, keys));

  async function addHasEntered(giveaway: Giveaway, session: Session | null): Promise<ViewerGiveaway> {
    return {
      ...giveaway,
      hasEntered:
        session !== null && (await readHasEntered({ giveawayId: giveaway.id, userId: session.userId })),
    };
  }

  router.handle(giveawayEndpoints.listGiveaways, async ({ params, query, session }) => {
    const page = await coalesceListReads(JSON.stringify([params.id, query]), () =>
      listGiveaways(db, params.id, query),
    );
    return { ...page, items: await Promise.all(page.items.map((item) => addHasEntered(item, session))) };
  });
  router.handle(giveawayEndpoints.getGiveaway, async ({ params, session }) =>
    addHasEntered(await getGiveaway(db, params.id), session),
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
    return addHasEntered(await getGiveaway(db, params.id), session);
  });
  registerGiveawayUpdates(dependencies);
}
