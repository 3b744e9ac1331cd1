import { randomUUID } from 'node:crypto';
import { breakEndpoints } from '@lca/contract/breaks';
import { orderEndpoints } from '@lca/contract/orders';
import { showBuyingEndpoints } from '@lca/contract/show-buying';
import { showResultEndpoints } from '@lca/contract/show-results';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { bidOnLot, signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { buySpot, createBreak } from '@lca/dev/break-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { assignShowRole } from '@lca/dev/testing/moderation';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);
afterEach(() => vi.restoreAllMocks());
const { url, gateway } = environment;
const buyers = await Promise.all(Array.from({ length: 8 }, () => signUpBuyer(url)));
const [buyer, otherBuyer] = buyers;

async function startBreak(input) {
  const host = await signUp(url);
  const show = await startShow(host, { lots: [] });
  const { id, spots } = await createBreak(host, show.id, input);
  const callBreak = (name, body) => host.call(breakEndpoints[name], { params: { id }, body });
  const callShow = (name) => host.call(showEndpoints[name], { params: { id: show.id } });
  const getSpot = async () => (await callBreak('getBoard')).spots[0];
  const queueLot = (startCents = 100) =>
    callBreak('queueSpotLots', { spotIds: [spots[0].id], startCents, durationSec: 120 });
  return {
    host,
    show,
    spotId: spots[0].id,
    otherSpotId: spots[1].id,
    callBreak,
    callShow,
    getSpot,
    queueLot,
  };
}

/** Each test that uses this charges an amount of its own. */
async function listPaymentKinds(amountCents) {
  const payments = await gateway.listSuccessfulPayments();
  return payments.filter((payment) => payment.amountCents === amountCents).map(({ kind }) => kind);
}

function runDuringNextCharge(action) {
  const { charge } = gateway;
  vi.spyOn(gateway, 'charge').mockImplementationOnce((request) => action().then(() => charge(request)));
}

const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ body: { code } });

