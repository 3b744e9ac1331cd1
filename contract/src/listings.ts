import * as z from 'zod';
import { publicUserSchema } from './accounts';
import { bidInputSchema, bidReceiptSchema } from './auctions';
import { myBidSchema, publicBidSchema } from './bid-history';
import { categorySchema } from './categories';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoints } from './endpoint';
import { gradeSchema } from './grades';
import { MAX_PRICE_CENTS, priceCentsSchema, shippingCentsSchema } from './money';
import { orderSchema } from './orders';
import { photoUrlSchema } from './photos';
import { cardIdSchema } from './price-guide';
import { priceBreakdownSchema } from './pricing';

export const MAX_LISTING_PHOTOS = 8;
export const MAX_LISTING_TITLE_LENGTH = 80;
export const MIN_AUCTION_DAYS = 1;
export const MAX_AUCTION_DAYS = 14;

const conditionSchema = z.enum(['new', 'near_mint', 'good', 'fair', 'poor'], 'Choose a condition.');
const formatSchema = z.enum(['fixed', 'auction'], 'Choose Buy Now or Auction.');
const statusSchema = z.enum(['active', 'sold', 'ended_unsold', 'removed']);

/** The fields that both formats have. */
export const listingDetailsSchema = z.object({
  title: createTextSchema(MAX_LISTING_TITLE_LENGTH, "Say what you're selling."),
  category: categorySchema,
  condition: conditionSchema,
  grade: gradeSchema,
  photos: z
    .array(photoUrlSchema, 'Add at least one photo.')
    .min(1, 'Add at least one photo.')
    .max(MAX_LISTING_PHOTOS, `Use at most ${MAX_LISTING_PHOTOS} photos.`),
  format: formatSchema,
  shippingCents: shippingCentsSchema.default(0),
  cardId: cardIdSchema.nullable().default(null),
  exclusive: z.boolean().default(false).describe('Shown as "Only sold here".'),
});

export const listingInputSchema = listingDetailsSchema
  .extend({
    id: idSchema.optional().describe('Made by the client, so that a repeated request publishes once.'),
    price: priceCentsSchema.nullish().describe('In cents. Required for the fixed format.'),
    startBid: priceCentsSchema.nullish().describe('In cents, for an auction. Defaults to `price`.'),
    endsAt: timestampSchema.nullish().describe('Required for an auction: 1 to 14 days from now.'),
  })
  .transform(({ price, startBid, endsAt, ...details }, context) => {
    const isAuction = details.format === 'auction';
    const openingCents = isAuction ? (startBid ?? price) : price;
    if (!openingCents) {
      context.addIssue({
        code: 'custom',
        path: [isAuction ? 'startBid' : 'price'],
        message: 'Enter a price.',
      });
      return z.NEVER;
    }
    if (isAuction && !endsAt) {
      context.addIssue({ code: 'custom', path: ['endsAt'], message: 'Choose when the auction ends.' });
      return z.NEVER;
    }
    return { ...details, price: openingCents, endsAt: isAuction && endsAt ? new Date(endsAt) : null };
  });
/** `price` is an auction's starting bid, and `endsAt` is null exactly for the fixed format. */
export type ListingInput = z.output<typeof listingInputSchema>;

const listingSummarySchema = z.object({
  id: idSchema,
  version: z.int(),
  sellerId: idSchema,
  title: z.string(),
  category: categorySchema,
  condition: conditionSchema,
  grade: z.string().nullable(),
  photos: z.array(z.string()),
  format: formatSchema,
  price: z.int().describe("In cents: the fixed price, or an auction's current or starting bid."),
  startBid: z.int().nullable(),
  currentBid: z.int().nullable(),
  bidCount: z.int(),
  endsAt: timestampSchema.nullable(),
  shippingCents: z.int(),
  cardId: z.string().nullable(),
  exclusive: z.boolean(),
  status: statusSchema,
  isPaymentPending: z.boolean().describe("A buyer's or winner's charge has no answer yet."),
  isRelisted: z.boolean(),
  createdAt: timestampSchema,
});
export type ListingSummary = z.infer<typeof listingSummarySchema>;

const listingSchema = listingSummarySchema.extend({
  seller: publicUserSchema,
  watcherCount: z.int(),
  isWatched: z.boolean(),
  myBid: myBidSchema.nullable(),
  orderId: idSchema.nullable().describe('Set for the buyer and the seller of a sold listing.'),
});
export type Listing = z.infer<typeof listingSchema>;

const listingWithMyBidSchema = listingSummarySchema.extend({ myBid: myBidSchema });
export type ListingWithMyBid = z.infer<typeof listingWithMyBidSchema>;

