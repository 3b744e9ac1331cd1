import { listingEndpoints } from '@lca/contract/listings';
import { formatCardTitle, priceGuideEndpoints } from '@lca/contract/price-guide';
import { findCards } from '@lca/server/features/price-guide/index';
import { uploadPhoto, type Account } from '../api-actions';
import type { Environment } from '../environment';
import { bidOnListing, buildAuctionTerms, publishListing } from '../listing-actions';
import { signInSampleAccount } from './accounts';
import { renderSlabPhoto } from './slab-art';

const DEFAULT_PRICE_CENTS = 10_000;

interface SampleListing {
  cardId: string;
  grade: string;
  hue: number;
  auctionDays?: number;
  exclusive?: boolean;
}

const SAMPLE_LISTINGS: SampleListing[] = [
  { cardId: 'sample-1989-upper-deck-1', grade: 'PSA 8', hue: 200, auctionDays: 6 },
  { cardId: 'sample-1993-sp-279', grade: 'PSA 8', hue: 45 },
  { cardId: 'sample-2011-topps-update-us175', grade: 'PSA 10', hue: 0, auctionDays: 2, exclusive: true },
  { cardId: 'sample-1989-upper-deck-1', grade: 'PSA 9', hue: 205 },
  { cardId: 'sample-2000-bowman-236', grade: 'PSA 9', hue: 340, auctionDays: 3 },
  { cardId: 'sample-2003-topps-chrome-115', grade: 'PSA 9', hue: 262 },
  { cardId: 'sample-2018-topps-update-us1', grade: 'PSA 9', hue: 140, auctionDays: 1 },
  { cardId: 'sample-1999-base-set-4', grade: 'PSA 9', hue: 22, exclusive: true },
];

/** The guide value in whole dollars. An auction starts at half of it. */
async function choosePriceCents(
  seller: Account,
  { cardId, grade, auctionDays }: SampleListing,
): Promise<number> {
  const { estimate } = await seller.call(priceGuideEndpoints.getEstimate, {
    params: { id: cardId },
    query: { grade },
  });
  const priceCents = (estimate?.valueCents ?? DEFAULT_PRICE_CENTS) / (auctionDays ? 2 : 1);
  return Math.ceil(priceCents / 100) * 100;
}

export async function publishSampleListings(environment: Environment): Promise<void> {
  const seller = await signInSampleAccount(environment, 'sample_cardshop');
  const bidder = await signInSampleAccount(environment, 'slabby_bot');
  const { items: activeListings } = await seller.call(listingEndpoints.listMyListings, { query: {} });
  const cardsById = await findCards(
    environment.server.db,
    SAMPLE_LISTINGS.map((sample) => sample.cardId),
  );

  for (const sample of SAMPLE_LISTINGS) {
    const { cardId, grade, hue, auctionDays, exclusive } = sample;
    const card = cardsById.get(cardId);
    if (!card || activeListings.some((listing) => listing.cardId === cardId && listing.grade === grade))
      continue;

    const price = await choosePriceCents(seller, sample);
    const { id } = await publishListing(seller, {
      title: `Sample: ${formatCardTitle(card)}`,
      category: card.category,
      photos: [await uploadPhoto(seller, await renderSlabPhoto(hue))],
      shippingCents: 499,
      cardId,
      grade,
      exclusive,
      price,
      ...(auctionDays && buildAuctionTerms(price, auctionDays)),
    });
    if (auctionDays && auctionDays < 3) await bidOnListing(bidder, id, price);
  }
}
