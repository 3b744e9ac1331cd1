import type { Transaction } from '../../platform/database/database';
import type { OrderRow, Sale } from '../orders';
import { queueAlert, type NewAlert } from './delivery';

const BUYER_TITLES: Record<OrderRow['status'], string> = {
  paid: 'Your order is confirmed',
  shipped: 'Your order has shipped',
  delivered: 'Your order was delivered',
  cancelled: 'Your order was cancelled',
  refunded: 'Your order was refunded',
};

async function alertGiveawayWon(tx: Transaction, prizeOrder: OrderRow): Promise<void> {
  const alert: NewAlert = {
    eventKey: `giveaway_won:${prizeOrder.id}`,
    title: 'You won a giveaway',
    body: prizeOrder.title,
    data: { type: 'giveaway_won', giveawayId: prizeOrder.sourceId },
  };
  await queueAlert(tx, alert, [prizeOrder.buyerId]);
}

/** Null for the seller's own actions, and for sales in a show, which the host sees on the console. */
function findSellerTitle({ status, showId }: OrderRow): string | null {
  if (status === 'paid' && showId === null) return 'You made a sale';
  if (status === 'delivered') return 'Your parcel was delivered';
  // A moderator may have made the refund, and the seller must know not to ship.
  if (status === 'refunded') return 'A sale was refunded';
  return null;
}

async function alertCancellation(tx: Transaction, order: OrderRow): Promise<void> {
  const isRequest = order.cancellation === 'requested';
  const alert: NewAlert = {
    eventKey: `order_cancellation:${order.id}:${order.cancellation}`,
    title: isRequest ? 'A buyer asked to cancel' : 'The seller declined to cancel',
    body: order.title,
    data: { type: 'order_update', orderId: order.id, status: order.status },
  };
  await queueAlert(tx, alert, [isRequest ? order.sellerId : order.buyerId]);
}

export async function alertOrderUpdate(tx: Transaction, order: OrderRow): Promise<void> {
  if (order.cancellation) return alertCancellation(tx, order);
  const { status } = order;
  if (status === 'paid' && order.sourceType === 'prize') return alertGiveawayWon(tx, order);

  // The orders of a parcel ship and arrive together, which is one event.
  const subjectId = status === 'shipped' || status === 'delivered' ? order.parcelId : order.id;
  const recipients = [
    { userId: order.buyerId, title: BUYER_TITLES[status] },
    { userId: order.sellerId, title: findSellerTitle(order) },
  ];
  for (const { userId, title } of recipients) {
    if (title === null) continue;
    const alert: NewAlert = {
      eventKey: `order_update:${subjectId}:${status}:${userId}`,
      title,
      body: order.title,
      data: { type: 'order_update', orderId: order.id, status },
    };
    await queueAlert(tx, alert, [userId]);
  }
}

export async function alertWinDeclined(tx: Transaction, sale: Sale, reason: string): Promise<void> {
  const alert: NewAlert = {
    eventKey: `payment_declined:${sale.id}`,
    title: 'Your payment failed',
    body: `${sale.title}: ${reason}`,
    data: { type: 'payment_declined' },
  };
  await queueAlert(tx, alert, [sale.buyerId]);
}
