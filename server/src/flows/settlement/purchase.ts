import type { PurchaseInput } from '@lca/contract/listings';
import type { Order } from '@lca/contract/orders';
import { isSuspended } from '../../features/accounts';
import { isRemovedFromShow, REMOVED_FROM_SHOW } from '../../features/moderation';
import { findNextSaleIdInShow, findSale, getOrder, type NewSale, type Sale } from '../../features/orders';
import { isBlockedBy } from '../../features/social';
import type { Database, Transaction } from '../../platform/database/database';
import { isUniqueViolation } from '../../platform/database/errors';
import {
  createConflictError,
  createForbiddenError,
  createUnavailableError,
} from '../../platform/http/errors';
import type { Settlement } from './settlement';

/** How many other buyers' charges one request waits for. */
const MAX_RESERVATION_ATTEMPTS = 10;
/** How many of the buyer's own earlier charges one request waits for. */
const MAX_EARLIER_SALES = 10;

type Offer = Omit<NewSale, 'id' | 'buyerId'>;

/** A listing or a break spot, as a purchase at a fixed price sees it. */
export interface PurchasableItem {
  id: string;
  lock: (tx: Transaction) => Promise<{ reservedSaleId: string | null }>;
  /** Throws when the item is not for sale at a fixed price. */
  getOffer: (tx: Transaction) => Promise<Offer>;
  reserve: (tx: Transaction, saleId: string) => Promise<unknown>;
}

type Purchase = PurchaseInput & { item: PurchasableItem; buyerId: string };

function createIdInUseError(): Error {
  return createConflictError('id_in_use', "That purchase didn't go through. Please try again.");
}

async function assertBuyerAllowed(
  tx: Transaction,
  { sellerId, showId }: Offer,
  buyerId: string,
): Promise<void> {
  if (sellerId === buyerId) throw createForbiddenError("You can't buy your own item.", 'own_item');
  const { isBlocked, isRemoved } = await tx
    .selectFrom('users')
    .select([
      isBlockedBy(sellerId, 'users.id').as('isBlocked'),
      isRemovedFromShow(showId, 'users.id').as('isRemoved'),
    ])
    .where('id', '=', buyerId)
    .executeTakeFirstOrThrow();
  if (isBlocked || (await isSuspended(tx, sellerId)))
    throw createForbiddenError("You can't buy from this seller.", 'blocked');
  if (isRemoved) throw REMOVED_FROM_SHOW;
}

/** Returns the id of the sale that holds the item: `purchase.id`, or that of an earlier buyer who is still paying. */
async function reserveItem(tx: Transaction, settlement: Settlement, purchase: Purchase): Promise<string> {
  const { id, item, buyerId, totalCents } = purchase;
  const { reservedSaleId } = await item.lock(tx);
  const repeatedSale = await findSale(tx, id);
  if (repeatedSale?.buyerId === buyerId && repeatedSale.sourceId === item.id) return id;
  if (repeatedSale) throw createIdInUseError();

  const offer = await item.getOffer(tx);
  await assertBuyerAllowed(tx, offer, buyerId);
  if (reservedSaleId) return reservedSaleId;

  // A prize has an order but no sale. Its id would make this sale's order fail after the charge.
  if (await tx.selectFrom('orders').select('id').where('id', '=', id).executeTakeFirst())
    throw createIdInUseError();
  await item.reserve(tx, id);
  await settlement.queueSale(tx, { ...offer, id, buyerId, expectedTotalCents: totalCents });
  return id;
}

/** Waits for an earlier buyer's charge, so that nobody is told "sold" about an item that a decline then frees. */
async function acquireReservation(db: Database, settlement: Settlement, purchase: Purchase): Promise<void> {
  for (let attempt = 0; attempt < MAX_RESERVATION_ATTEMPTS; attempt++) {
    const holdingSaleId = await db.transact((tx) => reserveItem(tx, settlement, purchase));
    if (holdingSaleId === purchase.id) return;
    const { status } = await settlement.settleSale(holdingSaleId);
    if (status === 'waiting' || status === 'charging') break;
  }
  throw createConflictError(
    'reserved',
    'A payment for this item is being confirmed. Check back in a moment.',
  );
}

/** A buyer's charges in one show run in turn, so a spot bought just after a win waits for that win's charge. */
async function settleAfterEarlierSales(db: Database, settlement: Settlement, saleId: string): Promise<Sale> {
  let sale = await settlement.settleSale(saleId);
  for (let attempt = 0; attempt < MAX_EARLIER_SALES; attempt++) {
    if (sale.status !== 'waiting' || sale.showId === null) break;
    const nextSaleId = await findNextSaleIdInShow(db, sale.buyerId, sale.showId);
    if (nextSaleId && (await settlement.settleSale(nextSaleId)).status === 'charging') break;
    sale = await settlement.settleSale(saleId);
  }
  return sale;
}

/** Reserves, charges, then sells. A repeat of `purchase.id` gets the outcome of the first request. */
export async function purchaseItem(db: Database, settlement: Settlement, purchase: Purchase): Promise<Order> {
  await acquireReservation(db, settlement, purchase).catch((error: unknown) => {
    throw isUniqueViolation(error, 'sales_pkey') ? createIdInUseError() : error;
  });
  const { status, failureCode, failureMessage } = await settleAfterEarlierSales(db, settlement, purchase.id);
  if (status === 'paid') return getOrder(db, purchase.id);
  if (failureCode && failureMessage !== null) throw createConflictError(failureCode, failureMessage);
  throw createUnavailableError(
    "We're still confirming your payment. The item is held for you, and you won't be charged twice.",
  );
}
