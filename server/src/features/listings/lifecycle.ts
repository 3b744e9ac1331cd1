import { randomUUID } from 'node:crypto';
import { MAX_AUCTION_DAYS, MIN_AUCTION_DAYS, type ListingInput } from '@lca/contract/listings';
import { formatCardTitle } from '@lca/contract/price-guide';
import type { Insertable } from 'kysely';
import { readDatabaseTime, type Transaction } from '../../platform/database/database';
import type { Listings } from '../../platform/database/schema.generated';
import { createConflictError, createFieldError, createForbiddenError } from '../../platform/http/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { addSearchWords, buildSearchVector } from '../../platform/search/indexing';
import {
  createTimedAuction,
  lockAuction,
  lockAuctionWithoutBids,
  markAuctionUnsold,
  updateAuctionTerms,
} from '../auctions';
import { assertPhotosOwned } from '../photos';
import { getLinkedCards } from '../price-guide';
import { LISTING_SEARCH_SCOPE, lockListing, updateListing, type ListingRow } from './listing-state';

const DAY_MS = 86_400_000;
/** "One day from now" is slightly less by the time that the request arrives. */
const END_TIME_TOLERANCE_MS = 5 * 60_000;

const LISTINGS_PER_SELLER: RateLimit = {
  name: 'listings-per-seller',
  maxCount: 5000,
  windowSec: 3600,
  message: "You've listed a lot of items. Try again in a while.",
};

/** Runs in the transaction that publishes or relists a listing. */
export type OnListingPublished = (
  tx: Transaction,
  listing: Pick<ListingRow, 'id' | 'sellerId' | 'title' | 'category' | 'cardId'>,
) => Promise<void>;

async function assertEndTimeInRange(tx: Transaction, endsAt: Date): Promise<void> {
  const durationMs = endsAt.getTime() - (await readDatabaseTime(tx)).getTime();
  const isTooShort = durationMs < MIN_AUCTION_DAYS * DAY_MS - END_TIME_TOLERANCE_MS;
  const isTooLong = durationMs > MAX_AUCTION_DAYS * DAY_MS + END_TIME_TOLERANCE_MS;
  if (isTooShort || isTooLong)
    throw createFieldError('endsAt', `An auction runs for ${MIN_AUCTION_DAYS} to ${MAX_AUCTION_DAYS} days.`);
}

/** Checks what `input` refers to, indexes its words, and returns its column values. */
async function prepareColumns(
  tx: Transaction,
  sellerId: string,
  { id, price, ...details }: ListingInput,
): Promise<Omit<Insertable<Listings>, 'id'>> {
  await assertPhotosOwned(tx, sellerId, details.photos);
  const [card] = await getLinkedCards(tx, [details.cardId]);
  const searchText = [details.title, details.grade, card && formatCardTitle(card), card?.sport].join(' ');
  await addSearchWords(tx, LISTING_SEARCH_SCOPE, [searchText]);
  return { ...details, sellerId, priceCents: price, searchVector: buildSearchVector(searchText) };
}

