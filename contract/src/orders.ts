import * as z from 'zod';
import { addressSchema } from './checkout-setup';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';
import { priceBreakdownSchema } from './pricing';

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
  status: z.enum(['paid', 'shipped', 'delivered', 'cancelled', 'refunded']),
  address: addressSchema.nullable(),
  carrier: z.string().nullable(),
  tracking: z.string().nullable(),
  paymentRef: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

const orderSideSchema = z.enum(['purchases', 'sales']);
export type OrderSide = z.infer<typeof orderSideSchema>;

/** Published on the `user:{id}` channels of the buyer and the seller. */
export interface OrderEvent {
  type: 'order_changed';
  orderId: string;
}

export const orderEndpoints = defineEndpoints({
  listOrders: {
    method: 'GET',
    path: '/api/orders',
    summary: 'List purchases or sales, newest first',
    access: 'user',
    query: pageQuerySchema.extend({ side: orderSideSchema.default('purchases') }),
    response: createPageSchema(orderSchema),
  },
});
