import { randomUUID } from 'node:crypto';
import type { VipProductId } from '@lca/contract/vip';

const DAY_MS = 86_400_000;
const PERIOD_MS = { vip_monthly: 30 * DAY_MS, vip_yearly: 365 * DAY_MS };
const GRACE_PERIOD_MS = 16 * DAY_MS;

/** A subscription's latest transaction and its renewal info, with Apple's field names. Dates are epoch milliseconds. */
export interface Subscription {
  transaction: {
    transactionId: string;
    originalTransactionId: string;
    productId: VipProductId;
    appAccountToken: string;
    purchaseDate: number;
    expiresDate: number;
    revocationDate?: number;
  };
  renewalInfo: { autoRenewStatus: 0 | 1; gracePeriodExpiresDate?: number };
}

export function createSubscription(productId: VipProductId, appAccountToken: string): Subscription {
  const transactionId = randomUUID();
  const purchaseDate = Date.now();
  return {
    transaction: {
      transactionId,
      originalTransactionId: transactionId,
      productId,
      appAccountToken,
      purchaseDate,
      expiresDate: purchaseDate + PERIOD_MS[productId],
    },
    renewalInfo: { autoRenewStatus: 1 },
  };
}

/** In the past for the database too, whose clock may lag behind this process's. */
function getRecentPastMs(): number {
  return Date.now() - 60_000;
}

function renewSubscription({ transaction }: Subscription): Subscription {
  return {
    transaction: {
      ...transaction,
      transactionId: randomUUID(),
      purchaseDate: Math.max(Date.now(), transaction.purchaseDate + 1),
      expiresDate: Math.max(Date.now(), transaction.expiresDate) + PERIOD_MS[transaction.productId],
      revocationDate: undefined,
    },
    renewalInfo: { autoRenewStatus: 1 },
  };
}

function expireSubscription({ transaction }: Subscription): Subscription {
  return {
    transaction: { ...transaction, expiresDate: getRecentPastMs() },
    renewalInfo: { autoRenewStatus: 0 },
  };
}

function revokeSubscription({ transaction }: Subscription): Subscription {
  return { transaction: { ...transaction, revocationDate: Date.now() }, renewalInfo: { autoRenewStatus: 0 } };
}

/** The state that each type of notification reports. */
const TRANSITIONS = {
  SUBSCRIBED: (subscription) => subscription,
  DID_RENEW: renewSubscription,
  DID_CHANGE_RENEWAL_STATUS: ({ transaction }) => ({ transaction, renewalInfo: { autoRenewStatus: 0 } }),
  DID_FAIL_TO_RENEW: ({ transaction }) => ({
    transaction: { ...transaction, expiresDate: getRecentPastMs() },
    renewalInfo: { autoRenewStatus: 1, gracePeriodExpiresDate: Date.now() + GRACE_PERIOD_MS },
  }),
  GRACE_PERIOD_EXPIRED: ({ transaction }) => ({
    transaction,
    renewalInfo: { autoRenewStatus: 1, gracePeriodExpiresDate: getRecentPastMs() },
  }),
  EXPIRED: expireSubscription,
  REFUND: revokeSubscription,
  REVOKE: revokeSubscription,
  REFUND_REVERSED: ({ transaction, renewalInfo }) => ({
    transaction: { ...transaction, revocationDate: undefined },
    renewalInfo,
  }),
} satisfies Record<string, (subscription: Subscription) => Subscription>;
export type NotificationType = keyof typeof TRANSITIONS;

export function applyTransition(subscription: Subscription, type: NotificationType): Subscription {
  return TRANSITIONS[type](subscription);
}
