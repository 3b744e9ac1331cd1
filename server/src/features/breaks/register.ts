import { breakEndpoints, type Board, type Break } from '@lca/contract/breaks';
import { sql } from 'kysely';
import { createReadCoalescer } from '../../platform/batcher';
import type { Transaction } from '../../platform/database/database';
import type { RouteInput } from '../../platform/http/router';
import type { Platform } from '../../platform/platform';
import type { OrderHooks } from '../orders';
import { callOffBreak, refundAbandonedBreaks } from './call-off';
import { registerBreakSync } from './changes';
import { removeHit, saveHit } from './hits';
import { carryBreak, createBreak, dealTeams, openBreak } from './lifecycle';
import { getBoard, getDrawRecord, getOrderBreak, fetchBreaks } from './queries';
import { queueSpotLots, withdrawSpotLots } from './spot-lots';
import { getSpotRow, lockHostedBreak, setSpotPrice, type LockedBreak } from './spots';

const ABANDONMENT_SWEEP_INTERVAL_MS = 60_000;

type BreakDependencies = Pick<Platform, 'db' | 'router' | 'scheduler' | 'sockets'> & OrderHooks;

function registerReadRoutes({ db, router }: BreakDependencies): void {
  const coalesceListReads = createReadCoalescer<Break[]>();
  const coalesceBoardReads = createReadCoalescer<Board>();
  router.handle(breakEndpoints.listBreaks, async ({ params: { id } }) => ({
    items: await coalesceListReads(id, () => fetchBreaks(db, sql`show_id = ${id}`)),
    nextCursor: null,
  }));
  router.handle(breakEndpoints.getBoard, ({ params: { id } }) =>
    coalesceBoardReads(id, () => getBoard(db, id)),
  );
  router.handle(breakEndpoints.getDrawRecord, ({ params }) => getDrawRecord(db, params.id));
  router.handle(breakEndpoints.getOrderBreak, ({ params, session }) =>
    getOrderBreak(db, params.id, session.userId),
  );
}

function registerHostRoutes(dependencies: BreakDependencies): void {
  const { db, router } = dependencies;

  async function runAction(action: (tx: Transaction) => Promise<void>): Promise<Record<string, never>> {
    await db.transact(action);
    return {};
  }
  function runBreakAction(
    { params, session }: RouteInput<typeof breakEndpoints.openBreak>,
    action: (tx: Transaction, locked: LockedBreak) => Promise<void>,
  ): Promise<Record<string, never>> {
    return runAction(async (tx) => action(tx, await lockHostedBreak(tx, params.id, session.userId)));
  }

  router.handle(breakEndpoints.createBreak, async ({ params, body, session }) => {
    await db.transact((tx) => createBreak(tx, params.id, session.userId, body));
    return getBoard(db, body.id);
  });
  router.handle(breakEndpoints.dealTeams, (request) => runBreakAction(request, dealTeams));
  router.handle(breakEndpoints.openBreak, (request) => runBreakAction(request, openBreak));
  router.handle(breakEndpoints.callOffBreak, (request) =>
    runBreakAction(request, (tx, locked) => callOffBreak(tx, dependencies, locked)),
  );
  router.handle(breakEndpoints.carryBreak, (request) =>
    runBreakAction(request, (tx, locked) => carryBreak(tx, locked, request.body.showId)),
  );
  router.handle(breakEndpoints.queueSpotLots, (request) =>
    runBreakAction(request, (tx, locked) => queueSpotLots(tx, locked, request.body)),
  );
  router.handle(breakEndpoints.withdrawSpotLot, ({ params, session }) =>
    runAction(async (tx) => {
      const { breakId } = await getSpotRow(tx, params.id);
      const { spots } = await lockHostedBreak(tx, breakId, session.userId);
      await withdrawSpotLots(
        tx,
        breakId,
        spots.filter((spot) => spot.id === params.id),
      );
    }),
  );
  router.handle(breakEndpoints.setSpotPrice, ({ params, body, session }) =>
    runAction((tx) => setSpotPrice(tx, params.id, session.userId, body.priceCents)),
  );
  router.handle(breakEndpoints.saveHit, ({ params, body, session }) =>
    db.transact((tx) => saveHit(tx, params.id, session.userId, body)),
  );
  router.handle(breakEndpoints.removeHit, ({ params, session }) =>
    runAction((tx) => removeHit(tx, params.id, session.userId)),
  );
}

export function registerBreaks(dependencies: BreakDependencies): void {
  registerReadRoutes(dependencies);
  registerHostRoutes(dependencies);
  registerBreakSync(dependencies);
  dependencies.scheduler.addSweep('refund-abandoned-breaks', ABANDONMENT_SWEEP_INTERVAL_MS, () =>
    refundAbandonedBreaks(dependencies.db, dependencies),
  );
}
