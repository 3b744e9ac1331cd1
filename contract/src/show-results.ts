import * as z from 'zod';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';
import { lotSchema, type Lot, type NewLot } from './shows';

const showTotalsSchema = z.object({
  soldCount: z
    .int()
    .describe('Paid orders. Prizes and refunded orders are left out of it and of the amounts.'),
  buyerCount: z.int(),
  itemCents: z.int(),
  shippingCents: z.int(),
  taxCents: z.int(),
  refundedCents: z.int(),
  failedPaymentCount: z.int(),
  unshippedParcelCount: z.int(),
  shippableParcelCount: z
    .int()
    .describe('The unshipped parcels that wait for neither a break nor an address.'),
  unsoldLotCount: z.int().describe('Unsold lots that have not been run again or carried.'),
});
export type ShowTotals = z.infer<typeof showTotalsSchema>;

const showSaleSchema = z.object({
  id: idSchema.describe("Also the order's id, once paid."),
  status: z.enum(['confirming', 'paid', 'failed', 'refunded']),
  title: z.string(),
  photoUrl: z.string().nullable(),
  itemCents: z.int(),
  buyerHandle: z.string(),
  lot: lotSchema
    .pick({ id: true, order: true, status: true })
    .extend({ canRunAgain: z.boolean().describe('It ended unsold, and has not been run again or carried.') })
    .nullable()
    .describe('Null for a fixed-price sale.'),
});
export type ShowSale = z.infer<typeof showSaleSchema>;

const showWithUnsoldLotsSchema = z.object({
  id: idSchema,
  title: z.string(),
  scheduledAt: timestampSchema,
  unsoldLotCount: z.int(),
});
export type ShowWithUnsoldLots = z.infer<typeof showWithUnsoldLotsSchema>;

/** The input that runs `lot` again, or carries it to another show. */
export function copyLot({
  id,
  title,
  startCents,
  durationSec,
  photoUrl,
  suddenDeath,
  cardId,
  grade,
}: Lot): NewLot {
  return { sourceLotId: id, title, startCents, durationSec, photoUrl, suddenDeath, cardId, grade };
}

const hostQuery = { method: 'GET', access: 'user', params: idParamsSchema } as const;

export const showResultEndpoints = defineEndpoints({
  getTotals: {
    ...hostQuery,
    path: '/api/shows/:id/totals',
    summary: "Get a show's running totals. Host only",
    response: showTotalsSchema,
  },
  listSales: {
    ...hostQuery,
    path: '/api/shows/:id/sales',
    summary: "List a show's sales and failed payments, newest first. Host only",
    query: pageQuerySchema,
    response: createPageSchema(showSaleSchema),
  },
  listUnsoldLots: {
    ...hostQuery,
    path: '/api/shows/:id/unsold-lots',
    summary: 'List, in one page, the unsold lots that have not been run again or carried. Host only',
    response: createPageSchema(lotSchema),
  },
  listShowsWithUnsoldLots: {
    method: 'GET',
    path: '/api/me/shows-with-unsold-lots',
    summary: 'List your 20 latest ended shows that have lots to carry',
    access: 'user',
    response: createPageSchema(showWithUnsoldLotsSchema),
  },
});
