import * as z from 'zod';
import { addressSchema } from './checkout-setup';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';
import { orderStateSchema } from './order-transitions';
import { priceBreakdownSchema } from './pricing';
import { carrierSchema, trackingInputSchema } from './tracking';

const MAX_ORDERS_PER_PARCEL = 10_000;

const parcelOrderSchema = z.object({
  id: idSchema,
  title: z.string(),
  grade: z.string().nullable(),
  photoUrl: z.string().nullable(),
  cancellation: orderStateSchema.shape.cancellation,
  breakStatus: orderStateSchema.shape.breakStatus,
  hitTitles: z.array(z.string()).describe('The hits of a break spot, oldest first.'),
  ...priceBreakdownSchema.shape,
});
export type ParcelOrder = z.infer<typeof parcelOrderSchema>;

export const parcelSchema = z.object({
  id: idSchema,
  buyerHandle: z.string(),
  sellerHandle: z.string(),
  showId: idSchema.nullable(),
  showTitle: z.string().nullable(),
  address: addressSchema.nullable().describe('Null until a giveaway winner saves an address.'),
  carrier: z.string().nullable(),
  tracking: z.string().nullable(),
  orders: z.array(parcelOrderSchema).describe('Oldest first, without cancelled and refunded orders.'),
  createdAt: timestampSchema,
});
export type Parcel = z.infer<typeof parcelSchema>;

const parcelCountsSchema = z.object({
  parcelCount: z.int(),
  shows: z.array(
    z.object({ id: idSchema, title: z.string(), scheduledAt: timestampSchema, parcelCount: z.int() }),
  ),
});
export type ParcelCounts = z.infer<typeof parcelCountsSchema>;

export const parcelEndpoints = defineEndpoints({
  listParcelsToShip: {
    method: 'GET',
    path: '/api/parcels',
    summary: 'List the parcels that the seller has yet to ship, newest first',
    access: 'user',
    query: pageQuerySchema.extend({
      showId: idSchema.optional(),
      q: z
        .string()
        .trim()
        .max(100)
        .optional()
        .describe("Part of the buyer's handle or the recipient's name."),
    }),
    response: createPageSchema(parcelSchema),
  },
  countParcelsToShip: {
    method: 'GET',
    path: '/api/parcels/counts',
    summary: 'Count the parcels that the seller has yet to ship, in all and per show',
    access: 'user',
    response: parcelCountsSchema,
  },
  shipParcel: {
    method: 'POST',
    path: '/api/parcels/:id/ship',
    summary: 'Ship every paid order in a parcel under one tracking number',
    access: 'user',
    params: idParamsSchema,
    body: trackingInputSchema.extend({
      orderIds: z
        .array(idSchema)
        .min(1)
        .max(MAX_ORDERS_PER_PARCEL)
        .describe('The orders that the seller packed. The call is refused if the parcel now differs.'),
    }),
    response: parcelSchema,
  },
  correctTracking: {
    method: 'PUT',
    path: '/api/parcels/:id/tracking',
    summary: "Correct a shipped parcel's tracking number or carrier",
    access: 'user',
    params: idParamsSchema,
    body: trackingInputSchema,
    response: parcelSchema,
  },
  suggestCarrier: {
    method: 'GET',
    path: '/api/carrier-suggestion',
    summary: 'Detect the carrier of a tracking number',
    access: 'user',
    query: trackingInputSchema.pick({ tracking: true }),
    response: z.object({ carrier: carrierSchema.nullable() }),
  },
  getPackingSlip: {
    method: 'GET',
    path: '/api/parcels/:id/packing-slip',
    summary: "Get a parcel's printable packing slip",
    access: 'user',
    params: idParamsSchema,
    produces: 'text/html',
    response: z.string(),
  },
  getPackingSlips: {
    method: 'GET',
    path: '/api/packing-slips',
    summary: 'Get printable packing slips for all the parcels that are ready to ship',
    access: 'user',
    query: z.object({ showId: idSchema.optional() }),
    produces: 'text/html',
    response: z.string(),
  },
});
