import * as z from 'zod';
import { idSchema, timestampSchema } from './common';

/** A line of an auction's public history. It never holds a maximum. */
export const publicBidSchema = z.object({
  id: idSchema,
  bidderHandle: z.string(),
  amountCents: z.int(),
  isAutomatic: z.boolean(),
  isVoid: z.boolean(),
  createdAt: timestampSchema.describe("The server's time at which the bid was accepted."),
});
export type PublicBid = z.infer<typeof publicBidSchema>;

/** A bidder's own position in an auction. Only that bidder receives it. */
export const myBidSchema = z.object({
  status: z.enum(['winning', 'outbid', 'confirming', 'won', 'lost']),
  maxCents: z.int(),
});
export type MyBid = z.infer<typeof myBidSchema>;
