import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { bidOnLot, saveCard, signUpBuyer, TAX_FREE_ADDRESS } from '@lca/dev/api-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { countBlockedQueries, startTestEnvironment } from '@lca/dev/testing/test-environment';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);
const buyer = await signUpBuyer(environment.url);

const saveAddress = (fields) =>
  buyer.call(checkoutSetupEndpoints.saveAddress, { body: { ...TAX_FREE_ADDRESS, ...fields } });

test.each([
  ['us', 'California', 'CA'],
  ['US', ' n.y. ', 'NY'],
  ['CA', 'Québec', 'QC'],
  ['DE', 'Bayern', 'Bayern'],
])('in %s the region "%s" is stored as %s', async (country, region, expected) => {
  expect(await saveAddress({ country, region })).toMatchObject({ region: expected });
});

test('an unknown US state is refused rather than taxed at 0%', async () => {
  await expect(saveAddress({ region: 'Calif' })).rejects.toMatchObject({
    body: { fields: { region: 'Enter a state or province, like NY or Ontario.' } },
  });
});

test("a refused card gives the processor's reason and keeps the saved card", async () => {
  await expect(saveCard(buyer, TEST_CARDS.refusedWhenSaved)).rejects.toMatchObject({
    message: 'Your card was declined.',
  });
  expect(await buyer.call(checkoutSetupEndpoints.getCheckoutSetup)).toMatchObject({
    paymentMethod: { last4: '4242' },
  });
});

test.each(['removeAddress', 'removePaymentMethod'])(
  '%s is refused until an outbid bid can no longer win',
  async (name) => {
    const runnerUp = await signUpBuyer(environment.url);
    const { lot } = await openLiveLot(environment);
    await bidOnLot(runnerUp, lot.id, 100);
    await bidOnLot(buyer, lot.id, 200);
    await expect(runnerUp.call(checkoutSetupEndpoints[name])).rejects.toMatchObject({ status: 409 });
    await closeLot(environment, lot);
    await expect(runnerUp.call(checkoutSetupEndpoints[name])).resolves.toEqual({});
  },
);

test.each(['removeAddress', 'removePaymentMethod'])(
  '%s waits for a bid in flight, and is then refused',
  async (name) => {
    const bidder = await signUpBuyer(environment.url);
    const { lot } = await openLiveLot(environment);
    let bid, removal;
    await environment.server.db.transact(async (tx) => {
      // Pauses the bid between its checks and its insert.
      await sql`lock table bids in share mode`.execute(tx);
      bid = bidOnLot(bidder, lot.id, 100);
      await expect.poll(() => countBlockedQueries(environment)).toBe(1);
      removal = bidder.call(checkoutSetupEndpoints[name]).catch((error) => error);
      await expect.poll(() => countBlockedQueries(environment)).toBe(2);
    });
    await bid;
    expect(await removal).toMatchObject({ status: 409, body: { code: 'has_open_bids' } });
  },
);

test('a bid waits for the removal of its card, and is then refused', async () => {
  const bidder = await signUpBuyer(environment.url);
  const { lot } = await openLiveLot(environment);
  let bid, removal;
  await environment.server.db.transact(async (tx) => {
    // Pauses the removal between its check and its delete.
    await sql`lock table payment_methods in share mode`.execute(tx);
    removal = bidder.call(checkoutSetupEndpoints.removePaymentMethod);
    await expect.poll(() => countBlockedQueries(environment)).toBe(1);
    bid = bidOnLot(bidder, lot.id, 100).catch((error) => error);
    await expect.poll(() => countBlockedQueries(environment)).toBe(2);
  });
  await removal;
  expect(await bid).toMatchObject({ status: 409, body: { code: 'checkout_setup_required' } });
});
