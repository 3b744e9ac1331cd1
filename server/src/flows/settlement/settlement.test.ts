import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { orderEndpoints } from '@lca/contract/orders';
import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, saveCard, signUpBuyer, TAX_FREE_ADDRESS } from '@lca/dev/api-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { setAuctionTimeLeft, startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { lockAuction, markAuctionUnsold } from '../../features/auctions';

const environment = await startTestEnvironment();
const { url, gateway, server } = environment;
afterAll(environment.close);
afterEach(() => vi.restoreAllMocks());

const SHIPPING = { firstItemShippingCents: 450, furtherItemShippingCents: 50 };
const listOrders = async (account, side = 'purchases') =>
  (await account.call(orderEndpoints.listOrders, { query: { side } })).items;
const signUpDecliner = () => signUpBuyer(url, { cardNumber: TEST_CARDS.declinesWhenCharged });
const listPaymentKinds = async (amountCents) =>
  (await gateway.listSuccessfulPayments())
    .filter((payment) => payment.amountCents === amountCents)
    .map((payment) => payment.kind);

/** Each bid is `[bidder, amountCents, maxCents]`. */
async function openLotWithBids(bids, showInput) {
  const liveLot = await openLiveLot(environment, showInput);
  for (const [bidder, ...amounts] of bids) await bidOnLot(bidder, liveLot.lot.id, ...amounts);
  return liveLot;
}

/** Delays the next charge until the returned function is called. */
function holdNextCharge() {
  const { charge } = gateway;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  vi.spyOn(gateway, 'charge').mockImplementationOnce((request) => released.then(() => charge(request)));
  return release;
}

describe('a win', () => {
  test('becomes one paid order with shipping and tax, seen by both sides', async () => {
    const buyer = await signUpBuyer(url, { address: { region: 'texas' } });
    const { host, lot } = await openLotWithBids([[buyer, 2000]], SHIPPING);
    await closeLot(environment, lot);
    const purchases = await listOrders(buyer);
    expect(purchases).toMatchObject([
      {
        status: 'paid',
        sourceId: lot.id,
        itemCents: 2000,
        shippingCents: 450,
        taxCents: 153,
        totalCents: 2603,
      },
    ]);
    expect(await listOrders(host, 'sales')).toEqual(purchases);
    expect(await listPaymentKinds(2603)).toEqual(['charge']);
  });

  test('is announced only after the charge has succeeded', async () => {
    const buyer = await signUpBuyer(url);
    const { lot, room } = await openLotWithBids([[buyer, 100]]);
    const releaseCharge = holdNextCharge();
    await setAuctionTimeLeft(environment, lot.id, 0);
    await room.waitForEvent('lot_settling');
    expect(room.events.map((event) => event.type)).not.toContain('lot_closed');
    releaseCharge();
    expect(await room.waitForEvent('lot_closed')).toMatchObject({ winnerHandle: buyer.handle });
  });

  test('keeps the address that the buyer had at the sale', async () => {
    const buyer = await signUpBuyer(url);
    await closeLot(environment, (await openLotWithBids([[buyer, 100]])).lot);
    await buyer.call(checkoutSetupEndpoints.saveAddress, { body: { ...TAX_FREE_ADDRESS, city: 'Salem' } });
    expect(await listOrders(buyer)).toMatchObject([{ address: { city: 'Portland' } }]);
  });

  test('that closes during an earlier charge pays further-item shipping in the same parcel', async () => {
    const buyer = await signUpBuyer(url);
    const { host, show, lot, room } = await openLotWithBids([[buyer, 100]], SHIPPING);
    const releaseCharge = holdNextCharge();
    await setAuctionTimeLeft(environment, lot.id, 0);
    await room.waitForEvent('lot_settling');
    const secondLot = await host.call(showEndpoints.openNextLot, { params: { id: show.id } });
    await bidOnLot(buyer, secondLot.id, 100);
    await setAuctionTimeLeft(environment, secondLot.id, 0);
    await expect.poll(() => room.events.filter((event) => event.type === 'lot_settling')).toHaveLength(2);
    releaseCharge();

    await expect.poll(() => listOrders(buyer)).toMatchObject([{ shippingCents: 50 }, { shippingCents: 450 }]);
    expect(new Set((await listOrders(buyer)).map((order) => order.parcelId)).size).toBe(1);
  });

  test('that is voided during its charge is refunded and gives no order', async () => {
    const buyer = await signUpBuyer(url);
    const { lot } = await openLotWithBids([[buyer, 4321]]);
    const releaseCharge = holdNextCharge();
    await setAuctionTimeLeft(environment, lot.id, 0);
    await expect.poll(() => gateway.charge).toHaveBeenCalled();
    await server.db.transact(async (tx) => markAuctionUnsold(tx, await lockAuction(tx, lot.id)));
    releaseCharge();
    await expect.poll(() => listPaymentKinds(4321)).toEqual(['charge', 'refund']);
    expect(await listOrders(buyer)).toEqual([]);
  });
});

