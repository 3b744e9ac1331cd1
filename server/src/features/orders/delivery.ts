import { AUTOMATIC_DELIVERY_DAYS } from '@lca/contract/order-transitions';
import { addSecondsToNow, type Database, type Transaction } from '../../platform/database/database';
import { lockParcelOrders, type OrderParty, type OrderRow } from './orders';
import { applyOrderAction, type OrderHooks } from './transitions';

const AUTOMATIC_DELIVERY_SEC = AUTOMATIC_DELIVERY_DAYS * 86_400;
const SWEEP_BATCH_SIZE = 100;

/** A parcel arrives whole, so confirming `order` confirms the orders that shipped with it. */
export async function confirmReceipt(
  tx: Transaction,
  hooks: OrderHooks,
  order: OrderRow,
  actor: OrderParty,
): Promise<void> {
  await applyOrderAction(tx, hooks, order, { action: 'deliver', actor });
  for (const otherOrder of await lockParcelOrders(tx, order.parcelId, 'shipped'))
    await applyOrderAction(tx, hooks, otherOrder, { action: 'deliver', actor });
}

async function deliverOverdueBatch(tx: Transaction, hooks: OrderHooks): Promise<number> {
  const orders = await tx
    .selectFrom('orders')
    .innerJoin('parcels', 'parcels.id', 'orders.parcelId')
    .selectAll('orders')
    .where('orders.status', '=', 'shipped')
    .where('parcels.shippedAt', '<=', addSecondsToNow(-AUTOMATIC_DELIVERY_SEC))
    .limit(SWEEP_BATCH_SIZE)
    .forNoKeyUpdate('orders')
    .skipLocked()
    .execute();
  for (const order of orders)
    await applyOrderAction(tx, hooks, order, { action: 'deliver', actor: 'system' });
  return orders.length;
}

export async function deliverOverdueOrders(
  db: Database,
  hooks: OrderHooks,
  stopSignal: AbortSignal,
): Promise<void> {
  while (!stopSignal.aborted) {
    const deliveredCount = await db.transact((tx) => deliverOverdueBatch(tx, hooks));
    if (deliveredCount < SWEEP_BATCH_SIZE) return;
  }
}
