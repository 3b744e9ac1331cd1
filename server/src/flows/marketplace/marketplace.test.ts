import { randomUUID } from 'node:crypto';
import { listingEndpoints } from '@lca/contract/listings';
import { orderEndpoints } from '@lca/contract/orders';
import { signUp, signUpBuyer } from '@lca/dev/api-actions';
import { bidOnListing, buildAuctionTerms, buyListing, publishListing } from '@lca/dev/listing-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { setAuctionTimeLeft, startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, describe, expect, test } from 'vitest';
import { removeListing } from '../../features/listings';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { url, gateway, server } = environment;
const [seller, buyer, rival] = await Promise.all([1, 2, 3].map(() => signUpBuyer(url)));
const { photos } = await publishListing(seller);
const POLL_OPTIONS = { timeout: 15_000 };

const publish = (overrides = {}) => publishListing(seller, { photos, ...overrides });
const getListing = (account, { id }) => account.call(listingEndpoints.getListing, { params: { id } });
const purchase = (account, { id }, totalCents) =>
  account.call(listingEndpoints.purchaseListing, { params: { id }, body: { id: randomUUID(), totalCents } });
/** Each test that counts payments uses an amount of its own. */
const listPaymentKinds = async (amountCents) =>
  (await gateway.listSuccessfulPayments())
    .filter((payment) => payment.amountCents === amountCents)
    .map((payment) => payment.kind)
    .sort();
const listOrders = async ({ id }) =>
  (await seller.call(orderEndpoints.listOrders, { query: { side: 'sales' } })).items.filter(
    (order) => order.sourceId === id,
  );

async function closeAuction(listing) {
  await setAuctionTimeLeft(environment, listing.id, 0);
  await expect.poll(async () => (await getListing(seller, listing)).status, POLL_OPTIONS).not.toBe('active');
}

describe('Buy Now', () => {
  test('the quoted price, shipping and tax are charged', async () => {
    const californian = await signUpBuyer(url, { address: { region: 'CA' } });
    const listing = await publish({ price: 9500, shippingCents: 500 });
    const { taxRate, ...quote } = await californian.call(listingEndpoints.getQuote, {
      params: { id: listing.id },
    });
    expect(quote.taxCents).toBeGreaterThan(0);
    expect(await purchase(californian, listing, quote.totalCents)).toMatchObject({
      ...quote,
      itemCents: 9500,
      shippingCents: 500,
      status: 'paid',
    });
  });

  test('50 simultaneous buyers give one order, one charge and 49 answers of "sold"', async () => {
    const buyers = await Promise.all(Array.from({ length: 50 }, () => signUpBuyer(url)));
    const listing = await publish({ price: 5001 });
    const results = await Promise.allSettled(buyers.map((account) => purchase(account, listing, 5001)));
    expect(results.map((result) => result.value?.status ?? result.reason.body.code).sort()).toEqual([
      'paid',
      ...Array(49).fill('sold'),
    ]);
    expect(await listOrders(listing)).toHaveLength(1);
    expect(await listPaymentKinds(5001)).toEqual(['charge']);
  });

  test('a repeated request returns the same order and charges once', async () => {
    const listing = await publish({ price: 5002 });
    const id = randomUUID();
    const orders = await Promise.all([buyListing(buyer, listing.id, id), buyListing(buyer, listing.id, id)]);
    orders.push(await buyListing(buyer, listing.id, id));
    expect(orders.map((order) => order.id)).toEqual([id, id, id]);
    expect(await listPaymentKinds(5002)).toEqual(['charge']);
  });

  test("another buyer's request id does not reveal their order", async () => {
    const listing = await publish();
    const order = await buyListing(buyer, listing.id);
    await expect(buyListing(rival, listing.id, order.id)).rejects.toMatchObject({
      body: { code: 'id_in_use' },
    });
  });

  test('a price edited during checkout is not charged', async () => {
    const listing = await publish({ price: 5003 });
    await seller.call(listingEndpoints.updateListing, {
      params: { id: listing.id },
      body: { ...listing, price: 7003 },
    });
    await expect(purchase(buyer, listing, 5003)).rejects.toMatchObject({ body: { code: 'total_changed' } });
    expect([...(await listPaymentKinds(5003)), ...(await listPaymentKinds(7003))]).toEqual([]);
  });

  test('a decline frees the item for the next buyer', async () => {
    const declined = await signUpBuyer(url, { cardNumber: TEST_CARDS.declinesWhenCharged });
    const listing = await publish();
    await expect(buyListing(declined, listing.id)).rejects.toMatchObject({
      body: { code: 'payment_declined' },
    });
    expect(await buyListing(buyer, listing.id)).toMatchObject({ status: 'paid' });
  });

  test.each([
    ['timesOutAfterCharging', 5004],
    ['timesOutWithoutCharging', 5005],
  ])('retries with a card that %s charge once', async (cardName, price) => {
    const account = await signUpBuyer(url, { cardNumber: TEST_CARDS[cardName] });
    const listing = await publish({ price });
    const id = randomUUID();
    await expect
      .poll(() => buyListing(account, listing.id, id), POLL_OPTIONS)
      .toMatchObject({ status: 'paid' });
    expect(await listPaymentKinds(price)).toEqual(['charge']);
  });

  test('sellers cannot buy their own item', async () => {
    await expect(buyListing(seller, (await publish()).id)).rejects.toMatchObject({ status: 403 });
  });

  test('an auction cannot be bought outright', async () => {
    const listing = await publish(buildAuctionTerms(1000));
    await expect(buyListing(buyer, listing.id)).rejects.toMatchObject({ body: { code: 'auction_only' } });
  });

  test('a buyer without a card is sent to the checkout setup', async () => {
    await expect(purchase(await signUp(url), await publish(), 2500)).rejects.toMatchObject({
      body: { code: 'checkout_setup_required' },
    });
  });
});

