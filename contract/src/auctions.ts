import * as z from 'zod';
import { idParamsSchema, idSchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';
import { priceCentsSchema } from './money';

/** The public state of a lot or timed listing. It never holds a bidder's maximum. */
export const auctionStateSchema = z.object({
  status: z.enum(['queued', 'open', 'settling', 'sold', 'unsold']),
  version: z.int(),
  startCents: z.int(),
  currentCents: z.int().nullable(),
  leaderHandle: z.string().nullable(),
  bidCount: z.int().describe('While the auction is queued, the number of pre-bids.'),
  endsAt: timestampSchema.nullable(),
});
export type AuctionState = z.infer<typeof auctionStateSchema>;

/** Published on `show:{id}` for a lot, and on `listing:{id}` for a timed listing, whose id is then `lotId`. */
export type AuctionEvent = { lotId: string; auction: AuctionState } & (
  | { type: 'bid'; amountCents: number | null; bidderHandle: string | null; endsAt: string | null }
  | { type: 'lot_settling' }
  | { type: 'lot_closed'; winnerHandle: string | null }
  /** A pre-bid was added, or a moderator voided bids. */
  | { type: 'lot_updated' }
);

export const bidInputSchema = z
  .object({
    id: idSchema.describe('Made by the client. Repeating an accepted bid returns its first receipt.'),
    amountCents: priceCentsSchema,
    maxCents: priceCentsSchema.optional().describe('A secret maximum. On a queued lot, a pre-bid.'),
  })
  .refine(({ amountCents, maxCents = amountCents }) => maxCents >= amountCents, {
    path: ['maxCents'],
    error: "Your maximum can't be below your bid.",
  });
export type BidInput = z.infer<typeof bidInputSchema>;

/** The accepted bid, and the auction as that bid left it. */
export const bidReceiptSchema = z.object({
  id: idSchema,
  amountCents: z.int(),
  maxCents: z.int().nullable(),
  createdAt: timestampSchema,
  isLeading: z.boolean(),
  minimumCents: z.int(),
  ...auctionStateSchema.pick({ currentCents: true, endsAt: true, bidCount: true, version: true }).shape,
});
export type BidReceipt = z.infer<typeof bidReceiptSchema>;

export const auctionEndpoints = defineEndpoints({
  bidOnLot: {
    method: 'POST',
    path: '/api/lots/:id/bids',
    summary: 'Bid on a lot',
    access: 'user',
    params: idParamsSchema,
    body: bidInputSchema,
    response: bidReceiptSchema,
  },
});