describe('at a fixed price', () => {
  test("spots bought before the show share a parcel, at the show's shipping prices", async () => {
    const host = await signUp(url);
    const show = await host.call(showEndpoints.createShow, {
      body: {
        title: 'Friday',
        category: 'sports_cards',
        firstItemShippingCents: 450,
        furtherItemShippingCents: 50,
      },
    });
    const { spots } = await createBreak(host, show.id);
    const first = await buySpot(buyer, spots[0].id);
    expect(first).toMatchObject({ sourceType: 'spot', title: 'Cubs · Hobby box', totalCents: 2950 });
    expect(await buySpot(buyer, spots[1].id)).toMatchObject({ parcelId: first.parcelId, totalCents: 2550 });
  });

  test('of simultaneous buyers, one is charged', async () => {
    const { spotId } = await startBreak({ priceCents: 2501 });
    const results = await Promise.allSettled(buyers.map((account) => buySpot(account, spotId)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect(await listPaymentKinds(2501)).toEqual(['charge']);
  });

  test("a purchase waits for the same buyer's earlier charges", async () => {
    const { callBreak } = await startBreak({ teams: ['Cubs', 'Mets', 'Reds', 'Rays'] });
    const { spots } = await callBreak('getBoard');
    const orders = await Promise.all(spots.map((spot) => buySpot(buyer, spot.id)));
    expect(orders.map((order) => order.status)).toEqual(['paid', 'paid', 'paid', 'paid']);
  });

  test("the sold list names a random spot's team after the deal", async () => {
    const { host, show, spotId, otherSpotId, callBreak } = await startBreak({ format: 'random' });
    await buySpot(buyer, spotId);
    await buySpot(otherBuyer, otherSpotId);
    await callBreak('dealTeams');
    const { items } = await host.call(showResultEndpoints.listSales, { params: { id: show.id }, query: {} });
    expect(items.map((sale) => sale.title).sort()).toEqual(['Cubs · Hobby box', 'Mets · Hobby box']);
  });

  test('a repeated request charges once', async () => {
    const { spotId } = await startBreak({ priceCents: 2502 });
    const input = {
      params: { id: spotId },
      body: { id: randomUUID(), totalCents: 2502, randomValue: randomUUID() },
    };
    await Promise.all([
      buyer.call(breakEndpoints.purchaseSpot, input),
      buyer.call(breakEndpoints.purchaseSpot, input),
    ]);
    expect(await listPaymentKinds(2502)).toEqual(['charge']);
  });

  test('a purchase at an outdated price is refused', async () => {
    const { host, spotId } = await startBreak();
    const params = { id: spotId };
    await host.call(breakEndpoints.setSpotPrice, { params, body: { priceCents: 4000 } });
    const body = { id: randomUUID(), totalCents: 2500, randomValue: randomUUID() };
    await expectRefusal(buyer.call(breakEndpoints.purchaseSpot, { params, body }), 'total_changed');
  });

  test('a decline frees the spot', async () => {
    const { spotId, getSpot } = await startBreak();
    const declinedBuyer = await signUpBuyer(url, { cardNumber: TEST_CARDS.declinesWhenCharged });
    await expectRefusal(buySpot(declinedBuyer, spotId), 'payment_declined');
    expect((await getSpot()).status).toBe('available');
  });

  test('a refunded spot is for sale again', async () => {
    const { host, spotId, getSpot } = await startBreak();
    const { id } = await buySpot(buyer, spotId);
    await host.call(orderEndpoints.refundOrder, { params: { id } });
    await buySpot(otherBuyer, spotId);
    expect((await getSpot()).ownerHandle).toBe(otherBuyer.handle);
  });

  test('the host cannot buy', async () => {
    const { host, spotId } = await startBreak();
    const body = { id: randomUUID(), totalCents: 2500, randomValue: randomUUID() };
    await expectRefusal(host.call(breakEndpoints.purchaseSpot, { params: { id: spotId }, body }), 'own_item');
  });

  test('a blocked user cannot buy', async () => {
    const { host, spotId } = await startBreak();
    await host.call(socialEndpoints.blockUser, { params: { id: buyer.id } });
    await expectRefusal(buySpot(buyer, spotId), 'blocked');
  });

  test('a viewer who was removed from the show cannot buy', async () => {
    const { host, show, spotId } = await startBreak();
    await assignShowRole(host, show.id, buyer, 'removed');
    await expect(buySpot(buyer, spotId)).rejects.toMatchObject({ status: 403 });
  });

  test("the buyer's spending limit applies", async () => {
    const { show, spotId, otherSpotId } = await startBreak();
    await buyer.call(showBuyingEndpoints.setSpendingLimit, {
      params: { id: show.id },
      body: { limitCents: 4999 },
    });
    await buySpot(buyer, spotId);
    await expectRefusal(buySpot(buyer, otherSpotId), 'not_allowed');
  });
});

describe('as a lot', () => {
  test('the winner holds the spot', async () => {
    const { callShow, getSpot, queueLot } = await startBreak();
    await queueLot();
    const lot = await callShow('openNextLot');
    await bidOnLot(buyer, lot.id, 100);
    await closeLot(environment, lot);
    expect(await getSpot()).toMatchObject({ status: 'sold', ownerHandle: buyer.handle });
  });

  test.each([
    {
      runNext: true,
      expectedTitles: ['Card #1', 'Cubs · Box', 'Mets · Box', 'Reds · Box', 'Card #2', 'Card #3'],
    },
    {
      runNext: false,
      expectedTitles: ['Card #1', 'Card #2', 'Card #3', 'Cubs · Box', 'Mets · Box', 'Reds · Box'],
    },
  ])('runNext: $runNext decides where spots join the queue', async ({ runNext, expectedTitles }) => {
    const { host, show } = await openLiveLot(environment);
    const { id, spots } = await createBreak(host, show.id, { title: 'Box', teams: ['Cubs', 'Mets', 'Reds'] });
    const body = { spotIds: spots.map((spot) => spot.id), startCents: 100, durationSec: 30, runNext };
    await host.call(breakEndpoints.queueSpotLots, { params: { id }, body });
    const { lots } = await host.call(showEndpoints.getShow, { params: { id: show.id } });
    expect(lots.map((lot) => lot.title)).toEqual(expectedTitles);
  });

  test('a spot in auction cannot be bought at its fixed price', async () => {
    const { spotId, queueLot } = await startBreak();
    await queueLot();
    await expectRefusal(buySpot(buyer, spotId), 'auction_only');
  });

  test('a spot that is being paid for cannot become a lot', async () => {
    const { spotId, queueLot } = await startBreak();
    let refusal;
    runDuringNextCharge(() => queueLot().catch((error) => (refusal = error)));
    await buySpot(buyer, spotId);
    expect(refusal.body.code).toBe('spot_taken');
  });

  test('an unsold lot frees the spot', async () => {
    const { callShow, getSpot, queueLot } = await startBreak();
    await queueLot();
    await closeLot(environment, await callShow('openNextLot'));
    expect((await getSpot()).status).toBe('available');
  });

  test("the show's end frees a queued spot", async () => {
    const { callShow, getSpot, queueLot } = await startBreak();
    await queueLot();
    await callShow('endShow');
    expect((await getSpot()).status).toBe('available');
  });

  test('a break cannot be opened while a spot has a pre-bid', async () => {
    const { callBreak, getSpot, queueLot } = await startBreak();
    await queueLot();
    await bidOnLot(buyer, (await getSpot()).lotId, 100, 500);
    await expectRefusal(callBreak('openBreak'), 'spot_in_auction');
  });
});

describe('calling off', () => {
  test('refunds every buyer', async () => {
    const { spotId, otherSpotId, callBreak } = await startBreak({ priceCents: 2503 });
    await buySpot(buyer, spotId);
    await buySpot(otherBuyer, otherSpotId);
    await callBreak('callOffBreak');
    await expect.poll(() => listPaymentKinds(2503)).toEqual(['charge', 'charge', 'refund', 'refund']);
  });

  test('refunds a fixed-price charge that is in flight', async () => {
    const { spotId, callBreak } = await startBreak({ priceCents: 2504 });
    runDuringNextCharge(() => callBreak('callOffBreak'));
    await expectRefusal(buySpot(buyer, spotId), 'item_unavailable');
    await expect.poll(() => listPaymentKinds(2504)).toEqual(['charge', 'refund']);
  });

  test("refunds a winner's charge that is in flight", async () => {
    const { callBreak, callShow, queueLot } = await startBreak();
    await queueLot(2505);
    const lot = await callShow('openNextLot');
    await bidOnLot(buyer, lot.id, 2505);
    runDuringNextCharge(() => callBreak('callOffBreak'));
    await closeLot(environment, lot);
    await expect.poll(() => listPaymentKinds(2505)).toEqual(['charge', 'refund']);
  });

  test('removes a queued lot, even one with pre-bids', async () => {
    const { callBreak, callShow, getSpot, queueLot } = await startBreak();
    await queueLot();
    const { lotId } = await getSpot();
    for (const bidder of [buyer, otherBuyer]) await bidOnLot(bidder, lotId, 100, 500);
    await callBreak('callOffBreak');
    expect((await callShow('getShow')).lots).toEqual([]);
  });
});
