import { auctionEndpoints } from '@lca/contract/auctions';
import { showEndpoints } from '@lca/contract/shows';
import type { StreamProvider } from '../../outside/stream-provider';
import { createReadCoalescer } from '../../platform/batcher';
import type { Platform } from '../../platform/platform';
import type { BidHooks, PlaceBid } from '../auctions';
import { assertNoBlockedWord } from '../moderation';
import { addLots, addQuickLot, runLotAgain } from './add-lots';
import { registerShowChannel } from './heartbeat';
import { registerLotImports } from './import/register';
import { createShow, editShow, endShow, registerShowEnder, startShow, type ShowHooks } from './lifecycle';
import { clearQueue, moveLot, openNextLot, removeLot, updateLot } from './lot-queue';
import { registerShowResults } from './results';
import { getHostShow, getShowViews, listShows, type ShowViews } from './show-queries';
import { assertHost, lockHostedShow, lockShow, updateShow } from './show-state';
import { registerStreams } from './streams';

interface ShowDependencies extends Pick<
  Platform,
  'db' | 'router' | 'http' | 'jobs' | 'scheduler' | 'sockets' | 'clock'
> {
  streamProvider: StreamProvider;
  placeBid: PlaceBid;
  bidHooks: BidHooks;
  showHooks: ShowHooks;
}

function registerShowRoutes(dependencies: ShowDependencies): void {
  const { db, router, clock, showHooks } = dependencies;

  router.handle(showEndpoints.listShows, ({ query, session }) => listShows(db, session?.userId, query));
  const coalesceShowReads = createReadCoalescer<ShowViews>();
  router.handle(showEndpoints.getShow, async ({ params: { id }, query: { lots }, session }) => {
    const { hostView, publicView } = await coalesceShowReads(`${id}:${lots}`, () =>
      getShowViews(db, id, lots),
    );
    return session?.userId === hostView.hostId ? hostView : publicView;
  });
  router.handle(showEndpoints.createShow, async ({ body, session }) => {
    const showId = await createShow(dependencies, session.userId, body);
    return getHostShow(db, showId);
  });
  router.handle(showEndpoints.editShow, async ({ params, body, session }) => {
    await db.transact(async (tx) =>
      editShow(tx, await lockHostedShow(tx, params.id, session.userId), body, clock.getTimeMs()),
    );
    return getHostShow(db, params.id);
  });
  router.handle(showEndpoints.startShow, ({ params, session }) =>
    db.transact(async (tx) => {
      await startShow(tx, showHooks, params.id, session.userId);
      // Read before the commit, which starts the fan-out to followers.
      return getHostShow(tx, params.id);
    }),
  );
  router.handle(showEndpoints.endShow, async ({ params, session }) => {
    await db.transact(async (tx) => {
      const show = await lockShow(tx, params.id);
      assertHost(show, session.userId);
      await endShow(tx, showHooks, show);
    });
    return getHostShow(db, params.id);
  });
  router.handle(showEndpoints.pinMessage, async ({ params, body, session }) => {
    if (body.text) assertNoBlockedWord('text', body.text);
    await db.transact(async (tx) => {
      await lockHostedShow(tx, params.id, session.userId);
      await updateShow(tx, params.id, { pinnedMessage: body.text });
    });
    return {};
  });
}

function registerLotRoutes({ db, router, placeBid, bidHooks, showHooks }: ShowDependencies): void {
  const { onCardsOffered } = showHooks;

  router.handle(auctionEndpoints.bidOnLot, ({ params, body, session }) =>
    placeBid(
      { kind: 'lot', id: params.id },
      { bidderId: session.userId, bidderHandle: session.handle, ...body },
    ),
  );
  router.handle(showEndpoints.openNextLot, ({ params, session }) =>
    db.transact((tx) => openNextLot(tx, bidHooks, params.id, session.userId)),
  );
  router.handle(showEndpoints.addLots, async ({ params, body, session }) => {
    await db.transact(async (tx) =>
      addLots(tx, onCardsOffered, await lockHostedShow(tx, params.id, session.userId), body),
    );
    return getHostShow(db, params.id);
  });
  router.handle(showEndpoints.addQuickLot, ({ params, body, session }) =>
    db.transact(async (tx) =>
      addQuickLot(
        tx,
        { bidHooks, onCardsOffered },
        await lockHostedShow(tx, params.id, session.userId),
        body,
      ),
    ),
  );
  router.handle(showEndpoints.runLotAgain, ({ params, session }) =>
    db.transact((tx) => runLotAgain(tx, bidHooks, params.id, session.userId)),
  );
  router.handle(showEndpoints.clearQueue, async ({ params, session }) => {
    await db.transact((tx) => clearQueue(tx, params.id, session.userId));
    return {};
  });
  router.handle(showEndpoints.updateLot, async ({ params, body, session }) => {
    await db.transact(async (tx) => {
      const showId = await updateLot(tx, params.id, session.userId, body);
      if (body.cardId) await onCardsOffered(tx, { showId, hostId: session.userId, cardIds: [body.cardId] });
    });
    return {};
  });
  router.handle(showEndpoints.moveLot, async ({ params, body, session }) => {
    await db.transact((tx) => moveLot(tx, params.id, session.userId, body.queueIndex));
    return {};
  });
  router.handle(showEndpoints.removeLot, async ({ params, session }) => {
    await db.transact((tx) => removeLot(tx, params.id, session.userId));
    return {};
  });
}

export function registerShows(dependencies: ShowDependencies): void {
  registerShowRoutes(dependencies);
  registerLotRoutes(dependencies);
  registerLotImports(dependencies);
  registerShowResults(dependencies);
  registerShowChannel(dependencies);
  registerStreams(dependencies);
  registerShowEnder(dependencies, dependencies.showHooks);
}
