import { vipEndpoints, type VipSubscription } from '@lca/contract/vip';
import type { Account } from '../api-actions';
import type { Environment } from '../environment';
import type { NotificationType } from '../stand-ins/apple/subscription';

// Each account buys with an Apple ID of its own, named by the account's id.

/** Buys the monthly plan from the stand-in store, and submits the transaction as the app does. */
export async function grantVip({ apple }: Environment, account: Account): Promise<VipSubscription> {
  const signedTransaction = await apple.store.purchase(account.id, 'vip_monthly', account.id);
  return account.call(vipEndpoints.submitTransaction, { body: { signedTransaction } });
}

/** Changes the subscription that `grantVip` bought, and resolves once the server has handled the notification. */
export async function changeVip(
  { apple }: Environment,
  account: Account,
  type: NotificationType,
): Promise<void> {
  const [subscription] = await apple.store.listSubscriptions(account.id);
  if (!subscription) throw new Error(`grantVip was not called for account ${account.id}`);
  await apple.store.changeSubscription(subscription.transaction.originalTransactionId, type);
}

export function expireVip(environment: Environment, account: Account): Promise<void> {
  return changeVip(environment, account, 'EXPIRED');
}
