import { sharingEndpoints } from '@lca/contract/sharing';
import { tradeEndpoints } from '@lca/contract/trades';
import type { Platform } from '../../platform/platform';
import { getSummary, listItems } from '../collection';
import { applyTradeAction, completeOverdueTrades } from './actions';
import { proposeTrade } from './propose';
import { getTrade, listTrades } from './queries';
import { deleteShare, findShare, getSharedCollection, startSharing } from './shares';
import { withdrawUnavailableOffers } from './unavailable-offers';

const SWEEP_INTERVAL_MS = 10_000;

type Dependencies = Pick<Platform, 'db' | 'router' | 'scheduler' | 'settings'>;

function registerSharing({ db, router, settings }: Dependencies): void {
  const buildUrl = (slug: string): string => `${settings.PUBLIC_URL}/shared/${slug}`;

  router.handle(sharingEndpoints.getShare, async ({ session }) => {
    const share = await findShare(db, session.userId);
    return { share: share ? { ...share, url: buildUrl(share.slug) } : null };
  });
  router.handle(sharingEndpoints.startSharing, async ({ session, body }) => {
    const share = await startSharing(db, session.userId, body.isOnProfile);
    return { ...share, url: buildUrl(share.slug) };
  });
  router.handle(sharingEndpoints.stopSharing, async ({ session }) => {
    await deleteShare(db, session.userId);
    return {};
  });
  router.handle(sharingEndpoints.getProfileShare, async ({ params }) => {
    const share = await findShare(db, params.id);
    return { slug: share?.active && share.isOnProfile ? share.slug : null };
  });
  router.handle(sharingEndpoints.getSharedCollection, async ({ params }) => {
    const collection = await getSharedCollection(db, params.slug);
    return { ...collection, ...(await getSummary(db, collection.owner.id, '30d')) };
  });
  router.handle(sharingEndpoints.listSharedItems, async ({ params, query }) => {
    const { owner } = await getSharedCollection(db, params.slug);
    return listItems(db, owner.id, query);
  });
}

function registerOffers({ db, router, scheduler }: Dependencies): void {
  // Requests run this first, so that no answer depends on whether the sweep has run.
  const refreshOffers = (userId?: string): Promise<void> =>
    db.transact((tx) => withdrawUnavailableOffers(tx, userId));
  scheduler.addSweep('withdraw-unavailable-offers', SWEEP_INTERVAL_MS, () => refreshOffers());
  scheduler.addSweep('complete-overdue-trades', SWEEP_INTERVAL_MS, () => db.transact(completeOverdueTrades));

  router.handle(tradeEndpoints.listOwnItems, ({ session, query }) => listItems(db, session.userId, query));
  router.handle(tradeEndpoints.propose, ({ session: { userId }, body }) =>
    db.transact(async (tx) => {
      await proposeTrade(tx, userId, body);
      return getTrade(tx, userId, body.id);
    }),
  );
  router.handle(tradeEndpoints.listTrades, async ({ session: { userId }, query }) => {
    await refreshOffers(userId);
    return listTrades(db, userId, query);
  });
  router.handle(tradeEndpoints.getTrade, async ({ session: { userId }, params }) => {
    await refreshOffers(userId);
    return getTrade(db, userId, params.id);
  });
  for (const action of ['accept', 'decline', 'withdraw', 'confirmReceipt', 'cancel'] as const) {
    router.handle(tradeEndpoints[action], async ({ session: { userId }, params }) => {
      await refreshOffers(userId);
      await db.transact((tx) => applyTradeAction(tx, userId, params.id, action));
      return getTrade(db, userId, params.id);
    });
  }
}

export function registerTrades(dependencies: Dependencies): void {
  registerSharing(dependencies);
  registerOffers(dependencies);
}
