import type { OrderAction } from '@lca/contract/order-transitions';
import { orderEndpoints, type OrderDetail } from '@lca/contract/orders';
import { parcelEndpoints } from '@lca/contract/parcels';
import { statementEndpoints } from '@lca/contract/statement';
import type { Transaction } from '../../platform/database/database';
import type { RouteInput } from '../../platform/http/router';
import type { Platform } from '../../platform/platform';
import { confirmReceipt, deliverOverdueOrders } from './delivery';
import { detectCarrier } from './detect-carrier';
import { getOrderDetail } from './order-detail';
import { getOrderParty, listOrders, lockOrder, type OrderParty, type OrderRow } from './orders';
import { listParcelsToPrint, renderPackingSlips } from './packing-slips';
import { countParcelsToShip, getParcel, listParcelsToShip } from './parcels';
import { rateOrder } from './ratings';
import { correctTracking, lockSellerParcel, shipParcel } from './shipping';
import { getStatement } from './statement';
import { exportStatementCsv } from './statement-csv';
import { applyOrderAction, type OrderHooks } from './transitions';

const DELIVERY_SWEEP_INTERVAL_MS = 60_000;

type RouteDependencies = Pick<Platform, 'db' | 'router'>;
interface OrderRouteHooks extends OrderHooks {
  /** Runs when the buyer asks to cancel and when the seller declines. Neither changes the order's status. */
  onCancellationChanged: (tx: Transaction, order: OrderRow) => Promise<void>;
}
type OrderRequest = RouteInput<typeof orderEndpoints.getOrder>;

function registerOrderRoutes({ db, router }: RouteDependencies, hooks: OrderRouteHooks): void {
  /** Runs `change` on the locked order as its buyer or seller, and returns the changed order. */
  function changeOrder(
    { params, session }: OrderRequest,
    change: (tx: Transaction, order: OrderRow, actor: OrderParty) => Promise<unknown>,
  ): Promise<OrderDetail> {
    return db.transact(async (tx) => {
      const order = await lockOrder(tx, params.id);
      await change(tx, order, getOrderParty(order, session.userId));
      return getOrderDetail(tx, order.id, session.userId);
    });
  }
  const applyAction = (request: OrderRequest, action: OrderAction): Promise<OrderDetail> =>
    changeOrder(request, async (tx, order, actor) => {
      const updatedOrder = await applyOrderAction(tx, hooks, order, { action, actor });
      if (updatedOrder.cancellation) await hooks.onCancellationChanged(tx, updatedOrder);
    });

  router.handle(orderEndpoints.listOrders, ({ session, query }) => listOrders(db, session.userId, query));
  router.handle(orderEndpoints.getOrder, ({ session, params }) =>
    getOrderDetail(db, params.id, session.userId),
  );
  router.handle(orderEndpoints.requestCancellation, (request) =>
    applyAction(request, 'request_cancellation'),
  );
  router.handle(orderEndpoints.acceptCancellation, (request) => applyAction(request, 'accept_cancellation'));
  router.handle(orderEndpoints.declineCancellation, (request) =>
    applyAction(request, 'decline_cancellation'),
  );
  router.handle(orderEndpoints.refundOrder, (request) => applyAction(request, 'refund'));
  router.handle(orderEndpoints.confirmReceipt, (request) =>
    changeOrder(request, (tx, order, actor) => confirmReceipt(tx, hooks, order, actor)),
  );
  router.handle(orderEndpoints.rateOrder, (request) =>
    changeOrder(request, (tx, order, actor) => rateOrder(tx, hooks, order, { actor, ...request.body })),
  );
}

function registerParcelRoutes({ db, router }: RouteDependencies, hooks: OrderHooks): void {
  router.handle(parcelEndpoints.listParcelsToShip, ({ session, query }) =>
    listParcelsToShip(db, session.userId, query),
  );
  router.handle(parcelEndpoints.countParcelsToShip, ({ session }) => countParcelsToShip(db, session.userId));
  router.handle(parcelEndpoints.shipParcel, ({ session, params, body }) =>
    db.transact(async (tx) => {
      await shipParcel(tx, hooks, await lockSellerParcel(tx, params.id, session.userId), body);
      return getParcel(tx, params.id, session.userId);
    }),
  );
  router.handle(parcelEndpoints.correctTracking, ({ session, params, body }) =>
    db.transact(async (tx) => {
      await correctTracking(tx, hooks, await lockSellerParcel(tx, params.id, session.userId), body);
      return getParcel(tx, params.id, session.userId);
    }),
  );
  router.handle(parcelEndpoints.suggestCarrier, ({ query }) =>
    Promise.resolve({ carrier: detectCarrier(query.tracking) }),
  );
  router.handle(parcelEndpoints.getPackingSlip, async ({ session, params }) =>
    renderPackingSlips([await getParcel(db, params.id, session.userId)]),
  );
  router.handle(parcelEndpoints.getPackingSlips, async ({ session, query }) =>
    renderPackingSlips(await listParcelsToPrint(db, session.userId, query.showId)),
  );
}

function registerStatementRoutes({ db, router }: RouteDependencies): void {
  router.handle(statementEndpoints.getStatement, ({ session, query }) =>
    getStatement(db, session.userId, query.groupBy),
  );
  router.handle(statementEndpoints.exportStatement, ({ session, query }) =>
    exportStatementCsv(db, session.userId, query.groupBy),
  );
}

export function registerOrders(
  dependencies: RouteDependencies & Pick<Platform, 'scheduler'> & OrderRouteHooks,
): void {
  const { db, scheduler, onOrderStatusChanged, onCancellationChanged } = dependencies;
  const hooks: OrderRouteHooks = { onOrderStatusChanged, onCancellationChanged };
  registerOrderRoutes(dependencies, hooks);
  registerParcelRoutes(dependencies, hooks);
  registerStatementRoutes(dependencies);
  scheduler.addSweep('deliver-overdue-orders', DELIVERY_SWEEP_INTERVAL_MS, () =>
    deliverOverdueOrders(db, hooks, scheduler.stopSignal),
  );
}
