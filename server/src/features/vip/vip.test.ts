import { accountEndpoints } from '@lca/contract/accounts';
import { createApiClient } from '@lca/contract/client';
import { vipEndpoints } from '@lca/contract/vip';
import { signUp } from '@lca/dev/api-actions';
import { startEnvironment } from '@lca/dev/environment';
import { connectSocket } from '@lca/dev/socket-client';
import { createPayloadSigner, createRootAuthority } from '@lca/dev/stand-ins/apple/certificates';
import { applyTransition, createSubscription } from '@lca/dev/stand-ins/apple/subscription';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { changeVip, expireVip, grantVip } from '@lca/dev/testing/vip';
import fc from 'fast-check';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { assertVip, isVip, removeVipRecords } from '.';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { url, server, apple } = environment;
const { db } = server;
const { signTransaction, signNotification, outage } = apple.signer;

const submit = (account, signedTransaction) =>
  account.call(vipEndpoints.submitTransaction, { body: { signedTransaction } });
const notify = (signedPayload) =>
  createApiClient({ serverUrl: url }).call(vipEndpoints.receiveNotification, { body: { signedPayload } });
const getSubscription = async (account) => (await account.call(vipEndpoints.getVipStatus)).subscription;
const getHoursLeft = ({ expiresAt }) => Math.round((Date.parse(expiresAt) - Date.now()) / 3_600_000);
const signPurchase = (account, fields) =>
  signTransaction({ ...createSubscription('vip_monthly', account.id).transaction, ...fields });

const removeSignature = (signedData) => new UnsecuredJWT(decodeJwt(signedData)).encode();
async function signWithOtherRoot(signedData) {
  const sign = await createPayloadSigner(await createRootAuthority(), `${url}/dev/apple/ocsp`);
  return sign(decodeJwt(signedData));
}
function alterPayload(signedData) {
  const payload = JSON.stringify({ ...decodeJwt(signedData), productId: 'vip_yearly' });
  return signedData.split('.').with(1, Buffer.from(payload).toString('base64url')).join('.');
}
const INVALID_SIGNATURES = [
  ['is unsigned', removeSignature],
  ['comes from another root', signWithOtherRoot],
  ['was altered after signing', alterPayload],
  ['is not a JWS', () => 'receipt'],
];

describe('a transaction', () => {
  test.each(['Sandbox', 'Production'])('from %s gives VIP until its expiry', async (storeEnvironment) => {
    const account = await signUp(url);
    const expiresDate = Date.now() + 3_600_000;
    await submit(account, await signPurchase(account, { environment: storeEnvironment, expiresDate }));
    expect(await account.call(accountEndpoints.getMe)).toMatchObject({
      vip: true,
      vipExpiresAt: new Date(expiresDate).toISOString(),
    });
  });

  test.each(INVALID_SIGNATURES)('that %s is refused', async (_description, invalidate) => {
    const account = await signUp(url);
    await expect(submit(account, await invalidate(await signPurchase(account)))).rejects.toMatchObject({
      status: 400,
    });
  });

  test.each([
    ['for another app', { bundleId: 'com.example.other' }, 400],
    ['for an unknown product', { productId: 'coins' }, 400],
    ['from the Xcode environment', { environment: 'Xcode' }, 400],
    ['for no account', { appAccountToken: undefined }, 400],
    ['for another account', { appAccountToken: crypto.randomUUID() }, 403],
    ['that has expired', { expiresDate: Date.now() - 60_000 }, 409],
    ['that was revoked', { revocationDate: Date.now() }, 409],
  ])('%s is refused', async (_description, fields, status) => {
    const account = await signUp(url);
    await expect(submit(account, await signPurchase(account, fields))).rejects.toMatchObject({ status });
    expect(await isVip(db, account.id)).toBe(false);
  });

  test('that is submitted again after its refund is refused', async () => {
    const account = await signUp(url);
    const signedTransaction = await apple.store.purchase(account.id, 'vip_monthly', account.id);
    await changeVip(environment, account, 'REFUND');
    await expect(submit(account, signedTransaction)).rejects.toMatchObject({ status: 409 });
  });

  test('signed by the stand-in of another server on the same database is accepted', async ({
    onTestFinished,
  }) => {
    const other = await startEnvironment({
      databaseUrl: server.settings.DATABASE_URL,
      settings: server.settings,
    });
    onTestFinished(other.close);
    expect(await grantVip(other, await signUp(url))).toMatchObject({ status: 'renewing' });
  });
});

