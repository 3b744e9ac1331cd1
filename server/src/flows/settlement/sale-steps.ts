import type { Address } from '@lca/contract/checkout-setup';
import { formatCents } from '@lca/contract/money';
import { calculatePrice } from '@lca/contract/pricing';
import {
  calculateShippingCents,
  createOrder,
  findNextSaleIdInShow,
  lockBuyerInShow,
  lockSale,
  markSaleCharging,
  markSaleFinished,
  type NewSale,
  type OnOrderStatusChanged,
  type OrderRow,
  type Sale,
  type SaleFailure,
} from '../../features/orders';
import { createCharge, requestRefund } from '../../features/payments';
import type { PaymentResult } from '../../outside/payment-gateway';
import { readDatabaseTime, type Transaction } from '../../platform/database/database';

/** What differs between an auction win, Buy Now and a break spot. Each method runs in the settlement's transaction. */
export interface SaleHandler {
  /** Locks the item, and returns whether it is still reserved for `sale`. */
  lockReservation: (tx: Transaction, sale: Sale) => Promise<boolean>;
  completeSale: (tx: Transaction, sale: Sale, order: OrderRow) => Promise<void>;
  /** Releases the reservation. May return the next sale of the same item. */
  releaseReservation: (tx: Transaction, sale: Sale, failure: SaleFailure) => Promise<NewSale | null>;
}

export interface SaleHooks {
  /** Returns why the buyer may not be charged `totalCents`, or null. */
  findChargeRefusal: (tx: Transaction, sale: Sale, totalCents: number) => Promise<string | null>;
  onOrderStatusChanged: OnOrderStatusChanged;
}

export interface StepContext extends SaleHooks {
  handler: SaleHandler;
  queueSale: (tx: Transaction, sale: NewSale) => Promise<void>;
}

const ITEM_UNAVAILABLE: SaleFailure = {
  code: 'item_unavailable',
  message: 'This item is no longer available.',
};
const SETUP_REQUIRED: SaleFailure = {
  code: 'checkout_setup_required',
  message: 'Add a card and a shipping address first.',
};
const EXPIRED: SaleFailure = { code: 'expired', message: 'The time to pay for this item has passed.' };

async function failSale(
  tx: Transaction,
  { handler, queueSale }: StepContext,
  sale: Sale,
  failure: SaleFailure,
): Promise<Sale> {
  const failedSale = await markSaleFinished(tx, sale.id, failure);
  const nextSale = await handler.releaseReservation(tx, sale, failure);
  if (nextSale) await queueSale(tx, nextSale);
  return failedSale;
}

/** waiting → charging or failed. The sale keeps waiting while an earlier one of its parcel is unfinished. */
export async function prepareCharge(
  tx: Transaction,
  context: StepContext,
  saleId: string,
  destination: { address: Address; taxRate: number } | null,
): Promise<Sale> {
  const sale = await lockSale(tx, saleId);
  const { buyerId, showId } = sale;
  if (sale.status !== 'waiting') return sale;
  if (!(await context.handler.lockReservation(tx, sale)))
    return markSaleFinished(tx, saleId, ITEM_UNAVAILABLE);
  if (sale.expiresAt && sale.expiresAt < (await readDatabaseTime(tx)))
    return failSale(tx, context, sale, EXPIRED);
  if (!destination) return failSale(tx, context, sale, SETUP_REQUIRED);

  if (showId) {
    await lockBuyerInShow(tx, buyerId, showId);
    if ((await findNextSaleIdInShow(tx, buyerId, showId)) !== saleId) return sale;
  }

  const { address, taxRate } = destination;
  const price = calculatePrice(
    sale.itemCents,
    await calculateShippingCents(tx, { buyerId, showId, address }, sale),
    taxRate,
  );
  if (sale.expectedTotalCents !== null && sale.expectedTotalCents !== price.totalCents) {
    const message = `The total is now ${formatCents(price.totalCents)}. Check it and confirm again.`;
    return failSale(tx, context, sale, { code: 'total_changed', message });
  }
  const refusal = await context.findChargeRefusal(tx, sale, price.totalCents);
  if (refusal) return failSale(tx, context, sale, { code: 'not_allowed', message: refusal });

  const chargeId = await createCharge(tx, buyerId, price.totalCents);
  if (!chargeId) return failSale(tx, context, sale, SETUP_REQUIRED);
  return markSaleCharging(tx, saleId, { address, price, chargeId });
}

/** charging → paid, with its order, or failed. */
export async function applyChargeResult(
  tx: Transaction,
  context: StepContext,
  saleId: string,
  result: PaymentResult,
): Promise<Sale> {
  const sale = await lockSale(tx, saleId);
  if (sale.status !== 'charging' || !sale.chargeId) return sale;

  if (!(await context.handler.lockReservation(tx, sale))) {
    // The item was withdrawn while the charge was in flight.
    if (result.status === 'succeeded') await requestRefund(tx, sale.chargeId);
    return markSaleFinished(tx, saleId, ITEM_UNAVAILABLE);
  }
  if (result.status === 'declined')
    return failSale(tx, context, sale, { code: 'payment_declined', message: result.reason });

  const { id, sourceType, sourceId, buyerId, sellerId, showId, address, chargeId } = sale;
  const { title, photoUrl, cardId, grade, itemCents, shippingCents, taxCents } = sale;
  const order = await createOrder(tx, {
    id,
    sourceType,
    sourceId,
    buyerId,
    sellerId,
    showId,
    address,
    chargeId,
    title,
    photoUrl,
    cardId,
    grade,
    itemCents,
    shippingCents,
    taxCents,
    paymentRef: result.paymentRef,
  });
  await context.handler.completeSale(tx, sale, order);
  await context.onOrderStatusChanged(tx, order);
  return markSaleFinished(tx, saleId, null);
}
