import * as z from 'zod';
import { addressSchema } from './checkout-setup';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';
import { orderActionSchema, orderActorSchema, orderStateSchema } from './order-transitions';
import { parcelSchema } from './parcels';
import { priceBreakdownSchema } from './pricing';

export const RATINGS = [1, 2, 3, 4, 5];

export const orderSchema = priceBreakdownSchema.extend({
  id: idSchema,
  buyerId: idSchema,
  buyerHandle: z.string(),
  sellerId: idSchema,
  sellerHandle: z.string(),
  sourceType: z.enum(['listing', 'lot', 'spot', 'prize']),
  sourceId: idSchema,
  showId: idSchema.nullable(),
  parcelId: idSchema,
  title: z.string(),
  photoUrl: z.string().nullable(),
  cardId: z.string().nullable(),
  grade: z.string().nullable(),
  ...orderStateSchema.shape,
  address: addressSchema.nullable(),
  carrier: z.string().nullable(),
  tracking: z.string().nullable(),
  paymentRef: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

const timelineEntrySchema = z.object({
  action: orderActionSchema,
  actor: orderActorSchema,
  createdAt: timestampSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const orderDetailSchema = orderSchema.extend({
  viewer: orderActorSchema.extract(['buyer', 'seller']).describe("The caller's side of the order."),
  parcel: parcelSchema,
  refundStatus: z.enum(['pending', 'succeeded', 'failed']).nullable(),
  timeline: z.array(timelineEntrySchema).describe('What has happened since the payment, oldest first.'),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

/** The short reference that the order screen and the packing slip share. */
export function formatOrderNumber(orderId: string): string {
  return `#${orderId.slice(0, 8).toUpperCase()}`;
}

const orderSideSchema = z.enum(['purchases', 'sales']);
export type OrderSide = z.infer<typeof orderSideSchema>;

/** Published on the `user:{id}` channels of the buyer and the seller. */
export interface OrderEvent {
  type: 'order_changed';
  orderId: string;
}

const ORDER_ACTION_ENDPOINT = {
  method: 'POST',
  access: 'user',
  params: idParamsSchema,
  response: orderDetailSchema,
} as const;

export const orderEndpoints = defineEndpoints({
  listOrders: {
    method: 'GET',
    path: '/api/orders',
    summary: 'List purchases or sales, newest first',
    access: 'user',
    query: pageQuerySchema.extend({ side: orderSideSchema.default('purchases') }),
    response: createPageSchema(orderSchema),
  },
  getOrder: {
    method: 'GET',
    path: '/api/orders/:id',
    summary: 'Get an order with its parcel and timeline',
    access: 'user',
    params: idParamsSchema,
    response: orderDetailSchema,
  },
  confirmReceipt: {
    ...ORDER_ACTION_ENDPOINT,
    path: '/api/orders/:id/confirm-receipt',
    summary: "As the buyer, confirm that the order's parcel arrived",
  },
  rateOrder: {
    ...ORDER_ACTION_ENDPOINT,
    path: '/api/orders/:id/rating',
    summary: 'As the buyer, rate a delivered order',
    body: z.object({ rating: z.literal(RATINGS, 'Choose 1 to 5 stars.') }),
  },
  requestCancellation: {
    ...ORDER_ACTION_ENDPOINT,
    path: '/api/orders/:id/request-cancellation',
    summary: 'As the buyer, ask to cancel an unshipped order',
  },
  acceptCancellation: {
    ...ORDER_ACTION_ENDPOINT,
    path: '/api/orders/:id/accept-cancellation',
    summary: 'As the seller, agree to cancel, which returns the whole charge',
  },
  declineCancellation: {
    ...ORDER_ACTION_ENDPOINT,
    path: '/api/orders/:id/decline-cancellation',
    summary: 'As the seller, decline to cancel',
  },
  refundOrder: {
    ...ORDER_ACTION_ENDPOINT,
    path: '/api/orders/:id/refund',
    summary: 'As the seller, return the whole charge of an unshipped order',
  },
});
