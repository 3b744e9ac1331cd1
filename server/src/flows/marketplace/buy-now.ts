import type { PurchaseInput } from '@lca/contract/listings';
import type { Order } from '@lca/contract/orders';
import { getVisibleListingRow, lockListing, updateListing, type ListingRow } from '../../features/listings';
import type { Database } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { purchaseItem, type PurchasableItem } from '../settlement/purchase';
import type { Settlement } from '../settlement/settlement';
import { toSaleItem } from './listing-sales';

function assertBuyable({ format, status }: ListingRow): void {
  if (status === 'sold') throw createConflictError('sold', 'Sorry, this item is sold.');
  if (status !== 'active') throw createConflictError('listing_ended', 'This listing has ended.');
  if (format === 'auction')
    throw createConflictError('auction_only', 'This item is sold by auction. Place a bid instead.');
}

function toPurchasableListing(id: string): PurchasableItem {
  return {
    id,
    lock: (tx) => lockListing(tx, id),
    async getOffer(tx) {
      const listing = await getVisibleListingRow(tx, id);
      assertBuyable(listing);
      return { ...toSaleItem(listing), kind: 'buy_now', itemCents: listing.priceCents };
    },
    reserve: (tx, reservedSaleId) => updateListing(tx, id, { reservedSaleId }),
  };
}

export function purchaseListing(
  db: Database,
  settlement: Settlement,
  { listingId, ...purchase }: PurchaseInput & { listingId: string; buyerId: string },
): Promise<Order> {
  return purchaseItem(db, settlement, { ...purchase, item: toPurchasableListing(listingId) });
}
