import { createApiClient } from '@lca/contract/client';
import { vipEndpoints, type VipProductId } from '@lca/contract/vip';
import type { StandInContext } from '../context';
import { createStandInTables } from '../storage';
import type { StoreSigner } from './store-signer';
import {
  applyTransition,
  createSubscription,
  type NotificationType,
  type Subscription,
} from './subscription';

export interface StandInStore {
  /** Returns the signed transaction. It sends no notification, so that the app's own submission is exercised. */
  purchase: (appleId: string, productId: VipProductId, appAccountToken: string) => Promise<string>;
  /** Returns the signed transactions of the Apple ID's active subscriptions. */
  restorePurchases: (appleId: string) => Promise<string[]>;
  /** Newest first. */
  listSubscriptions: (appleId?: string) => Promise<Subscription[]>;
  /** Resolves once the server has accepted the notification of the change. */
  changeSubscription: (originalTransactionId: string, type: NotificationType) => Promise<void>;
}

export function isSubscriptionActive({ transaction, renewalInfo }: Subscription): boolean {
  const endDate = Math.max(transaction.expiresDate, renewalInfo.gracePeriodExpiresDate ?? 0);
  return transaction.revocationDate === undefined && endDate > Date.now();
}

export async function createStandInStore(
  { pool, publicUrl }: StandInContext,
  signer: StoreSigner,
): Promise<StandInStore> {
  await createStandInTables(
    pool,
    `create table if not exists dev.apple_subscriptions (
       id text primary key, apple_id text not null, state jsonb not null, created_at timestamptz not null default now())`,
  );

  async function listSubscriptions(appleId?: string): Promise<Subscription[]> {
    const { rows } = await pool.query<{ state: Subscription }>(
      'select state from dev.apple_subscriptions where $1::text is null or apple_id = $1 order by created_at desc',
      [appleId],
    );
    return rows.map((row) => row.state);
  }

  return {
    listSubscriptions,
    async purchase(appleId, productId, appAccountToken) {
      const subscription = createSubscription(productId, appAccountToken);
      const values = [subscription.transaction.originalTransactionId, appleId, subscription];
      await pool.query('insert into dev.apple_subscriptions values ($1, $2, $3)', values);
      return signer.signTransaction(subscription.transaction);
    },
    async restorePurchases(appleId) {
      const subscriptions = (await listSubscriptions(appleId)).filter(isSubscriptionActive);
      return Promise.all(subscriptions.map(({ transaction }) => signer.signTransaction(transaction)));
    },
    async changeSubscription(id, type) {
      const { rows } = await pool.query<{ state: Subscription }>(
        'select state from dev.apple_subscriptions where id = $1',
        [id],
      );
      if (!rows[0]) throw new Error(`No subscription has originalTransactionId ${id}`);
      const subscription = applyTransition(rows[0].state, type);
      await pool.query('update dev.apple_subscriptions set state = $2 where id = $1', [id, subscription]);
      await createApiClient({ serverUrl: publicUrl }).call(vipEndpoints.receiveNotification, {
        body: { signedPayload: await signer.signNotification(type, subscription) },
      });
    },
  };
}