export const priceBoundSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(MAX_PRICE_CENTS, 'Enter at most $1,000,000.');

const listingQuerySchema = pageQuerySchema.extend({
  q: z.string().trim().max(100, 'Use at most 100 characters.').optional(),
  sort: z
    .enum(['newest', 'price', 'price_desc', 'ending_soon', ''])
    .optional()
    .transform((sort) => sort || 'newest'),
  category: categorySchema.or(z.literal('').transform(() => undefined)).optional(),
  format: formatSchema.optional(),
  minPrice: priceBoundSchema.optional(),
  maxPrice: priceBoundSchema.optional(),
  exclusive: z.union([z.boolean(), z.stringbool()]).optional().describe('True lists only exclusive items.'),
  sellerId: idSchema.optional(),
  cardId: cardIdSchema.optional(),
});
export type ListingQuery = z.output<typeof listingQuerySchema>;

const quoteSchema = priceBreakdownSchema.extend({
  taxRate: z.number().describe('A fraction, such as 0.0725.'),
});

export const purchaseInputSchema = z.object({
  id: idSchema.describe("Made by the client, and becomes the order's id. A repeat gets the first outcome."),
  totalCents: z
    .int()
    .min(0)
    .max(10 * MAX_PRICE_CENTS)
    .describe('The total that the buyer saw.'),
});
export type PurchaseInput = z.infer<typeof purchaseInputSchema>;

/** Published on `listing:{id}`, beside an auction's events. `version` is the listing's committed version. */
export type ListingEvent =
  { type: 'listing_updated'; version: number } | { type: 'heartbeat'; version: number };

const listingPageSchema = createPageSchema(listingSummarySchema);
const listingAction = { method: 'POST', access: 'user', params: idParamsSchema } as const;
const personalList = {
  method: 'GET',
  access: 'user',
  query: pageQuerySchema,
  response: listingPageSchema,
} as const;

export const listingEndpoints = defineEndpoints({
  listListings: {
    method: 'GET',
    path: '/api/listings',
    summary: 'Browse and search active listings',
    access: 'public',
    query: listingQuerySchema,
    response: listingPageSchema,
  },
  getListing: {
    method: 'GET',
    path: '/api/listings/:id',
    summary: 'Get a listing',
    access: 'public',
    params: idParamsSchema,
    response: listingSchema,
  },
  listBids: {
    method: 'GET',
    path: '/api/listings/:id/bids',
    summary: "List a listing's bids, latest first",
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(publicBidSchema),
  },
  createListing: {
    method: 'POST',
    path: '/api/listings',
    summary: 'Publish a listing',
    access: 'user',
    body: listingInputSchema,
    response: listingSchema,
  },
  updateListing: {
    ...listingAction,
    method: 'PUT',
    path: '/api/listings/:id',
    summary: 'Edit a listing that has no bid or sale',
    body: listingInputSchema,
    response: listingSchema,
  },
  endListing: {
    ...listingAction,
    path: '/api/listings/:id/end',
    summary: 'End a listing that has no bid or sale',
    response: listingSchema,
  },
  relistListing: {
    ...listingAction,
    path: '/api/listings/:id/relist',
    summary: 'Publish an unsold listing again, under a new id',
    response: listingSchema,
  },
  bidOnListing: {
    ...listingAction,
    path: '/api/listings/:id/bids',
    summary: 'Bid on a timed auction',
    body: bidInputSchema,
    response: bidReceiptSchema,
  },
  getQuote: {
    ...listingAction,
    method: 'GET',
    path: '/api/listings/:id/quote',
    summary: 'Add shipping and tax to a listing price',
    response: quoteSchema,
  },
  purchaseListing: {
    ...listingAction,
    path: '/api/listings/:id/purchase',
    summary: 'Buy Now. After a 503, repeat the request with the same id',
    body: purchaseInputSchema,
    response: orderSchema,
  },
  setWatched: {
    ...listingAction,
    method: 'PUT',
    path: '/api/listings/:id/watch',
    summary: 'Add a listing to the watch list, or take it off',
    body: z.object({ isWatched: z.boolean() }),
    response: emptySchema,
  },
  listMyListings: {
    ...personalList,
    path: '/api/me/listings',
    summary: 'List own listings, newest first',
    query: pageQuerySchema.extend({ status: statusSchema.default('active') }),
  },
  listWatchedListings: { ...personalList, path: '/api/me/watch-list', summary: 'List watched listings' },
  listMyBids: {
    ...personalList,
    path: '/api/me/bids',
    summary: 'List the listings that the user has bid on, by latest bid',
    response: createPageSchema(listingWithMyBidSchema),
  },
});
