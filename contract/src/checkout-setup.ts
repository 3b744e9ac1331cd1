import * as z from 'zod';
import { createTextSchema, emptySchema, idSchema } from './common';
import { defineEndpoints } from './endpoint';
import { findRegionCode, REGION_NAMES } from './regions';

export const addressSchema = z.object({
  name: z.string(),
  line1: z.string(),
  line2: z.string().nullable(),
  city: z.string(),
  region: z.string(),
  postal: z.string(),
  country: z.string(),
});
export type Address = z.infer<typeof addressSchema>;

const addressInputSchema = z
  .object({
    name: createTextSchema(100, "Enter the recipient's name."),
    line1: createTextSchema(120, 'Enter the street address.'),
    line2: z.string().trim().max(120, 'Use at most 120 characters.').nullish(),
    city: createTextSchema(80, 'Enter the city.'),
    region: z.string('Enter the state or region.').trim().max(80, 'Use at most 80 characters.'),
    postal: createTextSchema(16, 'Enter the ZIP or postal code.').toUpperCase(),
    country: z
      .string('Choose a country.')
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'Use a two-letter country code, like US.'),
  })
  .refine(({ country, postal }) => country !== 'US' || /^\d{5}([- ]?\d{4})?$/.test(postal), {
    path: ['postal'],
    error: 'Enter a 5-digit ZIP code.',
  })
  .refine((address) => resolveRegion(address) !== undefined, {
    path: ['region'],
    error: 'Enter a state or province, like NY or Ontario.',
  })
  .transform((address): Address => ({
    ...address,
    line2: address.line2 || null,
    region: resolveRegion(address) ?? '',
  }));

/** Tax rates are keyed by region code, and an unknown region would be taxed at 0%. */
function resolveRegion({ country, region }: { country: string; region: string }): string | undefined {
  const regionNames = REGION_NAMES[country];
  return regionNames ? findRegionCode(regionNames, region) : region;
}

export function formatAddressLines({ name, line1, line2, city, region, postal, country }: Address): string[] {
  return [name, line1, ...(line2 ? [line2] : []), `${city}, ${`${region} ${postal}`.trim()}`, country];
}

const paymentMethodSchema = z.object({
  id: idSchema,
  brand: z.string(),
  last4: z.string(),
  declineReason: z
    .string()
    .nullable()
    .describe('Set after a declined win. A card must be saved again before bidding.'),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const checkoutSetupSchema = z.object({
  address: addressSchema.nullable(),
  paymentMethod: paymentMethodSchema.nullable(),
  cardFormUrl: z.string(),
});
export type CheckoutSetup = z.infer<typeof checkoutSetupSchema>;

export function isCheckoutSetupComplete({ address, paymentMethod }: CheckoutSetup): boolean {
  return address !== null && paymentMethod?.declineReason === null;
}

/** The message that the processor's card form posts to the app, as a JSON string. */
export const cardFormMessageSchema = z.object({ type: z.literal('card_token'), token: z.string() });

export const checkoutSetupEndpoints = defineEndpoints({
  getCheckoutSetup: {
    method: 'GET',
    path: '/api/me/checkout-setup',
    summary: 'Get the saved address and card',
    access: 'user',
    response: checkoutSetupSchema,
  },
  saveAddress: {
    method: 'PUT',
    path: '/api/me/address',
    summary: 'Save the shipping address',
    access: 'user',
    body: addressInputSchema,
    response: addressSchema,
  },
  removeAddress: {
    method: 'DELETE',
    path: '/api/me/address',
    summary: 'Remove the shipping address',
    access: 'user',
    response: emptySchema,
  },
  savePaymentMethod: {
    method: 'PUT',
    path: '/api/me/payment-method',
    summary: "Save a card, from the one-time token of the processor's form",
    access: 'user',
    body: z.object({ token: createTextSchema(500, 'Enter a card.') }),
    response: paymentMethodSchema,
  },
  removePaymentMethod: {
    method: 'DELETE',
    path: '/api/me/payment-method',
    summary: 'Remove the saved card',
    access: 'user',
    response: emptySchema,
  },
});
