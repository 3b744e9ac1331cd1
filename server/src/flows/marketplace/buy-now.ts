import type { PurchaseInput } from '@lca/contract/listings';
import type { Order } from '@lca/contract/orders';
import { getVisibleListingRow, lockListing, updateListing, type ListingRow } from '../../features/listings';
import { findSale, getOrder } from '../../features/orders';
import { isBlockedBy } from '../../features/social';
import type { Database, Transaction } from '../../platform/database/database';
import { isUniqueViolation } from '../../platform/database/errors';
import {
  createConflictError,
  createForbiddenError,
  createUnavailableError,
} from '../../platform/http/errors';
import type { Settlement } from '../settlement/settlement';
import { toSaleItem } from './listing-sales';

/** How many other buyers' charges one request waits for. */
const MAX_RESERVATION_ATTEMPTS = 10;

type Purchase = PurchaseInput & { listingId: string; buyerId: string };

function createIdInUseError(): Error {
  return createConflictError('id_in_use', "That purchase didn't go through. Please try again.");
}

function assertBuyable({ sellerId, format, status }: ListingRow, buyerId: string): void {
  if (sellerId === buyerId) throw createForbiddenError("You can't buy your own item.", 'own_item');
  if (status === 'sold') throw createConflictError('sold', 'Sorry, this item is sold.');
  if (status !== 'active') throw createConflictError('listing_ended', 'This listing has ended.');
  if (format === 'auction')
    throw createConflictError('auction_only', 'This item is sold by auction. Place a bid instead.');
}

async function assertNotBlocked(tx: Transaction, sellerId: string, buyerId: string): Promise<void> {
  const { isBlocked } = await tx
    .selectFrom('users')
    .select(isBlockedBy(sellerId, 'users.id').as('isBlocked'))
    .where('id', '=', buyerId)
    .executeTakeFirstOrThrow();
  if (isBlocked) throw createForbiddenError("You can't buy from this seller.", 'blocked');
}

/** Returns the id of the sale that holds the listing: `purchase.id`, or that of an earlier buyer who is still paying. */
async function reserveListing(tx: Transaction, settlement: Settlement, purchase: Purchase): Promise<string> {
  const { id, listingId, buyerId, totalCents } = purchase;
  await lockListing(tx, listingId);
  const repeatedSale = await findSale(tx, id);
  if (repeatedSale?.buyerId === buyerId && repeatedSale.sourceId === listingId) return id;
  if (repeatedSale) throw createIdInUseError();

  const listing = await getVisibleListingRow(tx, listingId);
  assertBuyable(listing, buyerId);
  await assertNotBlocked(tx, listing.sellerId, buyerId);
  if (listing.reservedSaleId) return listing.reservedSaleId;

  // A prize has an order but no sale. Its id would make this sale's order fail after the charge.
  if (await tx.selectFrom('orders').select('id').where('id', '=', id).executeTakeFirst())
    throw createIdInUseError();
  await updateListing(tx, listingId, { reservedSaleId: id });
  await settlement.queueSale(tx, {
    ...toSaleItem(listing),
    id,
    kind: 'buy_now',
    buyerId,
    itemCents: listing.priceCents,
    expectedTotalCents: totalCents,
  });
  return id;
}

/** Waits for an earlier buyer's charge, so that nobody is told "sold" about an item that a decline then frees. */
async function acquireReservation(db: Database, settlement: Settlement, purchase: Purchase): Promise<void> {
  for (let attempt = 0; attempt < MAX_RESERVATION_ATTEMPTS; attempt++) {
    const holdingSaleId = await db.transact((tx) => reserveListing(tx, settlement, purchase));
    if (holdingSaleId === purchase.id) return;
    const { status } = await settlement.settleSale(holdingSaleId);
    if (status === 'waiting' || status === 'charging') break;
  }
  throw createConflictError(
    'reserved',
    'A payment for this item is being confirmed. Check back in a moment.',
  );
}

/** Reserves, charges, then sells. A repeat of `purchase.id` gets the outcome of the first request. */
export async function purchaseListing(
  db: Database,
  settlement: Settlement,
  purchase: Purchase,
): Promise<Order> {
  await acquireReservation(db, settlement, purchase).catch((error: unknown) => {
    throw isUniqueViolation(error, 'sales_pkey') ? createIdInUseError() : error;
  });
  const { status, failureCode, failureMessage } = await settlement.settleSale(purchase.id);
  if (status === 'paid') return getOrder(db, purchase.id);
  if (failureCode && failureMessage !== null) throw createConflictError(failureCode, failureMessage);
  throw createUnavailableError(
    "We're still confirming your payment. The item is held for you, and you won't be charged twice.",
  );
}
