import type { OrderDetail } from '@lca/contract/orders';
import type { Queryable } from '../../platform/database/database';
import { getOrder, getOrderParty } from './orders';
import { getParcel } from './parcels';

const REFUND_STATUSES = {
  pending: 'pending',
  succeeded: 'succeeded',
  declined: 'failed',
  stuck: 'failed',
} as const;

async function findRefundStatus(db: Queryable, orderId: string): Promise<OrderDetail['refundStatus']> {
  const refund = await db
    .selectFrom('orders')
    .innerJoin('paymentAttempts as refunds', 'refunds.refundedChargeId', 'orders.chargeId')
    .select('refunds.status')
    .where('orders.id', '=', orderId)
    .executeTakeFirst();
  return refund ? REFUND_STATUSES[refund.status] : null;
}

async function listTimelineEntries(db: Queryable, orderId: string): Promise<OrderDetail['timeline']> {
  const entries = await db
    .selectFrom('orderTimelineEntries')
    .select(['action', 'actor', 'createdAt'])
    .where('orderId', '=', orderId)
    .orderBy('id')
    .execute();
  return entries.map((entry) => ({ ...entry, createdAt: entry.createdAt.toISOString() }));
}

export async function getOrderDetail(db: Queryable, orderId: string, userId: string): Promise<OrderDetail> {
  const order = await getOrder(db, orderId);
  const viewer = getOrderParty(order, userId);
  return {
    ...order,
    viewer,
    parcel: await getParcel(db, order.parcelId, order.sellerId),
    refundStatus: await findRefundStatus(db, orderId),
    timeline: await listTimelineEntries(db, orderId),
  };
}
