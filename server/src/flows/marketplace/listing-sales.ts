import type { Auction } from '../../features/auctions';
import { lockListing, updateListing, type ListingRow } from '../../features/listings';
import type { SaleItem } from '../../features/orders';
import type { Transaction } from '../../platform/database/database';
import type { SaleHandler } from '../settlement/sale-steps';

// The callbacks through which the auction engine and the settlement reach a listing.

export function toSaleItem({
  id,
  sellerId,
  title,
  photos,
  cardId,
  grade,
  shippingCents,
}: ListingRow): SaleItem {
  return {
    sourceType: 'listing',
    sourceId: id,
    sellerId,
    showId: null,
    title,
    photoUrl: photos[0] ?? null,
    cardId,
    grade,
    firstItemShippingCents: shippingCents,
    furtherItemShippingCents: shippingCents,
  };
}

export async function describeListingForSale(tx: Transaction, listingId: string): Promise<SaleItem> {
  return toSaleItem(await lockListing(tx, listingId));
}

export async function syncListingPrice(tx: Transaction, auction: Auction): Promise<void> {
  if (auction.kind !== 'listing') return;
  await updateListing(tx, auction.id, { priceCents: auction.currentCents ?? auction.startCents });
}

export async function endAuctionListing(tx: Transaction, auction: Auction): Promise<void> {
  if (auction.kind !== 'listing') return;
  await updateListing(tx, auction.id, {
    status: auction.status === 'sold' ? 'sold' : 'ended_unsold',
    priceCents: auction.currentCents ?? auction.startCents,
  });
}

export const buyNowSaleHandler: SaleHandler = {
  async lockReservation(tx, sale) {
    return (await lockListing(tx, sale.sourceId)).reservedSaleId === sale.id;
  },
  async completeSale(tx, sale) {
    await updateListing(tx, sale.sourceId, { status: 'sold', reservedSaleId: null });
  },
  async releaseReservation(tx, sale) {
    await updateListing(tx, sale.sourceId, { reservedSaleId: null });
    return null;
  },
};
