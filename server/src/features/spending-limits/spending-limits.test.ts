import { randomUUID } from 'node:crypto';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { orderEndpoints } from '@lca/contract/orders';
import { showBuyingEndpoints } from '@lca/contract/show-buying';
import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, signUpBuyer, TAX_FREE_ADDRESS } from '@lca/dev/api-actions';
import { buyListing, publishListing } from '@lca/dev/listing-actions';
import { getBuyerState, setSpendingLimit } from '@lca/dev/show-buying-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import {
  countBlockedQueries,
  setAuctionTimeLeft,
  startTestEnvironment,
} from '@lca/dev/testing/test-environment';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { addSecondsToNow } from '../../platform/database/database';
import { findSpendingLimitRefusal } from './enforcement';

const environment = await startTestEnvironment();
const { url, gateway, server } = environment;
afterAll(environment.close);
afterEach(() => vi.restoreAllMocks());

const SHIPPING = { firstItemShippingCents: 450, furtherItemShippingCents: 50 };
const TEXAS = { region: 'TX' };
const OVER_LIMIT = { status: 409, body: { code: 'spending_limit' } };
const LEADING = { isLeading: true };

async function joinWithLimit(limitCents, { showInput, address } = {}) {
  const { host, show, lot, room } = await openLiveLot(environment, showInput);
  const buyer = await signUpBuyer(url, { address });
  await setSpendingLimit(buyer, show.id, limitCents);
  const openNextLot = () => host.call(showEndpoints.openNextLot, { params: { id: show.id } });
  return { host, show, lot, room, buyer, openNextLot };
}

async function winLot(buyer, lot, amountCents) {
  await bidOnLot(buyer, lot.id, amountCents);
  await closeLot(environment, lot);
}

/** Delays every charge until the returned function is called or the test ends. */
function holdCharges() {
  const { charge } = gateway;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  vi.spyOn(gateway, 'charge').mockImplementation((request) => released.then(() => charge(request)));
  onTestFinished(() => release());
  return release;
}

async function endBidding(room, lot) {
  await setAuctionTimeLeft(environment, lot.id, 0);
  await expect
    .poll(() => room.events)
    .toContainEqual(expect.objectContaining({ type: 'lot_settling', lotId: lot.id }));
}

/** Asserts that `amountCents` is the highest bid that fits the limit. */
async function expectHighestBid(buyer, lot, amountCents) {
  await expect(bidOnLot(buyer, lot.id, amountCents + 1)).rejects.toMatchObject(OVER_LIMIT);
  expect(await bidOnLot(buyer, lot.id, amountCents)).toMatchObject(LEADING);
}

describe('a limit counts', () => {
  test('shipping and tax, to the cent', async () => {
    const { buyer, lot } = await joinWithLimit(2603, { showInput: SHIPPING, address: TEXAS });
    await expectHighestBid(buyer, lot, 2000);
  });

  test('a bid at its maximum', async () => {
    const { buyer, lot } = await joinWithLimit(5000);
    await expect(bidOnLot(buyer, lot.id, 100, 5250)).rejects.toThrow('$2.50 over your $50 limit');
  });

  test('a raised maximum instead of the earlier one', async () => {
    const { buyer, lot } = await joinWithLimit(5000);
    await bidOnLot(buyer, lot.id, 100, 4000);
    expect(await bidOnLot(buyer, lot.id, 100, 5000)).toMatchObject(LEADING);
    await expect(bidOnLot(buyer, lot.id, 100, 5001)).rejects.toMatchObject(OVER_LIMIT);
  });

  test('a paid win, with further-item shipping for the next', async () => {
    const { buyer, lot, openNextLot } = await joinWithLimit(5000, { showInput: SHIPPING });
    await winLot(buyer, lot, 2000);
    await expectHighestBid(buyer, await openNextLot(), 2500);
  });

  test('a win that is being charged, and one that waits behind it', async () => {
    const { buyer, lot, room, openNextLot } = await joinWithLimit(5000, { showInput: SHIPPING });
    holdCharges();
    await bidOnLot(buyer, lot.id, 2000);
    await endBidding(room, lot);
    const secondLot = await openNextLot();
    await bidOnLot(buyer, secondLot.id, 1000, 2500);
    await endBidding(room, secondLot);
    await expectHighestBid(buyer, await openNextLot(), 1450);
  });

  test('no refunded win', async () => {
    const { host, show, buyer, lot, openNextLot } = await joinWithLimit(5000, { showInput: SHIPPING });
    await winLot(buyer, lot, 2000);
    const [{ id }] = (await getBuyerState(buyer, show.id)).wins;
    await host.call(orderEndpoints.refundOrder, { params: { id } });
    await expectHighestBid(buyer, await openNextLot(), 4550);
  });

  test('nothing from another show or the marketplace', async () => {
    const { host, buyer, lot } = await joinWithLimit(1000);
    await winLot(buyer, (await openLiveLot(environment)).lot, 9000);
    await buyListing(buyer, (await publishListing(host)).id);
    await expectHighestBid(buyer, lot, 1000);
  });

  test('tax at an address that was saved after the limit', async () => {
    const { buyer, lot } = await joinWithLimit(2603, { showInput: SHIPPING });
    await buyer.call(checkoutSetupEndpoints.saveAddress, { body: { ...TAX_FREE_ADDRESS, ...TEXAS } });
    await expectHighestBid(buyer, lot, 2000);
  });
});

