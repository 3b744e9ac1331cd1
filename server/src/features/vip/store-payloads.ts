import { idSchema } from '@lca/contract/common';
import { vipProductIdSchema } from '@lca/contract/vip';
import * as z from 'zod';

const AUTO_RENEW_ON = 1;
const epochMsSchema = z.number().transform((epochMs) => new Date(epochMs));

/** Apple's verifier accepts any product of the app. This accepts only a VIP plan that is tied to an account. */
export const storeTransactionSchema = z
  .object({
    transactionId: z.string(),
    originalTransactionId: z.string(),
    productId: vipProductIdSchema,
    appAccountToken: idSchema,
    purchaseDate: epochMsSchema,
    expiresDate: epochMsSchema,
    revocationDate: epochMsSchema.optional(),
    signedDate: epochMsSchema,
  })
  .transform((payload) => ({
    transactionId: payload.transactionId,
    originalTransactionId: payload.originalTransactionId,
    productId: payload.productId,
    userId: payload.appAccountToken,
    purchasedAt: payload.purchaseDate,
    expiresAt: payload.expiresDate,
    isRevoked: payload.revocationDate !== undefined,
    signedAt: payload.signedDate,
  }));
export type StoreTransaction = z.output<typeof storeTransactionSchema>;

export const storeRenewalSchema = z
  .object({
    originalTransactionId: z.string(),
    autoRenewStatus: z.number(),
    gracePeriodExpiresDate: epochMsSchema.optional(),
    signedDate: epochMsSchema,
  })
  .transform((payload) => ({
    originalTransactionId: payload.originalTransactionId,
    willRenew: payload.autoRenewStatus === AUTO_RENEW_ON,
    gracePeriodEndsAt: payload.gracePeriodExpiresDate ?? null,
    signedAt: payload.signedDate,
  }));
export type StoreRenewal = z.output<typeof storeRenewalSchema>;
