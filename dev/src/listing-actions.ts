import { randomUUID } from 'node:crypto';
import type { BidReceipt } from '@lca/contract/auctions';
import { listingEndpoints, type Listing, type listingInputSchema } from '@lca/contract/listings';
import type { Order } from '@lca/contract/orders';
import type * as z from 'zod';
import { uploadPhoto, type Account } from './api-actions';
import { renderSlabPhoto } from './samples/slab-art';

const DAY_MS = 86_400_000;
/** Small, because the tests publish hundreds of listings and the server resizes each photo. */
const PHOTO_WIDTH = 200;

type ListingOverrides = Partial<z.input<typeof listingInputSchema>>;

/** A $25 Buy Now card with free shipping, unless `overrides` says otherwise. */
export async function publishListing(seller: Account, overrides: ListingOverrides = {}): Promise<Listing> {
  const photos = overrides.photos ?? [await uploadPhoto(seller, await renderSlabPhoto(210, PHOTO_WIDTH))];
  return seller.call(listingEndpoints.createListing, {
    body: {
      title: '1989 Upper Deck Ken Griffey Jr. #1',
      category: 'sports_cards',
      condition: 'near_mint',
      format: 'fixed',
      price: 2500,
      ...overrides,
      photos,
    },
  });
}

export function buildAuctionTerms(startBid: number, durationDays = 3): ListingOverrides {
  return { format: 'auction', startBid, endsAt: new Date(Date.now() + durationDays * DAY_MS).toISOString() };
}

export function bidOnListing(
  bidder: Account,
  listingId: string,
  amountCents: number,
  maxCents?: number,
): Promise<BidReceipt> {
  return bidder.call(listingEndpoints.bidOnListing, {
    params: { id: listingId },
    body: { id: randomUUID(), amountCents, maxCents },
  });
}

/** Buys at the quoted total. */
export async function buyListing(
  buyer: Account,
  listingId: string,
  purchaseId: string = randomUUID(),
): Promise<Order> {
  const params = { id: listingId };
  const { totalCents } = await buyer.call(listingEndpoints.getQuote, { params });
  return buyer.call(listingEndpoints.purchaseListing, { params, body: { id: purchaseId, totalCents } });
}