test('a win that reaches the limit exactly is charged', async () => {
  const { show, buyer, lot } = await joinWithLimit(2603, { showInput: SHIPPING, address: TEXAS });
  await winLot(buyer, lot, 2000);
  expect(await getBuyerState(buyer, show.id)).toMatchObject({ totalCents: 2603 });
});

test('a winner whose new address takes the cost over the limit is passed over, and told why', async () => {
  const { buyer, lot } = await joinWithLimit(2000);
  const userSocket = await connectSocket(url, { channel: `user:${buyer.id}`, token: buyer.token });
  await bidOnLot(buyer, lot.id, 2000);
  await buyer.call(checkoutSetupEndpoints.saveAddress, { body: { ...TAX_FREE_ADDRESS, ...TEXAS } });
  expect(await closeLot(environment, lot)).toMatchObject({ winnerHandle: null });
  expect((await userSocket.waitForEvent('win_passed_over')).reason).toContain('$1.25 over your $20 limit');
});

test("one buyer's limit does not bind another", async () => {
  const { lot } = await joinWithLimit(100);
  expect(await bidOnLot(await signUpBuyer(url), lot.id, 9000)).toMatchObject(LEADING);
});

describe('a pre-bid', () => {
  test('is refused above the limit', async () => {
    const { show, buyer } = await joinWithLimit(5000);
    await expect(bidOnLot(buyer, show.lots[1].id, 100, 5001)).rejects.toMatchObject(OVER_LIMIT);
  });

  test.each([
    { earlierWinCents: 2000, isApplied: true },
    { earlierWinCents: 2001, isApplied: false },
  ])('is checked again when its lot opens: %o', async ({ earlierWinCents, isApplied }) => {
    const { show, buyer, lot, openNextLot } = await joinWithLimit(5000);
    await bidOnLot(buyer, show.lots[1].id, 100, 3000);
    await winLot(buyer, lot, earlierWinCents);
    expect(await openNextLot()).toMatchObject({ leaderHandle: isApplied ? buyer.handle : null });
  });
});

test.each([
  { laterMaxCents: 2000, isCharged: true },
  { laterMaxCents: 2001, isCharged: false },
])(
  'a runner-up is checked again, counting a lead on the next lot: %o',
  async ({ laterMaxCents, isCharged }) => {
    const { buyer, lot, room, openNextLot } = await joinWithLimit(5000);
    const lowestBidder = await signUpBuyer(url);
    await bidOnLot(lowestBidder, lot.id, 1000);
    await bidOnLot(buyer, lot.id, 3000);
    await bidOnLot(await signUpBuyer(url, { cardNumber: TEST_CARDS.declinesWhenCharged }), lot.id, 4000);
    const releaseCharges = holdCharges();
    await endBidding(room, lot);
    await bidOnLot(buyer, (await openNextLot()).id, 100, laterMaxCents);
    releaseCharges();
    expect(await room.waitForEvent('lot_closed')).toMatchObject({
      winnerHandle: (isCharged ? buyer : lowestBidder).handle,
    });
  },
);

test('a bid waits for a fixed-price charge that has passed the limit, and then counts it', async () => {
  const { host, show, buyer, lot } = await joinWithLimit(5000);
  const sale = {
    id: randomUUID(),
    kind: 'spot',
    status: 'charging',
    sourceType: 'spot',
    sourceId: randomUUID(),
    showId: show.id,
    buyerId: buyer.id,
    sellerId: host.id,
    title: 'Cubs',
    itemCents: 3000,
    firstItemShippingCents: 0,
    furtherItemShippingCents: 0,
    nextAttemptAt: addSecondsToNow(3600),
  };
  let bidOutcome;
  await server.db.transact(async (tx) => {
    expect(await findSpendingLimitRefusal(tx, sale, 3000)).toBeNull();
    bidOutcome = bidOnLot(buyer, lot.id, 3000).catch((error) => error);
    await expect.poll(() => countBlockedQueries(environment)).toBe(1);
    await tx.insertInto('sales').values(sale).execute();
  });
  expect(await bidOutcome).toMatchObject(OVER_LIMIT);
});

describe('changing a limit', () => {
  test('cannot take back a leading bid', async () => {
    const { show, buyer, lot } = await joinWithLimit(5000);
    await bidOnLot(buyer, lot.id, 100, 4000);
    await expect(setSpendingLimit(buyer, show.id, 3999)).rejects.toThrow('already come to $40');
    expect(await getBuyerState(buyer, show.id)).toMatchObject({ limitCents: 5000 });
  });

  test('applies to the next bid', async () => {
    const { show, buyer, lot } = await joinWithLimit(5000);
    await setSpendingLimit(buyer, show.id, 7000);
    await expectHighestBid(buyer, lot, 7000);
  });

  test('to none allows any bid', async () => {
    const { show, buyer, lot } = await joinWithLimit(100);
    await buyer.call(showBuyingEndpoints.removeSpendingLimit, { params: { id: show.id } });
    expect(await bidOnLot(buyer, lot.id, 9000)).toMatchObject(LEADING);
  });

  test('at the same moment as a higher bid accepts exactly one of the two', { repeats: 4 }, async () => {
    const { show, lot } = await openLiveLot(environment);
    const buyer = await signUpBuyer(url);
    const results = await Promise.allSettled([
      setSpendingLimit(buyer, show.id, 1000),
      bidOnLot(buyer, lot.id, 2000),
    ]);
    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('for an unknown show answers 404', async () => {
    await expect(setSpendingLimit(await signUpBuyer(url), randomUUID(), 1000)).rejects.toMatchObject({
      status: 404,
    });
  });
});