describe('a notification', () => {
  test.each([
    [['DID_RENEW'], 'renewing'],
    [['DID_CHANGE_RENEWAL_STATUS'], 'cancelled'],
    [['DID_FAIL_TO_RENEW'], 'grace_period'],
    [['DID_FAIL_TO_RENEW', 'DID_RENEW'], 'renewing'],
    [['DID_FAIL_TO_RENEW', 'GRACE_PERIOD_EXPIRED'], undefined],
    [['EXPIRED'], undefined],
    [['REFUND'], undefined],
    [['REVOKE'], undefined],
    [['REFUND', 'REFUND_REVERSED'], 'cancelled'],
  ])('sequence %j leaves the status %s', async (types, expectedStatus) => {
    const account = await signUp(url);
    await grantVip(environment, account);
    for (const type of types) await changeVip(environment, account, type);
    expect((await getSubscription(account))?.status).toBe(expectedStatus);
    expect(await isVip(db, account.id)).toBe(expectedStatus !== undefined);
  });

  test.each(INVALID_SIGNATURES)('that %s is refused', async (_description, invalidate) => {
    const subscription = createSubscription('vip_monthly', (await signUp(url)).id);
    const signedPayload = await invalidate(await signNotification('SUBSCRIBED', subscription));
    await expect(notify(signedPayload)).rejects.toMatchObject({ status: 400 });
  });

  test.each(['signedTransactionInfo', 'signedRenewalInfo'])(
    'whose %s comes from another root is refused',
    async (field) => {
      const subscription = createSubscription('vip_monthly', (await signUp(url)).id);
      const { data } = decodeJwt(await signNotification('SUBSCRIBED', subscription));
      const overrides = { [field]: await signWithOtherRoot(data[field]) };
      await expect(
        notify(await signNotification('SUBSCRIBED', subscription, overrides)),
      ).rejects.toMatchObject({ status: 400 });
    },
  );

  test.each([
    ['of an unknown type', 'FUTURE_TYPE', { signedTransactionInfo: undefined }],
    ['for an unknown account', 'DID_RENEW', {}],
  ])('%s is acknowledged', async (_description, type, data) => {
    const subscription = createSubscription('vip_monthly', crypto.randomUUID());
    expect(await notify(await signNotification(type, subscription, data))).toEqual({});
  });

  test('that refunds an earlier period leaves the current one', async () => {
    const account = await signUp(url);
    const firstPeriod = createSubscription('vip_monthly', account.id);
    await notify(await signNotification('DID_RENEW', applyTransition(firstPeriod, 'DID_RENEW')));
    await notify(await signNotification('REFUND', applyTransition(firstPeriod, 'REFUND')));
    expect(await isVip(db, account.id)).toBe(true);
  });

  test('of a purchase from a second account moves the subscription to it', async () => {
    const [first, second] = [await signUp(url), await signUp(url)];
    const subscription = createSubscription('vip_monthly', first.id);
    await notify(await signNotification('SUBSCRIBED', subscription));
    const moved = applyTransition(subscription, 'DID_RENEW');
    moved.transaction.appAccountToken = second.id;
    await notify(await signNotification('SUBSCRIBED', moved));
    expect([await isVip(db, first.id), await isVip(db, second.id)]).toEqual([false, true]);
  });

  test("that ends VIP is announced on the user's channel", async () => {
    const account = await signUp(url);
    await grantVip(environment, account);
    const socket = await connectSocket(url, { token: account.token, channel: `user:${account.id}` });
    await expireVip(environment, account);
    expect(await socket.waitForEvent('account_updated')).toMatchObject({ type: 'account_updated' });
    socket.close();
  });
});

