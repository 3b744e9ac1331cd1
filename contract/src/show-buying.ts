import * as z from 'zod';
import { publicBidSchema } from './bid-history';
import { createPageSchema, emptySchema, idParamsSchema, idSchema, pageQuerySchema } from './common';
import { defineEndpoints } from './endpoint';
import { priceCentsSchema } from './money';
import { orderSchema } from './orders';

const ownBidSchema = z.object({
  lotId: idSchema,
  maxCents: z.int().describe('The maximum, or the amount of a bid that has none.'),
  isVoid: z.boolean().describe('The bidder was passed over, so the bid cannot win.'),
});
export type OwnBid = z.infer<typeof ownBidSchema>;

const winSchema = orderSchema.pick({
  id: true,
  title: true,
  photoUrl: true,
  itemCents: true,
  shippingCents: true,
  taxCents: true,
  totalCents: true,
});
export type Win = z.infer<typeof winSchema>;

/** One viewer's private state in one show. */
const buyerStateSchema = z.object({
  taxRate: z
    .number()
    .nullable()
    .describe('A fraction. Null without an address, or while the tax service is down.'),
  nextShippingCents: z.int().describe('The shipping price of the next win, given the earlier ones.'),
  wins: z
    .array(winSchema)
    .describe('Lots, spots and prizes, latest first, except those refunded or cancelled.'),
  totalCents: z.int().describe('The sum of `wins`.'),
  limitCents: z.int().nullable(),
  committedCents: z.int().describe('What counts towards the limit: paid, being charged, or leading.'),
  bids: z.array(ownBidSchema).describe("The viewer's latest bid or pre-bid on each lot."),
});
export type BuyerState = z.infer<typeof buyerStateSchema>;

export const showBuyingEndpoints = defineEndpoints({
  getBuyerState: {
    method: 'GET',
    path: '/api/shows/:id/buyer-state',
    summary: "Get the user's costs, wins, spending limit and bids in a show",
    access: 'user',
    params: idParamsSchema,
    response: buyerStateSchema,
  },
  setSpendingLimit: {
    method: 'PUT',
    path: '/api/shows/:id/spending-limit',
    summary: 'Limit what the user can spend in a show, with shipping and tax',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ limitCents: priceCentsSchema }),
    response: emptySchema,
  },
  removeSpendingLimit: {
    method: 'DELETE',
    path: '/api/shows/:id/spending-limit',
    summary: "Remove the user's spending limit for a show",
    access: 'user',
    params: idParamsSchema,
    response: emptySchema,
  },
  listLotBids: {
    method: 'GET',
    path: '/api/lots/:id/bids',
    summary: "List a lot's bids, latest first",
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(publicBidSchema),
  },
});
