import { createTypedAmountSchema, priceCentsSchema, shippingCentsSchema } from '@lca/contract/money';
import * as z from 'zod';

// Schemas for the text of a `FormAmountField`. Their output is in cents.

export const typedPriceSchema = createTypedAmountSchema(priceCentsSchema);

/** A shipping price left blank is $0. */
export const typedShippingSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(createTypedAmountSchema(shippingCentsSchema));

/** A field left blank is null. */
export function createOptionalAmountSchema(
  centsSchema: Parameters<typeof createTypedAmountSchema>[0],
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createTypedAmountSchema(centsSchema).nullable());
}
