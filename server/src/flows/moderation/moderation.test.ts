import { randomUUID } from 'node:crypto';
import { listingEndpoints } from '@lca/contract/listings';
import { moderationEndpoints } from '@lca/contract/moderation';
import { formatOrderNumber } from '@lca/contract/orders';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { bidOnLot, signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { bidOnListing, buildAuctionTerms, buyListing, publishListing } from '@lca/dev/listing-actions';
import { openLiveLot } from '@lca/dev/testing/live-lot';
import { sendChatMessage, signUpModerator } from '@lca/dev/testing/moderation';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, describe, expect, test } from 'vitest';
import { hasChargeableBid } from '../../features/auctions';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { url, server, gateway } = environment;
const moderator = await signUpModerator(environment);
const seller = await signUp(url);
const buyer = await signUpBuyer(url);

const applyAction = (action, targetId, reason = 'Against the rules') =>
  moderator.call(moderationEndpoints.applyAction, { body: { action, targetId, reason } });
const listItems = async (endpoint, query = {}) => (await moderator.call(endpoint, { query })).items;
const sendReport = (targetType, targetId, details) =>
  buyer.call(moderationEndpoints.createReport, { body: { targetType, targetId, reason: 'scam', details } });
const listReportsOn = async ({ id }) =>
  (await listItems(moderationEndpoints.listReports)).filter(({ target }) => target.id === id);
const searchIds = async (type, q) =>
  (await listItems(moderationEndpoints.searchTargets, { type, q })).map(({ id }) => id);

test.each(Object.values(moderationEndpoints).filter(({ path }) => path.startsWith('/api/moderation')))(
  '$path refuses an ordinary user',
  async (endpoint) => {
    await expect(buyer.call(endpoint, {})).rejects.toMatchObject({ status: 403 });
  },
);

describe('reports', () => {
  test.each([
    ['listing', () => publishListing(seller)],
    ['show', () => startShow(seller)],
    [
      'message',
      async () => sendChatMessage(seller, (await startShow(await signUp(url))).id, 'pay me outside the app'),
    ],
    ['user', () => seller],
  ])('a reported %s reaches the moderators with its owner', async (type, createTarget) => {
    const target = await createTarget();
    await sendReport(type, target.id);
    expect(await listReportsOn(target)).toMatchObject([
      { reporterHandle: buyer.handle, target: { type, handle: seller.handle } },
    ]);
  });

  test('a repeated report replaces the first', async () => {
    const listing = await publishListing(seller);
    await sendReport('listing', listing.id, 'first');
    await sendReport('listing', listing.id, 'second');
    expect(await listReportsOn(listing)).toMatchObject([{ details: 'second' }]);
  });

  test('an unknown target is refused', async () => {
    await expect(sendReport('listing', randomUUID())).rejects.toMatchObject({ status: 404 });
  });

  test('an action on the target closes its reports', async () => {
    const listing = await publishListing(seller);
    await sendReport('listing', listing.id);
    await applyAction('remove_listing', listing.id);
    expect(await listReportsOn(listing)).toEqual([]);
  });

  test('a dismissal closes the report and is logged with its reason', async () => {
    const listing = await publishListing(seller);
    await sendReport('listing', listing.id);
    const [report] = await listReportsOn(listing);
    await applyAction('dismiss_report', report.id, 'The slab is real');
    expect(await listReportsOn(listing)).toEqual([]);
    const [entry] = await listItems(moderationEndpoints.listLogEntries);
    expect(entry).toMatchObject({
      action: 'dismiss_report',
      reason: 'The slab is real',
      moderatorHandle: moderator.handle,
      target: { id: listing.id },
    });
  });
});

describe('actions', () => {
  test('an action needs a reason', async () => {
    await expect(applyAction('suspend_user', seller.id, ' ')).rejects.toMatchObject({ status: 400 });
  });

  test('a removed listing is gone, and its bids cannot be charged', async () => {
    const listing = await publishListing(seller, buildAuctionTerms(500));
    const bidder = await signUpBuyer(url);
    await bidOnListing(bidder, listing.id, 500);
    await applyAction('remove_listing', listing.id);
    await expect(
      bidder.call(listingEndpoints.getListing, { params: { id: listing.id } }),
    ).rejects.toMatchObject({ status: 404 });
    expect(await hasChargeableBid(server.db, bidder.id)).toBe(false);
  });

  test("staff can hide the host's own message", async () => {
    const { host, show, room } = await openLiveLot(environment);
    const message = await sendChatMessage(host, show.id, 'pay me outside the app');
    await applyAction('hide_message', message.id);
    expect(await room.waitForEvent('chat_hidden')).toMatchObject({ messageId: message.id });
  });

  test('two simultaneous refunds return the charge once, and log once', async () => {
    const order = await buyListing(buyer, (await publishListing(seller)).id);
    await Promise.allSettled([applyAction('refund_order', order.id), applyAction('refund_order', order.id)]);
    await server.jobs.drain();
    const refunds = (await gateway.listSuccessfulPayments()).filter(({ kind }) => kind === 'refund');
    expect(refunds).toMatchObject([{ amountCents: order.totalCents }]);
    expect(
      (await listItems(moderationEndpoints.listLogEntries)).filter(({ target }) => target.id === order.id),
    ).toHaveLength(1);
  });
});

