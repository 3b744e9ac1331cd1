import * as z from 'zod';
import { emptySchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';

export const vipProductIdSchema = z.enum(['vip_monthly', 'vip_yearly']);
export type VipProductId = z.infer<typeof vipProductIdSchema>;

const vipSubscriptionSchema = z.object({
  productId: vipProductIdSchema,
  expiresAt: timestampSchema,
  status: z
    .enum(['renewing', 'cancelled', 'grace_period', 'provisional'])
    .describe('`provisional` is the grant of up to 24 hours while verification is unreachable.'),
});
export type VipSubscription = z.infer<typeof vipSubscriptionSchema>;

const legalLinksSchema = z.object({ termsUrl: z.string(), privacyUrl: z.string() });
export type LegalLinks = z.infer<typeof legalLinksSchema>;

/** The error code for a transaction that the server stored, but that gives no VIP. */
export const SUBSCRIPTION_ENDED_CODE = 'subscription_ended';

export const vipEndpoints = defineEndpoints({
  getVipStatus: {
    method: 'GET',
    path: '/api/vip',
    summary: "Get the paywall's links and the signed-in user's active subscription",
    access: 'public',
    response: z.object({
      legalLinks: legalLinksSchema.nullable().describe('Null when this server does not sell VIP.'),
      subscription: vipSubscriptionSchema.nullable(),
    }),
  },
  submitTransaction: {
    method: 'POST',
    path: '/api/vip/transactions',
    summary: 'Verify and store a purchased or restored StoreKit transaction',
    access: 'user',
    body: z.object({ signedTransaction: z.string().min(1).max(20_000) }),
    response: vipSubscriptionSchema,
  },
  receiveNotification: {
    method: 'POST',
    path: '/api/vip/app-store-notifications',
    summary: 'Receive an App Store Server Notification, version 2',
    access: 'public',
    body: z.object({ signedPayload: z.string().min(1).max(100_000) }),
    response: emptySchema,
  },
});
