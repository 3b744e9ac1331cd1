import type { AppleCredential } from '@lca/contract/apple-sign-in';
import type { VipProductId } from '@lca/contract/vip';
import type { ComponentType } from 'react';

/** Neither callback runs when the user cancels. */
export interface AppleSignInButtonProps {
  onCredential: (credential: AppleCredential) => void;
  onError: (error: unknown) => void;
}

export interface StorePlan {
  productId: VipProductId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  /** In units of that currency. Used only to compare plans. */
  price: number | null;
}

export interface StoreTransaction {
  signedTransaction: string;
  /** The store delivers a transaction again until it is finished. */
  finish: () => Promise<void>;
}

export interface Store {
  listPlans: () => Promise<StorePlan[]>;
  /** A `pending` purchase awaits approval, and arrives later through `subscribeToTransactions`. */
  purchasePlan: (
    productId: VipProductId,
    userId: string,
  ) => Promise<StoreTransaction | 'cancelled' | 'pending'>;
  restoreTransactions: () => Promise<StoreTransaction[]>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  /** Returns a function that unsubscribes. */
  subscribeToTransactions: (listener: (transaction: StoreTransaction) => void) => () => void;
  openSubscriptionSettings: () => Promise<void>;
}

/** Each ability is null outside iOS. */
export interface Apple {
  SignInButton: ComponentType<AppleSignInButtonProps> | null;
  store: Store | null;
}
