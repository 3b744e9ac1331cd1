import { signUp } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test, vi } from 'vitest';
import { NOW } from '../../platform/database/database';
import { endLapsedMemberships } from './memberships';
import { applySubscriptionUpdate, endProvisionalGrant } from './subscriptions';

const { url, server, close } = await startTestEnvironment();
afterAll(close);
const { db } = server;
// The server's own sweep would otherwise end the memberships that these tests let lapse.
await server.scheduler.stop();

async function createMember({ isProvisional = false } = {}) {
  const { id } = await signUp(url);
  const onVipExpired = vi.fn();
  let signedDate = 0;
  function saveTransaction(fields) {
    const transaction = {
      transactionId: id,
      originalTransactionId: id,
      userId: id,
      productId: 'vip_monthly',
      purchasedAt: new Date(),
      expiresAt: new Date(Date.now() + 3_600_000),
      isRevoked: false,
      signedAt: new Date(++signedDate),
      ...fields,
    };
    return db.transact((tx) =>
      applySubscriptionUpdate(tx, { transaction, renewal: null, isProvisional }, onVipExpired),
    );
  }
  const lapseMembership = () =>
    db.updateTable('vipMemberships').set({ expiresAt: NOW }).where('userId', '=', id).execute();
  await saveTransaction();
  return { id, onVipExpired, saveTransaction, lapseMembership };
}

test('concurrent sweeps run onVipExpired once for a lapsed membership', async () => {
  const { id, onVipExpired, lapseMembership } = await createMember();
  await lapseMembership();
  await Promise.all([endLapsedMemberships(db, onVipExpired), endLapsedMemberships(db, onVipExpired)]);
  expect(onVipExpired.mock.calls.map(([, userId]) => userId)).toEqual([id]);
});

test.each([
  ['expiry', { expiresAt: new Date(0) }],
  ['revocation', { isRevoked: true }],
])('a repeated %s runs onVipExpired once', async (_description, fields) => {
  const { onVipExpired, saveTransaction } = await createMember();
  await saveTransaction(fields);
  await saveTransaction(fields);
  expect(onVipExpired).toHaveBeenCalledOnce();
});

test('a renewal in time does not run onVipExpired', async () => {
  const { onVipExpired, saveTransaction } = await createMember();
  await saveTransaction({ transactionId: crypto.randomUUID() });
  expect(onVipExpired).not.toHaveBeenCalled();
});

test('a renewal after a lapse that no sweep saw runs onVipExpired', async () => {
  const { onVipExpired, saveTransaction, lapseMembership } = await createMember();
  await lapseMembership();
  await saveTransaction({ transactionId: crypto.randomUUID() });
  expect(onVipExpired).toHaveBeenCalledOnce();
});

test('ending a provisional grant runs onVipExpired', async () => {
  const { id, onVipExpired } = await createMember({ isProvisional: true });
  await db.transact((tx) => endProvisionalGrant(tx, id, onVipExpired));
  expect(onVipExpired).toHaveBeenCalledOnce();
});
