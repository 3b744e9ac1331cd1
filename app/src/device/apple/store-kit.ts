import { vipProductIdSchema } from '@lca/contract/vip';
import {
  deepLinkToSubscriptionsIOS,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { hasErrorCode } from '../error-code';
import type { Store, StoreTransaction } from './types';

let isConnected = false;

/** The connection stays open for the life of the app. */
async function ensureConnection(): Promise<void> {
  isConnected ||= await initConnection();
}

/** On iOS, `purchaseToken` is the signed transaction. */
function convertPurchases(purchases: Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) =>
    purchase.purchaseToken
      ? {
          signedTransaction: purchase.purchaseToken,
          finish: () => finishTransaction({ purchase, isConsumable: false }),
        }
      : [],
  );
}

/** expo-iap reports the outcome of `requestPurchase` through its listeners, not through the return value. */
function requestSubscription(sku: string, appAccountToken: string): Promise<StoreTransaction> {
  const listeners: { remove: () => void }[] = [];
  return new Promise<StoreTransaction>((resolve, reject) => {
    function handlePurchase(purchase: Purchase): void {
      const [transaction] = convertPurchases([purchase]);
      if (transaction && purchase.productId === sku) resolve(transaction);
    }
    listeners.push(
      // Buying a plan that the Apple ID already has delivers its existing transaction again.
      purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      purchaseErrorListener(reject),
    );
    requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } }).catch(reject);
  }).finally(() => {
    for (const listener of listeners) listener.remove();
  });
}

export const storeKit: Store = {
  async listPlans() {
    await ensureConnection();
    const products = (await fetchProducts({ skus: vipProductIdSchema.options, type: 'subs' })) ?? [];
    return products.map(({ id, displayPrice, price }) => ({
      productId: vipProductIdSchema.parse(id),
      displayPrice,
      price: price ?? null,
    }));
  },
  async purchasePlan(productId, userId) {
    await ensureConnection();
    try {
      return await requestSubscription(productId, userId);
    } catch (error) {
      if (hasErrorCode(error, ErrorCode.UserCancelled)) return 'cancelled';
      if (hasErrorCode(error, ErrorCode.DeferredPayment)) return 'pending';
      throw error;
    }
  },
  async restoreTransactions() {
    await ensureConnection();
    try {
      await restorePurchases();
    } catch (error) {
      // A cancelled Apple ID prompt has no error code of its own. Either way, StoreKit may know a purchase already.
      if ((await getAvailablePurchases()).length === 0) throw error;
    }
    return convertPurchases(await getAvailablePurchases());
  },
  async listUnfinishedTransactions() {
    await ensureConnection();
    return convertPurchases(await getPendingTransactionsIOS());
  },
  subscribeToTransactions(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      for (const transaction of convertPurchases([purchase])) listener(transaction);
    });
    return () => subscription.remove();
  },
  openSubscriptionSettings: deepLinkToSubscriptionsIOS,
};
