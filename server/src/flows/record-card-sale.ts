import type { OnOrderStatusChanged } from '../features/orders';
import { addInternalSale, removeInternalSale } from '../features/price-guide';

/** Keeps the price guide in step with orders. What was paid for a break spot or a prize is no card's price. */
export const recordCardSale: OnOrderStatusChanged = async (tx, order) => {
  const { id: orderId, cardId, grade, itemCents, sourceType, status } = order;
  if (!cardId || sourceType === 'spot' || sourceType === 'prize') return;
  if (status === 'paid') await addInternalSale(tx, { orderId, cardId, grade, priceCents: itemCents });
  if (status === 'refunded' || status === 'cancelled') await removeInternalSale(tx, orderId);
};
