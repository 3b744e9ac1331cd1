import { vipProductIdSchema } from '@lca/contract/vip';
import {
  deepLinkToSubscriptionsIOS,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { hasErrorCode } from './error-code';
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
      const result = await requestPurchase({
        type: 'subs',
        request: { apple: { sku: productId, appAccountToken: userId } },
      });
      return convertPurchases([result ?? []].flat())[0] ?? 'pending';
    } catch (error) {
      if (hasErrorCode(error, ErrorCode.UserCancelled)) return 'cancelled';
      if (hasErrorCode(error, ErrorCode.DeferredPayment)) return 'pending';
      throw error;
    }
  },
  async restoreTransactions() {
    await ensureConnection();
    await restorePurchases();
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
