import * as z from 'zod';

const PARTS_PER_MILLION = 1_000_000;

export const priceBreakdownSchema = z.object({
  itemCents: z.int(),
  shippingCents: z.int(),
  taxCents: z.int(),
  totalCents: z.int(),
});
export type PriceBreakdown = z.infer<typeof priceBreakdownSchema>;

/** Tax applies to item plus shipping, and is rounded half up, once. `taxRate` is a fraction, such as 0.0725. */
export function calculatePrice(itemCents: number, shippingCents: number, taxRate: number): PriceBreakdown {
  const taxableCents = itemCents + shippingCents;
  // An integer rate keeps the product exact: 200 * 0.0725 is 14.499… in floating point.
  const taxCents = Math.round((taxableCents * Math.round(taxRate * PARTS_PER_MILLION)) / PARTS_PER_MILLION);
  return { itemCents, shippingCents, taxCents, totalCents: taxableCents + taxCents };
}