/** Returns the listing's id. A repeat of `input.id` by the same seller changes nothing. */
export async function publishListing(
  tx: Transaction,
  onListingPublished: OnListingPublished,
  sellerId: string,
  input: ListingInput,
): Promise<string> {
  const { id = randomUUID(), title, category, cardId, price, endsAt } = input;
  await consumeRateLimit(tx, LISTINGS_PER_SELLER, sellerId);
  const inserted = await tx
    .insertInto('listings')
    .values({ ...(await prepareColumns(tx, sellerId, input)), id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted && (await lockListing(tx, id)).sellerId === sellerId) return id;
  // A listing with the id of a lot would give its seller control of that lot's auction.
  if (!inserted || (await lockAuction(tx, id)))
    throw createConflictError('id_in_use', "That listing wasn't saved. Please try again.");

  if (endsAt) {
    await assertEndTimeInRange(tx, endsAt);
    await createTimedAuction(tx, { id, sellerId, startCents: price, endsAt });
  }
  await onListingPublished(tx, { id, sellerId, title, category, cardId });
  return id;
}

async function lockOwnListing(tx: Transaction, listingId: string, userId: string): Promise<ListingRow> {
  await lockAuction(tx, listingId);
  const listing = await lockListing(tx, listingId);
  if (listing.sellerId !== userId) throw createForbiddenError('Only the seller can do that.');
  return listing;
}

function assertStillOffered({ status, reservedSaleId }: ListingRow): void {
  if (status !== 'active')
    throw createConflictError('listing_ended', "This listing has ended, so it can't be changed.");
  if (reservedSaleId)
    throw createConflictError('reserved', "A buyer is paying for this item, so it can't be changed.");
}

export async function editListing(
  tx: Transaction,
  listingId: string,
  userId: string,
  input: ListingInput,
): Promise<void> {
  const listing = await lockOwnListing(tx, listingId, userId);
  assertStillOffered(listing);
  if (input.format !== listing.format)
    throw createFieldError('format', 'To change the format, end this listing and list the item again.');
  if (input.endsAt) {
    const auction = await lockAuctionWithoutBids(tx, listingId);
    if (input.endsAt.getTime() !== auction.endsAt?.getTime()) await assertEndTimeInRange(tx, input.endsAt);
    await updateAuctionTerms(tx, auction, { startCents: input.price, endsAt: input.endsAt });
  }
  await updateListing(tx, listingId, await prepareColumns(tx, userId, input));
}

export async function endListing(tx: Transaction, listingId: string, userId: string): Promise<void> {
  const listing = await lockOwnListing(tx, listingId, userId);
  assertStillOffered(listing);
  if (listing.format === 'auction') await markAuctionUnsold(tx, await lockAuctionWithoutBids(tx, listingId));
  await updateListing(tx, listingId, { status: 'ended_unsold' });
}

/** The end of a new auction that runs for as many whole days as the previous one was set to. */
async function calculateRelistEnd(tx: Transaction, previousStart: Date, previousEnd: Date): Promise<Date> {
  const previousDays = Math.round((previousEnd.getTime() - previousStart.getTime()) / DAY_MS);
  const durationDays = Math.min(MAX_AUCTION_DAYS, Math.max(MIN_AUCTION_DAYS, previousDays));
  return new Date((await readDatabaseTime(tx)).getTime() + durationDays * DAY_MS);
}

/** Publishes a copy, once, and returns its id. The ended listing keeps its bid history. */
export async function relistListing(
  tx: Transaction,
  onListingPublished: OnListingPublished,
  listingId: string,
  userId: string,
): Promise<string> {
  const listing = await lockOwnListing(tx, listingId, userId);
  if (listing.status !== 'ended_unsold')
    throw createConflictError('not_unsold', 'Only a listing that ended unsold can be relisted.');
  if (listing.isRelisted) throw createConflictError('already_relisted', "You've already relisted this item.");
  await updateListing(tx, listingId, { isRelisted: true });

  const { title, category, condition, grade, photos, format, shippingCents, cardId, exclusive } = listing;
  const details = { title, category, condition, grade, photos, format, shippingCents, cardId, exclusive };
  const endsAt = listing.endsAt && (await calculateRelistEnd(tx, listing.createdAt, listing.endsAt));
  return publishListing(tx, onListingPublished, userId, { ...details, price: listing.priceCents, endsAt });
}

/** A moderator's removal: voids the bids and charges nobody. The settlement refunds a charge that is in flight. */
export async function removeListing(tx: Transaction, listingId: string): Promise<void> {
  const auction = await lockAuction(tx, listingId);
  await lockListing(tx, listingId);
  if (auction?.status === 'open' || auction?.status === 'settling') await markAuctionUnsold(tx, auction);
  await updateListing(tx, listingId, { status: 'removed', reservedSaleId: null });
}