describe('timed auctions', () => {
  async function publishContestedAuction(leader = buyer) {
    const listing = await publish({ ...buildAuctionTerms(1000), shippingCents: 400 });
    await bidOnListing(leader, listing.id, 1000, 7777);
    await bidOnListing(rival, listing.id, 1500);
    return listing;
  }

  test('the highest maximum is charged one increment over the runner-up at the close', async () => {
    const listing = await publishContestedAuction();
    await closeAuction(listing);
    expect(await listOrders(listing)).toMatchObject([
      { buyerId: buyer.id, itemCents: 1600, totalCents: 2000 },
    ]);
    expect(await getListing(buyer, listing)).toMatchObject({ status: 'sold', myBid: { status: 'won' } });
  });

  test("after a decline, the listing sells at the runner-up's bid", async () => {
    const listing = await publishContestedAuction(
      await signUpBuyer(url, { cardNumber: TEST_CARDS.declinesWhenCharged }),
    );
    await closeAuction(listing);
    expect(await getListing(rival, listing)).toMatchObject({ price: 1500, myBid: { status: 'won' } });
  });

  test('an auction without bids ends unsold', async () => {
    const listing = await publish(buildAuctionTerms(1000));
    await closeAuction(listing);
    expect((await getListing(seller, listing)).status).toBe('ended_unsold');
  });

  test('a late bid does not extend the auction', async () => {
    const listing = await publish(buildAuctionTerms(1000));
    await setAuctionTimeLeft(environment, listing.id, 9);
    const { endsAt, createdAt } = await bidOnListing(buyer, listing.id, 1000);
    expect(Date.parse(endsAt) - Date.parse(createdAt)).toBeLessThanOrEqual(9000);
  });

  test('the history lists bids latest first, without a maximum', async () => {
    const { id } = await publishContestedAuction();
    const { items } = await seller.call(listingEndpoints.listBids, { params: { id }, query: {} });
    expect(items.map(({ id, createdAt, ...bid }) => bid)).toEqual([
      { bidderHandle: buyer.handle, amountCents: 1600, isAutomatic: true, isVoid: false },
      { bidderHandle: rival.handle, amountCents: 1500, isAutomatic: false, isVoid: false },
      { bidderHandle: buyer.handle, amountCents: 1000, isAutomatic: false, isVoid: false },
    ]);
  });

  test('My bids tells each bidder whether they are winning or outbid', async () => {
    const { id } = await publishContestedAuction();
    const getLatest = async (account) =>
      (await account.call(listingEndpoints.listMyBids, { query: {} })).items[0];
    expect(await getLatest(buyer)).toMatchObject({
      id,
      price: 1600,
      myBid: { status: 'winning', maxCents: 7777 },
    });
    expect(await getLatest(rival)).toMatchObject({ id, myBid: { status: 'outbid', maxCents: 1500 } });
  });

  test("the heartbeat carries the listing's committed version", async () => {
    const listing = await publishContestedAuction();
    const socket = await connectSocket(url, { channel: `listing:${listing.id}` });
    await server.scheduler.runSweep('send-listing-heartbeats');
    const { version } = await socket.waitForEvent('heartbeat');
    expect(version).toBeGreaterThan(listing.version);
    expect(version).toBe((await getListing(buyer, listing)).version);
  });

  test('removing a listing voids its bids', async () => {
    const { id } = await publishContestedAuction();
    await server.db.transact((tx) => removeListing(tx, id));
    const bids = await server.db.selectFrom('bids').select('isVoid').where('auctionId', '=', id).execute();
    expect(bids.map((bid) => bid.isVoid)).toEqual([true, true, true]);
  });
});

describe("a suspended seller's listing", async () => {
  const suspended = await signUp(url);
  const fixed = await publishListing(suspended);
  const auction = await publishListing(suspended, buildAuctionTerms(1000));
  await server.db
    .updateTable('users')
    .set({ suspendedAt: new Date() })
    .where('id', '=', suspended.id)
    .execute();

  test('is not listed', async () => {
    expect(
      (await buyer.call(listingEndpoints.listListings, { query: { sellerId: suspended.id } })).items,
    ).toEqual([]);
  });

  test.each([
    ['opened', () => getListing(buyer, fixed)],
    ['bought', () => purchase(buyer, fixed, 2500)],
    ['bid on', () => bidOnListing(buyer, auction.id, 1000)],
  ])('cannot be %s', async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ status: 404 });
  });
});