test('a lot without bids ends unsold', async () => {
  const { lot } = await openLotWithBids([]);
  expect(await closeLot(environment, lot)).toMatchObject({
    winnerHandle: null,
    auction: { status: 'unsold' },
  });
});

describe('after a decline', () => {
  test('the next bidder who can pay is charged their own highest bid', async () => {
    const payer = await signUpBuyer(url);
    const [first, second] = [await signUpDecliner(), await signUpDecliner()];
    const { lot } = await openLotWithBids([
      [payer, 300],
      [first, 400],
      [payer, 700],
      [second, 900],
      [first, 1500],
    ]);
    expect(await closeLot(environment, lot)).toMatchObject({ winnerHandle: payer.handle });
    expect(await listOrders(payer)).toMatchObject([{ itemCents: 700 }]);
  });

  test("the declined bidder has not run up the runner-up's maximum", async () => {
    const payer = await signUpBuyer(url);
    await closeLot(
      environment,
      (
        await openLotWithBids([
          [payer, 100, 5000],
          [await signUpDecliner(), 200, 9000],
        ])
      ).lot,
    );
    expect(await listOrders(payer)).toMatchObject([{ itemCents: 100 }]);
  });

  test("the bidder is told the processor's reason", async () => {
    const decliner = await signUpDecliner();
    const socket = await connectSocket(url, { token: decliner.token, channel: `user:${decliner.id}` });
    await closeLot(environment, (await openLotWithBids([[decliner, 100]])).lot);
    expect(await socket.waitForEvent('payment_declined')).toMatchObject({
      reason: 'Your card has insufficient funds.',
    });
  });

  test('the bidder must save a card again before bidding', async () => {
    const decliner = await signUpDecliner();
    await closeLot(environment, (await openLotWithBids([[decliner, 100]])).lot);
    const { lot } = await openLotWithBids([]);
    await expect(bidOnLot(decliner, lot.id, 100)).rejects.toMatchObject({
      body: { code: 'checkout_setup_required' },
    });
    await saveCard(decliner, TEST_CARDS.pays);
    await expect(bidOnLot(decliner, lot.id, 100)).resolves.toMatchObject({ isLeading: true });
  });

  test('no runner-up is charged later than 10 minutes after the close', async () => {
    const { lot, room } = await openLotWithBids([
      [await signUpBuyer(url), 100],
      [await signUpDecliner(), 200],
    ]);
    await setAuctionTimeLeft(environment, lot.id, -601);
    expect(await room.waitForEvent('lot_closed')).toMatchObject({ winnerHandle: null });
  });
});

describe('after a timeout', () => {
  test.each([
    { cardName: 'timesOutAfterCharging', amountCents: 1111, expectedSendCount: 1 },
    { cardName: 'timesOutWithoutCharging', amountCents: 2222, expectedSendCount: 2 },
  ])('the card $cardName wins with one charge', async ({ cardName, amountCents, expectedSendCount }) => {
    const buyer = await signUpBuyer(url, { cardNumber: TEST_CARDS[cardName] });
    const { lot } = await openLotWithBids([
      [await signUpBuyer(url), 100],
      [buyer, amountCents],
    ]);
    const charge = vi.spyOn(gateway, 'charge');
    expect(await closeLot(environment, lot)).toMatchObject({ winnerHandle: buyer.handle });
    expect(charge).toHaveBeenCalledTimes(expectedSendCount);
    expect(await listPaymentKinds(amountCents)).toEqual(['charge']);
  });

  test('a charge older than 20 hours is looked up but not sent again', async () => {
    const buyer = await signUpBuyer(url);
    const { lot } = await openLotWithBids([[buyer, 100]]);
    const lookup = vi.spyOn(gateway, 'lookup');
    const charge = vi.spyOn(gateway, 'charge').mockImplementation(async ({ key }) => {
      await server.db
        .updateTable('paymentAttempts')
        .set({ createdAt: new Date(Date.now() - 21 * 3_600_000) })
        .where('id', '=', key)
        .execute();
      throw new Error('Gateway timeout');
    });
    await setAuctionTimeLeft(environment, lot.id, 0);
    const postponedSale = server.db
      .selectFrom('sales')
      .select('status')
      .where('sourceId', '=', lot.id)
      .where('nextAttemptAt', '>', new Date(Date.now() + 300_000));
    await expect.poll(() => postponedSale.execute()).toEqual([{ status: 'charging' }]);
    expect(lookup).toHaveBeenCalled();
    expect(charge).toHaveBeenCalledTimes(1);
  });
});
