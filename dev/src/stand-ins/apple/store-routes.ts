import { vipProductIdSchema } from '@lca/contract/vip';
import escapeHtml from 'escape-html';
import * as z from 'zod';
import type { StandInContext } from '../context';
import { renderPage } from '../page';
import { APPLE_PATH } from './constants';
import { isSubscriptionActive, type StandInStore } from './store';
import type { StoreSigner } from './store-signer';
import type { Subscription } from './subscription';

export const LEGAL_PATH = `${APPLE_PATH}/legal`;

const actionSchema = z.enum([
  'DID_RENEW',
  'DID_CHANGE_RENEWAL_STATUS',
  'DID_FAIL_TO_RENEW',
  'EXPIRED',
  'REFUND',
]);
const ACTION_LABELS: Record<z.infer<typeof actionSchema>, string> = {
  DID_RENEW: 'Renew',
  DID_CHANGE_RENEWAL_STATUS: 'Cancel',
  DID_FAIL_TO_RENEW: 'Fail billing',
  EXPIRED: 'Expire',
  REFUND: 'Refund',
};
const INVALID_INPUT = { code: 'invalid_input', message: 'Check appleId, productId and appAccountToken.' };
const restoreSchema = z.object({ appleId: z.string().max(254) });
const purchaseSchema = restoreSchema.extend({ productId: vipProductIdSchema, appAccountToken: z.guid() });

function describeStatus(subscription: Subscription): string {
  const { transaction, renewalInfo } = subscription;
  if (transaction.revocationDate) return 'Refunded';
  if (!isSubscriptionActive(subscription)) return 'Expired';
  if (renewalInfo.gracePeriodExpiresDate) return 'In the billing grace period';
  return `${renewalInfo.autoRenewStatus ? 'Renews' : 'Ends'} ${new Date(transaction.expiresDate).toDateString()}`;
}

function renderSubscription(subscription: Subscription, handle = 'Unknown account'): string {
  const { productId, originalTransactionId } = subscription.transaction;
  const buttons = Object.entries(ACTION_LABELS).map(
    ([type, label]) => `<button name="type" value="${type}">${label}</button>`,
  );
  return `<article><h2>${escapeHtml(handle)}</h2><p>${productId} · ${describeStatus(subscription)}</p>
<form method="post" action="${APPLE_PATH}/subscriptions/${originalTransactionId}">${buttons.join(' ')}</form></article>`;
}

function renderOutageForm(isActive: boolean): string {
  return `<article><h2>Verification is ${isActive ? 'unreachable' : 'reachable'}</h2>
<p>During an outage, a purchase gives VIP for up to 24 hours.</p>
<form method="post" action="${APPLE_PATH}/outage"><button>${isActive ? 'End' : 'Start'} outage</button></form></article>`;
}

export function registerStoreRoutes(
  { http, pool }: StandInContext,
  store: StandInStore,
  { outage }: StoreSigner,
): void {
  http.post(`${APPLE_PATH}/purchase`, async (request, reply) => {
    const body = purchaseSchema.safeParse(request.body).data;
    if (!body) return reply.status(400).send(INVALID_INPUT);
    return { signedTransaction: await store.purchase(body.appleId, body.productId, body.appAccountToken) };
  });
  http.post(`${APPLE_PATH}/restore`, async (request, reply) => {
    const body = restoreSchema.safeParse(request.body).data;
    if (!body) return reply.status(400).send(INVALID_INPUT);
    return store.restorePurchases(body.appleId);
  });

  http.get(APPLE_PATH, async (_request, reply) => {
    const subscriptions = await store.listSubscriptions();
    const { rows: users } = await pool.query<{ id: string; handle: string }>(
      'select id, handle from users where id = any($1)',
      [subscriptions.map(({ transaction }) => transaction.appAccountToken)],
    );
    const handlesById = new Map(users.map(({ id, handle }) => [id, handle]));
    const articles = subscriptions.map((subscription) =>
      renderSubscription(subscription, handlesById.get(subscription.transaction.appAccountToken)),
    );
    const list =
      articles.join('') || '<article><p>No subscriptions yet. Subscribe to VIP in the app.</p></article>';
    const html = `<h1>Stand-in App Store</h1>${list}${renderOutageForm(outage.isActive)}`;
    return reply.type('text/html').send(renderPage('Stand-in App Store', html));
  });
  http.post<{ Params: { id: string }; Body: URLSearchParams }>(
    `${APPLE_PATH}/subscriptions/:id`,
    async ({ params, body }, reply) => {
      await store.changeSubscription(params.id, actionSchema.parse(body.get('type')));
      return reply.redirect(APPLE_PATH, 303);
    },
  );
  http.post(`${APPLE_PATH}/outage`, (_request, reply) => {
    outage.isActive = !outage.isActive;
    return reply.redirect(APPLE_PATH, 303);
  });
  http.get(LEGAL_PATH, (_request, reply) => {
    const html = '<article><p>In production, these links open TERMS_URL and PRIVACY_URL.</p></article>';
    return reply.type('text/html').send(renderPage('Terms and privacy', html));
  });
}