test('notifications in any order, repeated or concurrent, end in the state that Apple signed last', async () => {
  const types = [
    'DID_RENEW',
    'DID_FAIL_TO_RENEW',
    'GRACE_PERIOD_EXPIRED',
    'EXPIRED',
    'REFUND',
    'REVOKE',
    'REFUND_REVERSED',
  ];
  const scenarios = fc.array(fc.constantFrom(...types), { minLength: 1, maxLength: 4 }).chain((changes) => {
    const history = ['SUBSCRIBED', ...changes];
    const indexes = [...history.keys(), ...history.keys()];
    const deliveryOrder = fc.shuffledSubarray(indexes, { minLength: indexes.length });
    return fc.tuple(fc.constant(history), deliveryOrder, fc.boolean());
  });

  const property = fc.asyncProperty(scenarios, async ([history, deliveryOrder, isConcurrent]) => {
    const account = await signUp(url);
    let state = createSubscription('vip_monthly', account.id);
    const payloads = [];
    for (const type of history) {
      state = applyTransition(state, type);
      payloads.push(await signNotification(type, state));
    }

    if (isConcurrent) await Promise.all(deliveryOrder.map((index) => notify(payloads[index])));
    else for (const index of deliveryOrder) await notify(payloads[index]);

    const endDate = Math.max(state.transaction.expiresDate, state.renewalInfo.gracePeriodExpiresDate ?? 0);
    const vip = !state.transaction.revocationDate && endDate > Date.now();
    const vipExpiresAt = vip ? new Date(endDate).toISOString() : null;
    expect(await account.call(accountEndpoints.getMe)).toMatchObject({ vip, vipExpiresAt });
  });
  await fc.assert(property, { numRuns: 15 });
});

describe('while verification is unreachable', () => {
  beforeEach(() => {
    outage.isActive = true;
  });
  afterEach(() => {
    outage.isActive = false;
  });

  test('a correctly signed transaction gives VIP for 24 hours', async () => {
    const subscription = await grantVip(environment, await signUp(url));
    expect([subscription.status, getHoursLeft(subscription)]).toEqual(['provisional', 24]);
  });

  test('the grant does not outlast the paid period', async () => {
    const account = await signUp(url);
    const signedTransaction = await signPurchase(account, { expiresDate: Date.now() + 3_600_000 });
    expect(getHoursLeft(await submit(account, signedTransaction))).toBe(1);
  });

  test('restoring does not extend the grant', async () => {
    const account = await signUp(url);
    const subscription = await grantVip(environment, account);
    const [signedTransaction] = await apple.store.restorePurchases(account.id);
    expect(await submit(account, signedTransaction)).toEqual(subscription);
  });

  test.each(INVALID_SIGNATURES)('a transaction that %s gets no grant', async (_description, invalidate) => {
    const account = await signUp(url);
    await expect(submit(account, await invalidate(await signPurchase(account)))).rejects.toMatchObject({
      status: 400,
    });
  });

  test('the grant becomes the full period once the outage ends', async () => {
    const account = await signUp(url);
    await grantVip(environment, account);
    outage.isActive = false;
    await expect.poll(async () => getHoursLeft(await getSubscription(account))).toBe(30 * 24);
  });
});

test('assertVip refuses a user without VIP', async () => {
  await expect(assertVip(db, (await signUp(url)).id)).rejects.toMatchObject({
    status: 403,
    body: { code: 'vip_required' },
  });
});

test('removeVipRecords removes the subscription of one user only', async () => {
  const [removed, kept] = [await signUp(url), await signUp(url)];
  for (const account of [removed, kept]) {
    await grantVip(environment, account);
    await changeVip(environment, account, 'DID_FAIL_TO_RENEW');
  }
  await db.transact((tx) => removeVipRecords(tx, removed.id));
  expect([await getSubscription(removed), await isVip(db, removed.id)]).toEqual([null, false]);
  expect(await getSubscription(kept)).toMatchObject({ status: 'grace_period' });
});
