import {
  canApplyAction,
  findSpotRefusal,
  ORDER_TRANSITIONS,
  type OrderAction,
  type OrderActor,
} from '@lca/contract/order-transitions';
import type { Transaction } from '../../platform/database/database';
import { createConflictError, createForbiddenError } from '../../platform/http/errors';
import { requestRefund } from '../payments';
import { lockOrder, publishOrderChange, type OnOrderStatusChanged, type OrderRow } from './orders';

export interface OrderHooks {
  onOrderStatusChanged: OnOrderStatusChanged;
}

const WRONG_STATUS_MESSAGES: Record<OrderRow['status'], string> = {
  paid: "This order hasn't shipped yet.",
  shipped: 'This order is already on its way.',
  delivered: 'This order has already been delivered.',
  cancelled: 'This order has already been cancelled.',
  refunded: 'This order has already been refunded.',
};

function describeRefusal(order: OrderRow, action: OrderAction): string {
  if (action === 'rate')
    return order.rating ? "You've already rated this order." : 'Only a delivered order can be rated.';
  if (order.status !== ORDER_TRANSITIONS[action].from.status) return WRONG_STATUS_MESSAGES[order.status];
  if (action === 'request_cancellation') return "You've already asked to cancel this order.";
  return 'There is no open request to cancel this order.';
}

/** The only function that changes an order's state. The caller must have locked `order`. */
export async function applyOrderAction(
  tx: Transaction,
  hooks: OrderHooks,
  order: OrderRow,
  { action, actor }: { action: OrderAction; actor: OrderActor },
): Promise<OrderRow> {
  const { actors, to, refundsCharge } = ORDER_TRANSITIONS[action];
  if (!actors.includes(actor)) throw createForbiddenError(`The ${actor} can't do that to an order.`);
  const spotRefusal = findSpotRefusal(order, action, actor);
  if (spotRefusal) throw createConflictError('wrong_break_state', spotRefusal);
  if (!canApplyAction(order, action, actor))
    throw createConflictError('wrong_order_state', describeRefusal(order, action));

  const updatedOrder = await tx
    .updateTable('orders')
    .set(to)
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await tx.insertInto('orderTimelineEntries').values({ orderId: order.id, action, actor }).execute();
  if (refundsCharge && order.chargeId) await requestRefund(tx, order.chargeId);
  if (updatedOrder.status !== order.status) await hooks.onOrderStatusChanged(tx, updatedOrder);
  publishOrderChange(tx, updatedOrder);
  return updatedOrder;
}

/** Refunds a paid order in full. Throws a 409 error for an order in any other status. */
export async function refundOrder(
  tx: Transaction,
  hooks: OrderHooks,
  orderId: string,
  actor: Exclude<OrderActor, 'buyer'>,
): Promise<OrderRow> {
  return applyOrderAction(tx, hooks, await lockOrder(tx, orderId), { action: 'refund', actor });
}
