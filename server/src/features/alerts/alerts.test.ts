import { randomUUID } from 'node:crypto';
import { alertEndpoints } from '@lca/contract/alerts';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { bidOnLot, signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { bidOnListing, buildAuctionTerms, publishListing } from '@lca/dev/listing-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { alertOrderUpdate } from '.';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { db, jobs, scheduler } = environment.server;

async function listAlerts(account) {
  await scheduler.runSweep('claim-due-outbids');
  await jobs.drain();
  return (await account.call(alertEndpoints.listAlerts, { query: {} })).items;
}

describe('going live', () => {
  let fan, host;
  beforeEach(async () => {
    [fan, host] = await Promise.all([signUp(environment.url), signUp(environment.url)]);
    await fan.call(socialEndpoints.followUser, { params: { id: host.id } });
  });

  test('a follower gets one alert, even if the start is repeated', async () => {
    const show = await startShow(host);
    await host.call(showEndpoints.startShow, { params: { id: show.id } });
    expect(await listAlerts(fan)).toMatchObject([
      {
        title: `${host.handle} is live`,
        body: show.title,
        data: { type: 'breaker_live', showId: show.id, hostHandle: host.handle },
      },
    ]);
  });

  test('followers in every batch get the alert', async () => {
    await sql`
      with followers as (insert into users (handle) select 'batch_' || n from generate_series(1, 2500) n returning id)
      insert into follows (follower_id, followee_id) select id, ${host.id} from followers
    `.execute(db);
    await startShow(host);
    const [alert] = await listAlerts(fan);
    expect(
      await db.selectFrom('inboxEntries').select('userId').where('alertId', '=', alert.id).execute(),
    ).toHaveLength(2501);
  });

  test("the alert is announced on the follower's socket", async () => {
    const socket = await connectSocket(environment.url, { token: fan.token, channel: `user:${fan.id}` });
    await startShow(host);
    const [alert] = await listAlerts(fan);
    expect(await socket.waitForEvent('alert_received')).toMatchObject({ alertId: alert.id });
  });

  test("the host's handle is not stored", async () => {
    await startShow(host);
    await jobs.drain();
    const row = await db
      .selectFrom('alerts')
      .selectAll()
      .where('senderId', '=', host.id)
      .executeTakeFirstOrThrow();
    expect(JSON.stringify(row)).not.toContain(host.handle);
  });

  test('a muted topic sends nothing', async () => {
    await fan.call(alertEndpoints.setTopicEnabled, {
      params: { topic: 'breaker_live' },
      body: { enabled: false },
    });
    await startShow(host);
    expect(await listAlerts(fan)).toEqual([]);
  });

  test('a former follower gets nothing', async () => {
    await fan.call(socialEndpoints.unfollowUser, { params: { id: host.id } });
    await startShow(host);
    expect(await listAlerts(fan)).toEqual([]);
  });

  test('marking alerts as read leaves newer ones unread', async () => {
    await startShow(host);
    const [seenAlert] = await listAlerts(fan);
    await startShow(host);
    await jobs.drain();
    await fan.call(alertEndpoints.markAlertsRead, { params: { id: seenAlert.id } });
    expect(await fan.call(alertEndpoints.getUnreadCount)).toEqual({ unreadCount: 1 });
  });

  test('an alert is deleted after 30 days', async () => {
    await startShow(host);
    const [alert] = await listAlerts(fan);
    await db
      .updateTable('alerts')
      .set({ createdAt: sql`now() - interval '31 days'` })
      .where('id', '=', alert.id)
      .execute();
    await scheduler.runSweep('delete-expired-alerts');
    expect(await listAlerts(fan)).toEqual([]);
  });
});

describe('bidding', () => {
  let bidder, rival, lot;
  beforeEach(async () => {
    [bidder, rival, { lot }] = await Promise.all([
      signUpBuyer(environment.url),
      signUpBuyer(environment.url),
      openLiveLot(environment),
    ]);
  });

  test('only the outbid user is alerted', async () => {
    await bidOnLot(bidder, lot.id, 100);
    await bidOnLot(rival, lot.id, 200);
    expect(await listAlerts(bidder)).toMatchObject([
      { body: lot.title, data: { type: 'outbid', lotId: lot.id, showId: lot.showId } },
    ]);
    expect(await listAlerts(rival)).toEqual([]);
  });

  test('a leader whose maximum holds is not alerted', async () => {
    await bidOnLot(bidder, lot.id, 100, 1000);
    await bidOnLot(rival, lot.id, 200);
    expect(await listAlerts(bidder)).toEqual([]);
  });

  test('a bidding war of any length on a lot alerts each bidder once', async () => {
    for (let amountCents = 100; amountCents < 900; amountCents += 200) {
      await bidOnLot(bidder, lot.id, amountCents);
      await bidOnLot(rival, lot.id, amountCents + 100);
      await db
        .updateTable('outbidThrottles')
        .set({ nextAlertAt: sql`now()` })
        .execute();
      expect(await listAlerts(bidder)).toHaveLength(1);
    }
  });

  test('a second outbid alert for a listing waits until the throttle ends', async () => {
    const listing = await publishListing(await signUp(environment.url), buildAuctionTerms(100));
    for (const amountCents of [100, 300]) {
      await bidOnListing(bidder, listing.id, amountCents);
      await bidOnListing(rival, listing.id, amountCents + 100);
      expect(await listAlerts(bidder)).toMatchObject([{ body: listing.title }]);
    }
    await db
      .updateTable('outbidThrottles')
      .set({ nextAlertAt: sql`now()` })
      .execute();
    expect(await listAlerts(bidder)).toHaveLength(2);
  });

  test('a win alerts the buyer about the order', async () => {
    await bidOnLot(bidder, lot.id, 100);
    await closeLot(environment, lot);
    expect(await listAlerts(bidder)).toMatchObject([
      { body: lot.title, data: { type: 'order_update', status: 'paid' } },
    ]);
  });

  test('a declined win is alerted even with order updates muted', async () => {
    const buyer = await signUpBuyer(environment.url, { cardNumber: TEST_CARDS.declinesWhenCharged });
    await buyer.call(alertEndpoints.setTopicEnabled, {
      params: { topic: 'order' },
      body: { enabled: false },
    });
    await bidOnLot(buyer, lot.id, 100);
    await closeLot(environment, lot);
    expect(await listAlerts(buyer)).toMatchObject([
      { body: `${lot.title}: Your card has insufficient funds.`, data: { type: 'payment_declined' } },
    ]);
  });
});

test('a parcel of several orders sends one shipping alert', async () => {
  const buyer = await signUp(environment.url);
  const parcel = { status: 'shipped', parcelId: randomUUID(), buyerId: buyer.id, sellerId: randomUUID() };
  for (const title of ['Card #1', 'Card #2'])
    await db.transact((tx) => alertOrderUpdate(tx, { ...parcel, id: randomUUID(), title }));
  expect(await listAlerts(buyer)).toMatchObject([{ data: { type: 'order_update', status: 'shipped' } }]);
});