describe('search', () => {
  async function sendMessageInNewShow(text) {
    const host = await signUp(url);
    return sendChatMessage(host, (await startShow(host)).id, text);
  }

  test('a user is found by @handle, in any letter case', async () => {
    expect(await searchIds('user', `@${seller.handle.toUpperCase()}`)).toEqual([seller.id]);
  });

  test('an order is found by its number', async () => {
    const order = await buyListing(buyer, (await publishListing(seller)).id);
    expect(await searchIds('order', formatOrderNumber(order.id))).toEqual([order.id]);
  });

  test.each(['@', ''])("an order is found by its buyer's %shandle", async (prefix) => {
    const otherBuyer = await signUpBuyer(url);
    const order = await buyListing(otherBuyer, (await publishListing(seller)).id);
    expect(await searchIds('order', prefix + otherBuyer.handle)).toEqual([order.id]);
  });

  test('an order is found by part of its title', async () => {
    const order = await buyListing(buyer, (await publishListing(seller, { title: '1909 Honus Wagner' })).id);
    expect(await searchIds('order', 'wagn')).toEqual([order.id]);
  });

  test('a message is found by part of a word, in any letter case', async () => {
    const message = await sendMessageInNewShow('pay at VenMo.com/cards');
    expect(await searchIds('message', 'venmo')).toEqual([message.id]);
  });

  test.each(['handle', 'id'])('a message is found by its %s', async (field) => {
    const message = await sendMessageInNewShow('hello');
    expect(await searchIds('message', message[field].toUpperCase())).toEqual([message.id]);
  });

  test('every word must match', async () => {
    const message = await sendMessageInNewShow('hello');
    expect(await searchIds('message', `@${message.handle} goodbye`)).toEqual([]);
  });

  test('% is text, not a wildcard', async () => {
    const listing = await publishListing(seller, { title: '100% real Mantle' });
    expect(await searchIds('listing', '%')).toEqual([listing.id]);
  });
});

describe('payment problems', () => {
  const hourAgo = new Date(Date.now() - 3_600_000);
  const insertAttempt = (values) =>
    server.db
      .insertInto('paymentAttempts')
      .values({ kind: 'charge', userId: buyer.id, amountCents: 900, ...values })
      .returning('id')
      .executeTakeFirstOrThrow();
  const isListed = async ({ id }) =>
    (await listItems(moderationEndpoints.listPaymentProblems)).some((item) => item.id === id);

  test.each([
    ['pending', true],
    ['stuck', true],
    ['succeeded', false],
    ['declined', false],
  ])('an hour-old %s charge is listed: %s', async (status, expected) => {
    expect(await isListed(await insertAttempt({ status, createdAt: hourAgo }))).toBe(expected);
  });

  test('a charge that has just started is not listed', async () => {
    expect(await isListed(await insertAttempt({ status: 'pending' }))).toBe(false);
  });

  test('a declined refund is listed until it is marked as repaid', async () => {
    const charge = await insertAttempt({ status: 'succeeded' });
    const refund = await insertAttempt({ kind: 'refund', status: 'declined', refundedChargeId: charge.id });
    expect(await isListed(refund)).toBe(true);
    await applyAction('resolve_refund', refund.id);
    expect(await isListed(refund)).toBe(false);
  });
});

describe('a user whom the seller has blocked', () => {
  const blockBuyer = (account) => account.call(socialEndpoints.blockUser, { params: { id: buyer.id } });

  test('cannot bid', async () => {
    const { host, lot } = await openLiveLot(environment);
    await blockBuyer(host);
    await expect(bidOnLot(buyer, lot.id, 100)).rejects.toMatchObject({ body: { code: 'blocked' } });
  });

  test("cannot chat in the seller's show", async () => {
    const host = await signUp(url);
    const show = await startShow(host);
    await blockBuyer(host);
    await expect(sendChatMessage(buyer, show.id, 'hello')).rejects.toMatchObject({
      status: 403,
      body: { code: 'blocked' },
    });
  });

  test("can still chat in another host's show", async () => {
    const [blocker, viewer] = [await signUp(url), await signUp(url)];
    await blocker.call(socialEndpoints.blockUser, { params: { id: viewer.id } });
    const show = await startShow(await signUp(url));
    await expect(sendChatMessage(viewer, show.id, 'hello')).resolves.toHaveProperty('id');
  });

  test('cannot buy', async () => {
    const blocker = await signUp(url);
    const listing = await publishListing(blocker);
    await blockBuyer(blocker);
    await expect(buyListing(buyer, listing.id)).rejects.toMatchObject({ body: { code: 'blocked' } });
  });
});

describe('the word filter', () => {
  test('refuses a handle', async () => {
    await expect(signUp(url, 'sh1t_cards')).rejects.toHaveProperty('body.fields.handle');
  });

  test('refuses a pinned message', async () => {
    const { host, show } = await openLiveLot(environment);
    const pin = host.call(showEndpoints.pinMessage, {
      params: { id: show.id },
      body: { text: 'no bullshit' },
    });
    await expect(pin).rejects.toHaveProperty('body.fields.text');
  });

  test('refuses a chat message', async () => {
    const show = await startShow(await signUp(url));
    await expect(sendChatMessage(buyer, show.id, 'this is bullshit')).rejects.toHaveProperty(
      'body.fields.text',
    );
  });
});
